import type { Route } from "@/lib/directions/route";
import { type Fix, isAccurate } from "@/lib/guidance/fix";
import { nextMotion } from "@/lib/guidance/motion";
import { type DriveEvent, Replay } from "@/lib/guidance/replay";
import { SimulatedCar } from "@/lib/guidance/simulation/simulated-car";
import { finishWork } from "@/lib/map-package/work";
import { openEngineFile } from "../support/open-engine";
import { printJson, printLine } from "../support/output";
import { tripRequest, type TripOptions } from "../support/trip-options";
import { eventJson, eventText } from "./drive-output";
import { engineMap } from "./engine-map";
import { readTrack } from "./read-track";
import type { DateOrder } from "./track-time";

export interface DriveOptions extends TripOptions {
  track?: string;
  dateOrder?: DateOrder;
}

/** A car that is already moving gets a route that goes on the way it faces. */
export function startHeadingDeg([first, second]: readonly Fix[]): number | undefined {
  const motion = nextMotion(undefined, first);
  return motion.headingDeg ?? (second && nextMotion(motion, second).headingDeg);
}

function* fixesAlong(route: Route): Generator<Fix> {
  const car = new SimulatedCar(route);
  for (let timeMs = route.departAtMs; ; timeMs += 1000) {
    yield car.fixAt(timeMs);
    if (car.isAtEnd) return;
    car.driveOneSecond();
  }
}

export async function replayFixes(replay: Replay, fixes: Iterable<Fix>): Promise<DriveEvent[]> {
  for (const fix of fixes) {
    await replay.feed(fix);
    if (replay.isOver) break;
  }
  return replay.finish();
}

export async function runDrive(options: DriveOptions): Promise<void> {
  const track = options.track === undefined ? undefined : await readTrack(options.track, options.dateOrder);
  const accurate = track?.filter(isAccurate);
  const start = options.from ?? accurate?.[0] ?? track?.[0];
  if (!start || !options.to) throw new Error("drive needs --to, and --track or --from");

  const engine = await openEngineFile(options.map, options.changes);
  const request = await tripRequest(
    options,
    { lat: start.lat, lon: start.lon },
    options.to,
    track?.[0].timeMs,
  );
  if (accurate?.length && !options.from) request.headingDeg ??= startHeadingDeg(accurate);
  const { route, error } = finishWork(engine.route(request));
  if (error) throw new Error(error.message);

  const fixes = track?.map((fix) => ({ ...fix, timeMs: fix.timeMs - track[0].timeMs + request.departAtMs }));
  const replay = new Replay(engineMap(engine, request), route, request.wording, request.departAtMs);
  for (const event of await replayFixes(replay, fixes ?? fixesAlong(route))) {
    await (options.json ? printJson(eventJson(event)) : printLine(eventText(event, request.wording)));
  }
}
