import type { PathSegment } from "../routing/road-path";
import { labelOf, listedValues, namesRetorno, roadNumbers } from "./road-names";
import type { Sign } from "./route";
import type { Step } from "./step";
import { LENGTHS_M } from "./thresholds";

/** Longer items are notices, such as opening hours. */
const LONGEST_PLACE = 45;
/** How many segments on to look for a sign or road that repeats one of a sign's places. */
const LOOK_AHEAD_SEGMENTS = 60;

/** The name of the road that a step leads to, looking past links and scraps as far as segment `last`. */
export function nameAhead(segments: PathSegment[], first: number, last: number): string | undefined {
  let passing: string | undefined;
  let streetStartM: number | undefined;
  for (let i = first; i <= last; i++) {
    const { road, startM, lengthM } = segments[i];
    if (road.isRoundabout && i > first) break;
    const label = labelOf(road);
    if (!road.isLink) {
      streetStartM ??= startM;
      if (startM + lengthM - streetStartM > LENGTHS_M.passingName) return label ?? passing;
    }
    if (label && (!road.isLink || !passing)) passing = label;
  }
  return passing;
}

/** A sign lists many places. The one that the route goes on following is the one to say. */
function byRelevance(places: string[], segments: PathSegment[], signed: number): string[] {
  if (places.length < 2) return places;
  let followed = places;
  let lastSign = segments[signed].road.destination;
  for (const { road } of segments.slice(signed + 1, signed + LOOK_AHEAD_SEGMENTS)) {
    if (!road.destination || road.destination === lastSign) continue;
    lastSign = road.destination;
    const later = listedValues(lastSign);
    const repeated = followed.filter((place) => later.includes(place));
    if (repeated.length === 0) break;
    followed = repeated;
  }
  return [...followed, ...places.filter((place) => !followed.includes(place))];
}

/** The sign over the road that a step takes. It may be mapped a little way along the ramp, up to segment `last`. */
export function signFor(segments: PathSegment[], step: Step, last: number): Sign | undefined {
  const approach = segments[step.from];
  const isSigned = ({ road }: PathSegment): boolean => Boolean(road.destination ?? road.destinationRef);
  let signed = step.type === "roundabout" ? step.to : step.from + 1;
  while (signed < last && !isSigned(segments[signed]) && segments[signed].road.isLink) signed++;
  const { destination, destinationRef } = segments[signed].road;
  const exitRef = step.type === "exit" ? listedValues(approach.exitRef)[0] : undefined;
  if (!destination && !destinationRef && !exitRef) return undefined;
  const places = listedValues(destination).filter(
    (place) => place.length <= LONGEST_PLACE && !namesRetorno(place),
  );
  const roadRefs = [...roadNumbers(destinationRef ?? "")];
  if (places.length === 0 && roadRefs.length === 0 && !exitRef) return undefined;
  return { exitRef, roadRefs, towards: byRelevance(places, segments, signed) };
}
