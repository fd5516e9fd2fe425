import { type DistanceUnit, formatNumber } from "../formats";
import type { Maneuver } from "../route";
import {
  compassPoint,
  type Labels,
  type Phrasebook,
  ferryName,
  isOnTheSpot,
  retornoSide,
  type Side,
  sideOf,
} from "./phrasebook";

const COMPASS = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"];
const ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth"];
const LANE_COUNTS = ["two", "three", "four", "five", "six"];
const UNITS: Record<DistanceUnit, [one: string, many: string]> = {
  m: ["meter", "meters"],
  km: ["kilometer", "kilometers"],
  ft: ["foot", "feet"],
  mi: ["mile", "miles"],
};

function ahead(distance?: string): string {
  return distance ? `in ${distance}` : "ahead";
}

function onSide(side?: Side): string {
  return side ? ` on the ${side}` : "";
}

function where(preposition: "on" | "onto" | "to stay on", { street, towards }: Labels): string {
  return (street ? ` ${preposition} ${street}` : "") + (towards ? ` toward ${towards}` : "");
}

/** Where a turn or fork leads. */
function onward({ staysOnRoad }: Maneuver, labels: Labels): string {
  return where(staysOnRoad ? "to stay on" : "onto", labels);
}

function turn(maneuver: Maneuver, side: Side, labels: Labels): string {
  const verb = { slight: "bear", normal: "turn", sharp: "make a sharp" };
  return `${verb[maneuver.sharpness ?? "normal"]} ${side}${onward(maneuver, labels)}`;
}

function action(maneuver: Maneuver, labels: Labels, isAhead: boolean): string {
  const side = sideOf(maneuver);
  switch (maneuver.type) {
    case "depart":
      return `head ${COMPASS[compassPoint(maneuver.bearingDeg)]}${where("on", labels)}`;
    case "turnLeft":
      return turn(maneuver, "left", labels);
    case "turnRight":
      return turn(maneuver, "right", labels);
    case "keep":
      return (side ? `keep ${side}` : "go straight") + onward(maneuver, labels);
    case "exit":
      return `take ${labels.exitRef ? `exit ${labels.exitRef}` : "the exit"}${onSide(side)}${onward(maneuver, labels)}`;
    case "merge":
      return `merge${where("onto", { ...labels, street: labels.street ?? "the main road" })}`;
    case "uturn":
      return `make a U-turn${onSide(retornoSide(maneuver))}${where(maneuver.staysOnRoad ? "on" : "onto", labels)}${isOnTheSpot(maneuver) ? " when possible" : ""}`;
    case "roundabout": {
      if (maneuver.startsInside) return `leave the roundabout${where("onto", labels)}`;
      if (!maneuver.exitNumber) return "enter the roundabout";
      const ordinal = ORDINALS[maneuver.exitNumber - 1];
      const exit = ordinal ? `the ${ordinal} exit` : `exit ${maneuver.exitNumber}`;
      return `at the roundabout, take ${exit}${where("onto", labels)}`;
    }
    case "ferry":
      return `take the${ferryName(labels)} ferry`;
    case "arrive":
      if (side) return `your destination ${isAhead ? "will be" : "is"}${onSide(side)}`;
      return isAhead ? "you will reach your destination" : "your destination is just ahead";
  }
}

export const ENGLISH: Phrasebook = {
  action,
  withLanes({ position, count, skipped }, instruction) {
    if (skipped > 0) return `use the ${ORDINALS[skipped]} lane from the ${position} to ${instruction}`;
    const lanes = count === 1 ? "lane" : `${LANE_COUNTS[count - 2] ?? count} lanes`;
    // The lanes already say the side.
    return `use the ${position} ${lanes} to ${instruction.replace(` on the ${position}`, "")}`;
  },
  inDistance: (distance, rest) => `in ${distance}, ${rest}`,
  andThen: (first, second) => `${first}, then ${second}`,
  again: (action) => `${action} again`,
  atNextRoundabout: (action) => action.replace("the roundabout", "the next roundabout"),
  distance({ amount, unit }) {
    if (unit === "mi" && amount === 0.5) return "half a mile";
    return `${formatNumber(amount, "en")} ${UNITS[unit][amount === 1 ? 0 : 1]}`;
  },
  fixed: {
    rerouting: "rerouting",
    noRoute: "no new route was found",
    gpsLost: "GPS signal lost",
    gpsBack: "GPS signal is back",
  },
  hazard: (kind, distance) => `${kind === "tollBooth" ? "toll booth" : "speed bump"} ${ahead(distance)}`,
  camera: (distance, limit, units) =>
    `speed camera ${ahead(distance)}${limit ? `, limit ${limit} ${UNITS[units][1]} per hour` : ""}`,
  longStretch: (distance, street) => `continue${where("on", { street })} for ${distance}`,
  arrived: (side, walk) =>
    walk
      ? `you have reached the end of the route. Your destination is ${walk} away on foot${side ? `,${onSide(side)}` : ""}`
      : `you have arrived at your destination${side ? `,${onSide(side)}` : ""}`,
};
