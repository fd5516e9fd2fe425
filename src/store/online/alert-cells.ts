import type { Bounds, LatLon } from "@/lib/geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong } from "@/lib/geo/measured-line";

// Cameras and traffic are fetched by whole-degree cells, about 110 km across. So a few requests cover
// a long trip and its likely reroutes, and the backend learns only roughly where a driver is.

const MARGIN_DEG = 0.2;
const STEP_M = 10_000;

/** "south,west" */
export type Cell = string;

export function cellBounds(cell: Cell): Bounds {
  const [south, west] = cell.split(",").map(Number);
  return { south, west, north: south + 1, east: west + 1 };
}

/** In the order of the points, each with the cells within about 20 km. */
export function cellsAround(points: readonly LatLon[]): Cell[] {
  const cells = new Set<Cell>();
  for (const { lat, lon } of points) {
    for (const north of [0, -MARGIN_DEG, MARGIN_DEG]) {
      for (const east of [0, -MARGIN_DEG, MARGIN_DEG])
        cells.add(`${Math.floor(lat + north)},${Math.floor(lon + east)}`);
    }
  }
  return [...cells];
}

export function pointsAhead(line: MeasuredLine, fromM: number, reachM: number): LatLon[] {
  const endM = Math.min(lineLengthM(line), fromM + reachM);
  const points: LatLon[] = [];
  for (let alongM = fromM; alongM < endM; alongM += STEP_M) points.push(pointAlong(line, alongM));
  return [...points, pointAlong(line, endM)];
}
