import { find as zonesAt } from "geo-tz/now";

/** About 1 km. Looking a zone up near its border is slow, so the points of a cell share one answer. */
const CELLS_PER_DEGREE = 100;
const offsetMinByCell = new Map<number, number>();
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

export function utcOffsetMinAt(lat: number, lon: number): number {
  const [row, column] = [Math.round(lat * CELLS_PER_DEGREE), Math.round(lon * CELLS_PER_DEGREE)];
  const cell = row * 400 * CELLS_PER_DEGREE + column;
  if (!offsetMinByCell.has(cell)) {
    offsetMinByCell.set(
      cell,
      standardOffsetMin(zonesAt(row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE)[0]),
    );
  }
  return offsetMinByCell.get(cell)!;
}
