import { type AsciiMap, compileAsciiMap } from "../../../../mapmaker/testing";
import { openMapEngine } from "../../engine/map-engine";
import { finishWork } from "../../map-package/work";
import type { Route, Wording } from "../route";

export const PORTUGUESE: Wording = { language: "pt-BR", units: "km", streetNamesOn: true };
export const NOON_MS = Date.parse("2027-01-06T12:00-03:00");

export const road = (highway: string, name?: string, tags = {}) => ({
  highway,
  ...(name && { name }),
  ...tags,
});
export const street = (name?: string, tags = {}) => road("residential", name, tags);
export const oneWay = (highway: string, name?: string, tags = {}) =>
  road(highway, name, { oneway: "yes", ...tags });

/** Compiles a drawing, at 10 m a character unless it says otherwise, and routes between its letters. */
export async function drawn(drawing: AsciiMap) {
  const { database, at } = await compileAsciiMap({ gridM: 10, only: ["roads"], ...drawing });
  const engine = openMapEngine(database);

  function route([from, to]: string, request = {}): Route {
    const trip = { from: at(from), to: at(to), departAtMs: NOON_MS, wording: PORTUGUESE, ...request };
    const outcome = finishWork(engine.route(trip));
    if (outcome.error) throw new Error(outcome.error.message);
    return outcome.route;
  }
  const steps = (trip: string, request = {}) => route(trip, request).maneuvers.slice(1, -1);

  return {
    route,
    steps,
    /** What is said between setting off and arriving. */
    said: (trip: string, request = {}) => steps(trip, request).map(({ spoken }) => spoken),
    /** Each step's lanes from left to right: "x" for a lit one. */
    lanes: (trip: string) =>
      steps(trip).map(({ lanes }) => lanes?.map(({ recommended }) => (recommended ? "x" : ".")).join("")),
  };
}
