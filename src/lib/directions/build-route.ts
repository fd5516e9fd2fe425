import { distanceM, type LatLon } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import type { Work } from "../map-package/work";
import type { RoadPath } from "../routing/road-path";
import { narrowedByNext } from "./lanes/lane-advice";
import { arrival, departure, describeStep, turningBack } from "./maneuvers";
import {
  joinSlipLanes,
  joinSplitTurns,
  sharpenRoundedCorners,
  straightenJogs,
} from "./passes/compound-junctions";
import { findDecisions } from "./passes/decisions";
import { addMerges } from "./passes/merges";
import { dropRoundaboutApproaches, dropTollPlazaLanes } from "./passes/needless-forks";
import { joinRetornos } from "./passes/retornos";
import type { Pass } from "./passes/rewrite";
import { endM } from "./path-geometry";
import { maneuverPrompt, maneuverText } from "./prompts";
import type { Maneuver, Route, Wording } from "./route";
import { summarise } from "./route-summary";
import { LENGTHS_M } from "./thresholds";

export interface RouteOptions {
  destination: LatLon;
  wording: Wording;
  /** For an alternative, the routes that are offered before it. */
  rivals?: readonly Route[];
  /** The car's direction of travel; a path that starts against it begins with a U-turn. */
  headingDeg?: number;
  /** Where the car is. Its heading says nothing about a path that starts on another road. */
  from?: LatLon;
}

const MANEUVERS_PER_SLICE = 16;

/** From what the map draws to what the driver perceives. Larger patterns go first. */
const PASSES: Pass[] = [
  dropTollPlazaLanes,
  joinRetornos,
  joinSlipLanes,
  straightenJogs,
  joinSplitTurns,
  sharpenRoundedCorners,
  dropRoundaboutApproaches,
  addMerges,
];

/** The first and last segments that are really driven. A moving car is on its first one, however little is left of it. */
function drivenRange(
  { segments, distanceM: lengthM }: RoadPath,
  isMoving: boolean,
): [first: number, last: number] {
  let first = 0;
  let last = segments.length - 1;
  while (last > 0 && lengthM - segments[last].startM < LENGTHS_M.stub) last--;
  while (!isMoving && first < last && endM(segments[first]) < LENGTHS_M.stub) first++;
  return [first, last];
}

function* findManeuvers(
  path: RoadPath,
  { destination, headingDeg: carDeg, from }: RouteOptions,
): Work<Maneuver[]> {
  const startsElsewhere = from && distanceM(from, pointAlong(path.line, 0)) > LENGTHS_M.otherRoad;
  const headingDeg = startsElsewhere ? undefined : carDeg;
  const [first, last] = drivenRange(path, headingDeg !== undefined);
  const steps = PASSES.reduce((found, pass) => pass(found, path), yield* findDecisions(path, first, last));
  const uturn = turningBack(path, headingDeg);
  return [
    departure(path, first, steps[0]?.from ?? last),
    ...(uturn ? [uturn] : []),
    ...steps.map((_, index) => describeStep(path, steps, index)),
    arrival(path, last, destination),
  ];
}

/** Turns the roads of a path into what the driver is shown and told. */
export function* buildRoute(path: RoadPath, options: RouteOptions): Work<Route> {
  const { destination, wording, rivals = [] } = options;
  const maneuvers = yield* findManeuvers(path, options);
  // Backwards, so that a run of close maneuvers narrows the lanes of its first.
  for (let i = maneuvers.length - 1; i >= 0; i--) {
    const maneuver = maneuvers[i];
    if (maneuver.lanes) maneuver.lanes = narrowedByNext(maneuver, maneuvers[i + 1]);
    maneuver.text = maneuverText(maneuver, wording);
    maneuver.spoken = maneuverPrompt({ maneuver }, wording);
    if (i % MANEUVERS_PER_SLICE === 0) yield;
  }
  return Object.assign({}, path, summarise(path, rivals), {
    destination,
    isAlternative: rivals.length > 0,
    maneuvers,
  });
}
