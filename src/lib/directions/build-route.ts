import { type LatLon, turnAngleDeg } from "../geo/coordinates";
import type { RoadPath } from "../routing/road-path";
import { maneuverPrompt, maneuverText } from "./prompts";
import type { Maneuver, Route, Wording } from "./route";

export interface RouteOptions {
  destination: LatLon;
  wording: Wording;
  isAlternative: boolean;
  /** The car's direction of travel; a path that starts against it begins with a U-turn. */
  headingDeg?: number;
}

/** Turns the roads of a path into what the driver is shown and told. */
export function buildRoute(path: RoadPath, { destination, wording, isAlternative }: RouteOptions): Route {
  const { segments } = path;
  const maneuvers: Maneuver[] = [];
  const add = (
    from: number,
    atDistanceM: number,
    fields: Partial<Maneuver> & Pick<Maneuver, "type">,
  ): void => {
    const approachKmh = segments[from].road.speedLimitKmh ?? segments[from].freeFlowKmh;
    const blank = { endDistanceM: atDistanceM, turnAngleDeg: 0, text: "", spoken: "" };
    const maneuver: Maneuver = { ...blank, atDistanceM, approachKmh, ...fields };
    maneuver.text = maneuverText(maneuver, wording);
    maneuver.spoken = maneuverPrompt({ maneuver }, wording);
    maneuvers.push(maneuver);
  };
  add(0, 0, { type: "depart", streetName: segments[0].road.name, bearingDeg: segments[0].startBearingDeg });
  for (let i = 1; i < segments.length; i++) {
    const { road, startM, startBearingDeg } = segments[i];
    const angleDeg = turnAngleDeg(segments[i - 1].endBearingDeg, startBearingDeg);
    if (Math.abs(angleDeg) < 40 || segments[i - 1].branches.length === 0) continue;
    add(i - 1, startM, {
      type: angleDeg > 0 ? "turnRight" : "turnLeft",
      side: angleDeg > 0 ? "right" : "left",
      sharpness: "normal",
      turnAngleDeg: angleDeg,
      streetName: road.name ?? road.ref,
    });
  }
  add(segments.length - 1, path.distanceM, { type: "arrive" });
  return {
    ...path,
    destination,
    isAlternative,
    maneuvers,
    hasTolls: segments.some(({ road }) => road.isToll),
    hasFerry: segments.some(({ road }) => road.roadClass === "ferry"),
    unpavedM: segments.reduce((sum, { road, lengthM }) => sum + (road.isUnpaved ? lengthM : 0), 0),
  };
}
