import { find as zonesAt } from "geo-tz/now";

/** About 2 km. */
const CELLS_PER_DEGREE = 50;
const offsetMinByCorner = new Map<number, number>();
const offsetMinByZone = new Map<string, number>();

function offsetMinOn(timeZone: string, date: Date): number {
  const name = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" }).format(date);
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(name) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Brazil has no summer time. Where there is one, rush hours run an hour off in summer. */
function standardOffsetMin(zone: string): number {
  if (!offsetMinByZone.has(zone)) {
    const year = new Date().getUTCFullYear();
    offsetMinByZone.set(
      zone,
      Math.min(...[0, 6].map((month) => offsetMinOn(zone, new Date(Date.UTC(year, month, 15))))),
    );
  }
  return offsetMinByZone.get(zone)!;
}

const lookUpOffsetMin = (lat: number, lon: number) => standardOffsetMin(zonesAt(lat, lon)[0]);

function cornerOffsetMin(row: number, column: number): number {
  const corner = row * 400 * CELLS_PER_DEGREE + column;
  if (!offsetMinByCorner.has(corner)) {
    offsetMinByCorner.set(corner, lookUpOffsetMin(row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE));
  }
  return offsetMinByCorner.get(corner)!;
}

/** Looking a zone up is slow, so it is done for the point itself only in a cell that a border crosses. */
export function utcOffsetMinAt(lat: number, lon: number): number {
  const [south, north] = [Math.floor(lat * CELLS_PER_DEGREE), Math.ceil(lat * CELLS_PER_DEGREE)];
  const [west, east] = [Math.floor(lon * CELLS_PER_DEGREE), Math.ceil(lon * CELLS_PER_DEGREE)];
  const offsetMin = cornerOffsetMin(south, west);
  const isUniform =
    cornerOffsetMin(south, east) === offsetMin &&
    cornerOffsetMin(north, west) === offsetMin &&
    cornerOffsetMin(north, east) === offsetMin;
  return isUniform ? offsetMin : lookUpOffsetMin(lat, lon);
}
