import type { Bounds } from "@/lib/geo/coordinates";
import { cameraSchema, incidentSchema } from "@/types/api";
import { getList } from "./backend";

const bboxOf = ({ west, south, east, north }: Bounds) => [west, south, east, north].join(",");

export const roadAlertsService = {
  cameras: (box: Bounds) => getList(cameraSchema, "/speed-cameras", { params: { bbox: bboxOf(box) } }),

  incidents: (box: Bounds, mapVersion: string) =>
    getList(incidentSchema, "/traffic", { params: { bbox: bboxOf(box), mapVersion } }),
};
