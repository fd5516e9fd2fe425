import { compileAsciiMap, type AsciiMap } from "../../../../mapmaker/testing";
import type { RouteRequest } from "../../engine/engine-api";
import { openMapEngine } from "../../engine/map-engine";
import { distanceM, type LatLon } from "../../geo/coordinates";
import { finishWork } from "../../map-package/work";

/** A Wednesday, in Brasília's time. */
export const NIGHT = "2027-01-06T03:00-03:00";
export const RUSH = "2027-01-06T18:00-03:00";

export const street = { highway: "residential" };
export const avenue = { highway: "primary" };
export const highway = { highway: "trunk", maxspeed: "100" };

type TripOptions = Partial<RouteRequest> & { departAt?: string | number };

export function requestFor(
  from: LatLon,
  to: LatLon,
  { departAt = NIGHT, ...options }: TripOptions = {},
): RouteRequest {
  const wording = { language: "en", units: "km", streetNamesOn: true } as const;
  return { from, to, departAtMs: new Date(departAt).getTime(), wording, ...options };
}

export function ban(from: string, via: string, to: string, tags: Record<string, string>) {
  const members: [string, string][] = [
    [from, "from"],
    [via, "via"],
    [to, "to"],
  ];
  return { tags: { type: "restriction", ...tags }, members };
}

/** Compiles a drawing, and routes between its letters. */
export async function drawnRoads(drawing: AsciiMap) {
  const { database, at, skipped } = await compileAsciiMap(drawing);
  const engine = openMapEngine(database);
  const letters = [...new Set(Object.keys(drawing.ways).join(""))];

  function route(from: string, to: string, options?: TripOptions) {
    const outcome = finishWork(engine.route(requestFor(at(from), at(to), options)));
    if (outcome.error) throw new Error(outcome.error.message);
    return outcome.route;
  }

  /** The letters that the route passes, in order. */
  function path(from: string, to: string, options?: TripOptions): string {
    const { lats, lons } = route(from, to, options).line;
    return Array.from(lats, (lat, index) =>
      letters.find((letter) => distanceM(at(letter), { lat, lon: lons[index] }) < 3),
    )
      .join("")
      .replace(/(.)\1+/g, "$1");
  }

  return { engine, at, skipped, route, path };
}
