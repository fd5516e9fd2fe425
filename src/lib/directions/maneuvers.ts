import { bearingDeg, distanceM, type LatLon, turnAngleDeg } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import type { PathSegment, RoadPath } from "../routing/road-path";
import { lanesFor } from "./lanes/step-lanes";
import { endM } from "./path-geometry";
import { labelOf } from "./road-names";
import { speedKmhOf } from "./road-standing";
import type { Maneuver, ManeuverType } from "./route";
import { nameAhead, signFor } from "./signs";
import { isSingle, sideOfAngle, type Step } from "./step";
import { ANGLES_DEG, LENGTHS_M } from "./thresholds";

/** A maneuver at one spot, with no words yet. */
function blank(type: ManeuverType, atDistanceM: number, approach: PathSegment): Maneuver {
  const approachKmh = speedKmhOf(approach);
  return { type, atDistanceM, endDistanceM: atDistanceM, turnAngleDeg: 0, approachKmh, text: "", spoken: "" };
}

/** Setting off along segment `first`, which is followed as far as segment `last`. */
export function departure({ segments }: RoadPath, first: number, last: number): Maneuver {
  const start = segments[first];
  const streetName = start.road.isLink ? labelOf(start.road) : nameAhead(segments, first, last);
  return { ...blank("depart", 0, start), bearingDeg: start.startBearingDeg, streetName };
}

/** The U-turn at the very start of a path that leaves against the car's heading. */
export function turningBack({ segments }: RoadPath, headingDeg: number | undefined): Maneuver | undefined {
  const start = segments[0];
  if (headingDeg === undefined) return undefined;
  if (Math.abs(turnAngleDeg(headingDeg, start.startBearingDeg)) < ANGLES_DEG.turnBack) return undefined;
  const streetName = labelOf(start.road);
  return { ...blank("uturn", 0, start), side: "left", turnAngleDeg: -180, streetName, staysOnRoad: true };
}

/** Arriving along segment `last`. */
export function arrival(path: RoadPath, last: number, destination: LatLon): Maneuver {
  const end = pointAlong(path.line, path.distanceM);
  const approach = path.segments[last];
  const offsetM = distanceM(end, destination);
  const angleDeg = turnAngleDeg(approach.endBearingDeg, bearingDeg(end, destination));
  const isBeside = Math.abs(Math.abs(angleDeg) - 90) < 90 - ANGLES_DEG.straight;
  return {
    ...blank("arrive", path.distanceM, approach),
    side: offsetM >= LENGTHS_M.arrivalSide && isBeside ? sideOfAngle(angleDeg) : undefined,
    walkM: offsetM > LENGTHS_M.walk ? Math.round(offsetM) : undefined,
  };
}

/** An exit or fork is named for where its ramps end, even if more choices come first. */
function lastOfRamps(segments: PathSegment[], step: Step, last: number): number {
  if (step.type !== "exit" && step.type !== "keep") return last;
  let end = step.to;
  while (end < segments.length - 1 && segments[end].road.isLink) end++;
  return Math.max(end, last);
}

/** Gives a step its place, name, sign and lanes. */
export function describeStep(path: RoadPath, steps: Step[], index: number): Maneuver {
  const { segments } = path;
  const step = steps[index];
  const { from, to } = step;
  const approach = segments[from];
  const last = Math.max(to, steps[index + 1]?.from ?? segments.length - 1);
  const sign = signFor(segments, step, last);
  const endsInRoundabout = step.type === "roundabout" && !step.exitNumber;
  const end = lastOfRamps(segments, step, last);
  const name = endsInRoundabout ? undefined : nameAhead(segments, to, end);
  const isOwnName = name !== undefined && name === labelOf(approach.road) && !approach.road.isLink;
  // A ramp is often given the name of the road that it leaves.
  const isRampName =
    isOwnName && !segments.slice(to, end + 1).some(({ road }) => !road.isLink && labelOf(road) === name);
  const streetName = (isRampName ? undefined : name) ?? sign?.roadRefs[0];
  // Spelled out, because spreading objects here would be a quarter of the time that directions take.
  return {
    type: step.type,
    side: step.side,
    sharpness: step.sharpness,
    turnAngleDeg: step.turnAngleDeg,
    exitNumber: step.exitNumber,
    startsInside: step.startsInside,
    approachKmh: speedKmhOf(approach),
    text: "",
    spoken: "",
    atDistanceM: endM(approach),
    endDistanceM: isSingle(step) ? endM(approach) : segments[to].startM,
    streetName,
    staysOnRoad: (isOwnName && streetName === name) || undefined,
    sign,
    lanes: lanesFor(path, step, steps[index - 1]?.to ?? 0),
  };
}
