import type { LatLon } from "@/lib/geo/coordinates";
import { looksSwapped } from "../../mapmaker/input/swapped-position";
import type { TableRow } from "../../mapmaker/input/table-row";

/** Catches a spreadsheet's row of totals, too. */
const SOUTHMOST_ROAD_LAT = -56;

export const POSITION_COLUMNS = { lat: ["latitude", "y"], lon: ["longitude", "lng", "long", "x"] };

export function readPosition(row: TableRow<"lat" | "lon">): LatLon {
  const position = { lat: row.number("lat"), lon: row.number("lon") };
  if (Math.abs(position.lat) > 90) row.refuse("lat", "a latitude from -90 to 90");
  if (Math.abs(position.lon) > 180) row.refuse("lon", "a longitude from -180 to 180");
  if (position.lat < SOUTHMOST_ROAD_LAT) row.refuse("lat", "a latitude with roads");
  if (looksSwapped(position)) row.refuse("lat", "a latitude in Brazil: are lat and lon swapped?");
  return position;
}
