import type { LatLon } from "../geo/coordinates";
import { toUnits, UNITS_PER_DEGREE } from "./index-format";

export interface House extends LatLon {
  number: number;
  /** The "B" of 977B, or "". */
  letter: string;
  areaId: number;
}

type Origin = LatLon & { areaId: number };

const FIELD_COUNT = 4;

/**
 * The houses of one street, in order of number, as a JSON list: the number, then the change in
 * latitude, longitude and area since the house before. Hermes parses JSON natively, unlike varints.
 */
export function packHouses(houses: readonly House[], street: Origin): string {
  return JSON.stringify(
    houses.flatMap((house, i) => {
      const previous = houses[i - 1] ?? street;
      return [
        house.letter ? house.number + house.letter : house.number,
        toUnits(house.lat) - toUnits(previous.lat),
        toUnits(house.lon) - toUnits(previous.lon),
        house.areaId - previous.areaId,
      ];
    }),
  );
}

export function unpackHouses(packed: string, street: Origin): House[] {
  const fields = JSON.parse(packed) as (number | string)[];
  const houses: House[] = [];
  let lat = toUnits(street.lat);
  let lon = toUnits(street.lon);
  let { areaId } = street;
  for (let i = 0; i < fields.length; i += FIELD_COUNT) {
    const label = fields[i];
    lat += fields[i + 1] as number;
    lon += fields[i + 2] as number;
    areaId += fields[i + 3] as number;
    houses.push({
      number: typeof label === "number" ? label : parseInt(label, 10),
      letter: typeof label === "number" ? "" : label.slice(-1),
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      areaId,
    });
  }
  return houses;
}
