import { z } from "zod";
import { lineOrPointSchema } from "@/types/map-change-schema";
import { labelText, storableText } from "@/types/text-schemas";
import { plainWord } from "../../mapmaker/input/plain-word";
import { checkEntries, readJson } from "../../mapmaker/input/read-json";
import { hasLonFirst } from "../../mapmaker/input/swapped-position";
import { contentId } from "../database/content-id";
import type { ImportedRow } from "../database/data-sets";
import { checkEntryCount, IMPORT_LIMIT_MB } from "../operator/import-limits";

const LONGEST_DELAY_S = 24 * 60 * 60;
const idSchema = z.union([storableText(200).min(1), z.number()]).nullish();

/** Databases and GIS tools write "2027-01-06 18:00:00-03" and "…-0300" too. */
const zonedTimeSchema = z
  .string()
  .transform((text) =>
    text
      .trim()
      .replace(
        /^(\S+)[ T](\d\d:\d\d)(:[\d.]+)? ?/,
        (_, day, time, seconds = ":00") => `${day}T${time}${seconds}`,
      )
      .replace(/(T.*[+-]\d\d)(\d\d)?$/, (_, head, minutes = "00") => `${head}:${minutes}`),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error: "expected an ISO time with its zone, such as 2027-01-06T18:00:00-03:00",
    }),
  );

/** GIS tools export a single line or point as a list of one. */
function unwrapSinglePart(geometry: unknown): unknown {
  const { type, coordinates } = (geometry ?? {}) as { type?: unknown; coordinates?: unknown[] };
  const partType = /^Multi(Point|LineString)$/.exec(String(type))?.[1];
  return partType && coordinates?.length === 1 ? { type: partType, coordinates: coordinates[0] } : geometry;
}

const propertiesSchema = z.object({
  id: idSchema,
  // A table turned into GeoJSON has text in every column.
  delayS: z.preprocess(
    (value) => (typeof value === "string" && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.number().min(1).max(LONGEST_DELAY_S),
  ),
  validUntil: zonedTimeSchema,
  description: labelText(200).nullish(),
});
const PROPERTY_NAMES = new Map(Object.keys(propertiesSchema.shape).map((name) => [plainWord(name), name]));

/** Databases write `valid_until` or `VALIDUNTIL`. */
function withOwnNames(properties: unknown): unknown {
  const given = Object.entries(properties ?? {});
  return Object.fromEntries(given.map(([key, value]) => [PROPERTY_NAMES.get(plainWord(key)) ?? key, value]));
}

const featureSchema = z
  .object({
    id: idSchema,
    geometry: z.preprocess(unwrapSinglePart, lineOrPointSchema),
    properties: z.preprocess(withOwnNames, propertiesSchema),
  })
  .check(hasLonFirst);

async function readFeatures(file: string): Promise<unknown[]> {
  const json = (await readJson(file, IMPORT_LIMIT_MB)) as { type?: unknown; features?: unknown } | null;
  const features = json?.type === "Feature" ? [json] : json?.features;
  if (!Array.isArray(features)) throw new Error(`${file} is not a GeoJSON FeatureCollection`);
  checkEntryCount(file, features.length);
  return features;
}

/** Reads a GeoJSON FeatureCollection, or one Feature. A line runs in the direction of the delayed traffic. */
export async function readIncidents(file: string): Promise<ImportedRow<"incidents">[]> {
  const features = checkEntries(file, "feature", featureSchema, await readFeatures(file));
  return features.map(({ id, geometry, properties }) => ({
    id: String(id ?? properties.id ?? contentId(geometry)),
    geometry,
    delayS: Math.round(properties.delayS),
    validUntil: new Date(properties.validUntil),
    description: properties.description ?? "",
  }));
}
