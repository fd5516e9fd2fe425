import { z } from "zod";
import { storableText } from "@/types/api";
import { lineOrPointSchema } from "@/types/map-change-schema";
import { readText } from "../../mapmaker/input/read-text";
import type { ImportedRow } from "../database/data-sets";
import { contentId, looksSwapped } from "../operator/imported-position";
import { pointsOf } from "./incident-geometry";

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

const featureSchema = z.object({
  id: idSchema,
  geometry: lineOrPointSchema.refine(
    (geometry) => !pointsOf(geometry).some(looksSwapped),
    "expected [lon, lat]: these look swapped",
  ),
  properties: z.object({
    id: idSchema,
    delayS: z.number().min(1).max(LONGEST_DELAY_S),
    validUntil: zonedTimeSchema,
    description: storableText(200).nullish(),
  }),
});

const fileSchema = z.object({ features: z.array(featureSchema) });

/** Reads a GeoJSON FeatureCollection, or one Feature. A line runs in the direction of the delayed traffic. */
export async function readIncidents(file: string): Promise<ImportedRow<"incidents">[]> {
  const text = await readText(file);
  let json: { type?: unknown } | null;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not GeoJSON: ${(error as Error).message}`, { cause: error });
  }
  const { data, error } = fileSchema.safeParse(json?.type === "Feature" ? { features: [json] } : json);
  if (error) {
    const [{ path, message }] = error.issues;
    const [, index, ...field] = path;
    if (typeof index !== "number") throw new Error(`${file} is not a GeoJSON FeatureCollection`);
    throw new Error(`${file}, feature ${index + 1}, ${field.join(".")}: ${message}`);
  }
  return data.features.map(({ id, geometry, properties }) => ({
    id: String(id ?? properties.id ?? contentId(geometry)),
    geometry,
    delayS: Math.round(properties.delayS),
    validUntil: new Date(properties.validUntil),
    description: properties.description ?? "",
  }));
}
