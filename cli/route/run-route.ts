import type { Route } from "@/lib/directions/route";
import type { MapEngine, RouteRequest } from "@/lib/engine/engine-api";
import { finishWork } from "@/lib/map-package/work";
import { readText } from "../../mapmaker/input/read-text";
import { openEngineFile } from "../support/open-engine";
import { printJson, printLine, roundTo } from "../support/output";
import { routeJson } from "../support/route-json";
import { tripRequest, type TripOptions } from "../support/trip-options";
import { routeText } from "./route-text";
import { startsWithTrips, tripsIn, type TripError } from "./trip-line";

export interface RouteOptions extends TripOptions {
  batch?: string;
  alternatives?: boolean;
}

interface TimedRoutes {
  elapsedMs: number;
  routes: Route[];
}

function findRoutes(
  engine: MapEngine,
  request: RouteRequest,
  options: RouteOptions,
): TimedRoutes | TripError {
  const startMs = performance.now();
  const { route, error } = finishWork(engine.route(request));
  if (error) return { error };
  const alternatives = options.alternatives ? finishWork(engine.alternatives(request, route)) : [];
  return { elapsedMs: performance.now() - startMs, routes: [route, ...alternatives] };
}

function resultJson(result: TimedRoutes | TripError) {
  return "error" in result
    ? result
    : { elapsedMs: roundTo(result.elapsedMs, 2), routes: result.routes.map(routeJson) };
}

async function routeBatch(batchFile: string, options: RouteOptions): Promise<void> {
  const text = await readText(batchFile);
  if (!startsWithTrips(text)) {
    throw new Error(`${batchFile} has no trips: expected lines of {"from":[lat,lon],"to":[lat,lon]}`);
  }
  const engine = await openEngineFile(options.map, options.changes);
  const nowMs = Date.now();
  for (const trip of tripsIn(text)) {
    const result =
      "error" in trip
        ? trip
        : findRoutes(engine, await tripRequest(options, trip.from, trip.to, nowMs), options);
    await printJson(resultJson(result));
  }
}

export async function runRoute(options: RouteOptions): Promise<void> {
  if (options.batch !== undefined) return routeBatch(options.batch, options);
  if (!options.from || !options.to) throw new Error("route needs --from and --to, or --batch");
  const engine = await openEngineFile(options.map, options.changes);
  const request = await tripRequest(options, options.from, options.to);
  const result = findRoutes(engine, request, options);
  if ("error" in result) throw new Error(result.error.message);
  if (options.json) return printJson(resultJson(result));
  await printLine(result.routes.map((route) => routeText(route, request.wording)).join("\n\n"));
}
