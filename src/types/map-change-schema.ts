import { z } from "zod";
import type { MapChange } from "../lib/map-package/map-change";
import { ROAD_CLASSES } from "../lib/map-package/road";
import { isStorable, labelText } from "./text-schemas";

const MOST_LINE_POINTS = 10_000;

const position = z
  .array(z.number())
  .min(2)
  .max(3)
  .refine(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90, "expected [lon, lat] in degrees");
const point = z.object({ type: z.literal("Point"), coordinates: position });
const line = z.object({
  type: z.literal("LineString"),
  coordinates: z.array(position).min(2).max(MOST_LINE_POINTS),
});
export const lineOrPointSchema = z.discriminatedUnion("type", [line, point], {
  error: "expected one LineString or Point",
});

const name = labelText(200).min(1);
const limitKmh = z.number().int().min(5).max(160);
const change = z.object({ id: z.string().min(1).max(200).check(isStorable), publishedDate: z.iso.date() });

export const mapChangeSchema = z.discriminatedUnion("type", [
  change.extend({
    type: z.literal("roadClosed"),
    geometry: lineOrPointSchema,
    attrs: z.object({ oneWay: z.boolean().optional(), reopened: z.boolean().optional() }).default({}),
  }),
  change.extend({
    type: z.literal("turnRestriction"),
    geometry: line,
    attrs: z.object({ restriction: z.enum(["no", "only", "allow"]).optional() }).default({}),
  }),
  change.extend({ type: z.literal("name"), geometry: lineOrPointSchema, attrs: z.object({ name }) }),
  change.extend({
    type: z.literal("speedLimit"),
    geometry: lineOrPointSchema,
    attrs: z.object({ limitKmh }),
  }),
  change.extend({
    type: z.literal("newRoad"),
    geometry: line,
    attrs: z
      .object({
        name: name.optional(),
        oneWay: z.boolean().optional(),
        roadClass: z.enum(ROAD_CLASSES).optional(),
        limitKmh: limitKmh.optional(),
        unpaved: z.boolean().optional(),
      })
      .default({}),
  }),
]) satisfies z.ZodType<MapChange>;
