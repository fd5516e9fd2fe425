import { ROAD_CLASSES, type Road } from "@/lib/map-package/road";
import type { Tags } from "../osm/osm-elements";
import { isTooTightForCars, readCarAccess, type Access } from "./access";
import type { NodeRules } from "./rules";

const GATES = new Set(["gate", "lift_gate", "swing_gate", "sliding_gate", "hampshire_gate", "chain", "yes"]);
const OBSTACLES = new Set(
  `bollard block jersey_barrier cycle_barrier motorcycle_barrier bus_trap sump_buster turnstile full-height_turnstile
   stile kissing_gate wicket_gate fence wall guard_rail hedge ditch debris log planter rock stone tyres`.split(
    /\s+/,
  ),
);
const SPEED_BUMPS = new Set(["bump", "hump", "table", "cushion", "dip", "mini_bumps", "yes"]);
const SIGNALS_THAT_RARELY_STOP = new Set(["blinker", "blink_mode", "emergency", "continuous_green"]);

function readFeature(tags: Tags): NodeRules["feature"] {
  if (tags.barrier === "toll_booth") return "tollBooth";
  if (GATES.has(tags.barrier ?? "")) return "gate";
  if (tags.highway === "traffic_signals" && !SIGNALS_THAT_RARELY_STOP.has(tags.traffic_signals ?? "")) {
    return "trafficSignal";
  }
  if (tags.highway === "mini_roundabout") return "miniRoundabout";
  return SPEED_BUMPS.has(tags.traffic_calming ?? "") ? "speedBump" : undefined;
}

function untaggedPassage(tags: Tags): Access {
  if (GATES.has(tags.barrier ?? "") || tags.bollard === "rising") return "localOnly";
  return OBSTACLES.has(tags.barrier ?? "") ? "blocked" : "open";
}

function readPassage(tags: Tags): Pick<NodeRules, "passage" | "isPassageAssumed"> {
  // Access tags on other nodes describe a shop or a door that happens to lie on the road.
  if (tags.barrier === undefined) return { passage: "open" };
  if (isTooTightForCars(tags)) return { passage: "blocked" };
  const untagged = untaggedPassage(tags);
  // On a bollard, a general `access` is about those who fit past it.
  const carTags = untagged === "blocked" ? { ...tags, access: undefined } : tags;
  const passage = readCarAccess(carTags, "both", untagged).access;
  const isAssumed = passage === "localOnly" && readCarAccess(carTags, "both", "open").access === "open";
  return isAssumed && tags.locked !== "yes" ? { passage, isPassageAssumed: true } : { passage };
}

/** What a node means for a car on its road; nothing for most nodes. */
export function readNodeRules(tags: Tags): NodeRules | undefined {
  if (!(tags.highway ?? tags.barrier ?? tags.traffic_calming)) return undefined;
  const rules: NodeRules = { ...readPassage(tags), feature: readFeature(tags) };
  const faces = tags["traffic_signals:direction"] ?? tags.direction;
  if (rules.feature && (faces === "forward" || faces === "backward")) rules.faces = faces;
  if (tags.highway === "motorway_junction") rules.exitRef = tags.ref;
  return rules.passage !== "open" || rules.feature || rules.exitRef ? rules : undefined;
}

/**
 * A gate with no access tag guards a condominium or a farm on a minor road. On a main road it is a
 * toll plaza's boom, a checkpoint or a level crossing, and everyone passes.
 */
export function passageOn(rules: NodeRules, road: Road): NodeRules["passage"] {
  const isMainRoad = ROAD_CLASSES.indexOf(road.roadClass) <= ROAD_CLASSES.indexOf("tertiary");
  return rules.isPassageAssumed && (isMainRoad || road.isToll) ? "open" : rules.passage;
}
