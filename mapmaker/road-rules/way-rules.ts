import type { Road, RoadClass } from "@/lib/map-package/road";
import type { Tags } from "../osm/osm-elements";
import { isTooTightForCars, namesCars, readCarAccess, type Access, type Direction } from "./access";
import { isRoundabout, readOneWayAccess } from "./one-way";
import type { DirectionRules, WayRules } from "./rules";
import { readSpeedLimitKmh } from "./speed-limit";
import { readSurface } from "./surface";
import { spansOf } from "./week-mask";

const LINKED_CLASSES = ["motorway", "trunk", "primary", "secondary", "tertiary"] as const;
const CLASS_BY_HIGHWAY = new Map<string, RoadClass>([
  ...LINKED_CLASSES.flatMap((name) => [[name, name] as const, [`${name}_link`, name] as const]),
  ["unclassified", "unclassified"],
  ["road", "unclassified"],
  ["residential", "residential"],
  ["living_street", "livingStreet"],
  ["service", "service"],
  ["track", "track"],
]);

/** Roads for cars only where a tag says so. */
const CLASS_BY_CAR_FREE_HIGHWAY = new Map<string, RoadClass>([
  ["pedestrian", "livingStreet"],
  ["busway", "service"],
]);

const ACCESS_BY_SERVICE = new Map<string, Access>([
  ["driveway", "localOnly"],
  ["parking_aisle", "localOnly"],
  ["parking", "localOnly"],
  ["drive-through", "localOnly"],
  ["emergency_access", "blocked"],
  ["bus", "blocked"],
]);

const FOOT_FERRY_KINDS = ["footway", "path", "pedestrian", "cycleway"];

const isSet = (value: string | undefined) => value !== undefined && value !== "no";

function readRoadClass(tags: Tags): RoadClass | undefined {
  if (tags.route === "ferry") return FOOT_FERRY_KINDS.includes(tags.ferry ?? "") ? undefined : "ferry";
  if (tags.highway === undefined || tags.area === "yes") return undefined;
  return (
    CLASS_BY_HIGHWAY.get(tags.highway) ??
    (namesCars(tags) ? CLASS_BY_CAR_FREE_HIGHWAY.get(tags.highway) : undefined)
  );
}

type Passage = Pick<DirectionRules, "isOpen" | "closedDuring"> & { isLocalAccess: boolean };

function readPassage(tags: Tags, direction: Direction): Passage {
  const untagged = CLASS_BY_CAR_FREE_HIGHWAY.has(tags.highway ?? "") ? "blocked" : undefined;
  const byService = ACCESS_BY_SERVICE.get(tags.service ?? "");
  const car = readCarAccess(tags, direction, untagged ?? byService ?? "open");
  const oneWay = readOneWayAccess(tags, direction);
  // A car park that is open to all is still no road to cut through.
  const isLocalAccess = car.access === "localOnly" || byService === "localOnly";
  if (car.access === "blocked" || oneWay.access === "blocked") return { isOpen: false, isLocalAccess };

  const closed = car.closed?.map((shut, minute) => shut | (oneWay.closed?.[minute] ?? 0)) ?? oneWay.closed;
  if (!closed?.includes(1)) return { isOpen: true, isLocalAccess };
  if (!closed.includes(0)) return { isOpen: false, isLocalAccess };
  return { isOpen: true, closedDuring: spansOf(closed), isLocalAccess };
}

function readLaneCount(tags: Tags, direction: Direction, isOneWay: boolean): number | undefined {
  const own = Number(tags[`lanes:${direction}`]);
  if (own >= 1) return Math.floor(own);
  const shared = Number(tags.lanes) - Number(tags["lanes:both_ways"] ?? 0);
  const opposite = Number(tags[direction === "forward" ? "lanes:backward" : "lanes:forward"]);
  const count = isOneWay ? shared : opposite >= 1 ? shared - opposite : shared / 2;
  return count > 0 ? Math.max(1, Math.floor(count)) : undefined;
}

/** `duration` is minutes, hh:mm, hh:mm:ss or ISO 8601. */
function readDurationS(text = ""): number | undefined {
  const match =
    /^(?:(\d+):)?(\d+)(?::(\d+))?(?: ?min)?$/.exec(text) ??
    /^PT(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/.exec(text);
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) || undefined;
}

/** What a way means for a car; nothing if no car may ever drive it. */
export function readWayRules(tags: Tags): WayRules | undefined {
  const roadClass = readRoadClass(tags);
  if (
    !roadClass ||
    tags.impassable === "yes" ||
    tags.smoothness === "impassable" ||
    isTooTightForCars(tags)
  ) {
    return undefined;
  }
  const passages = { forward: readPassage(tags, "forward"), backward: readPassage(tags, "backward") };
  if (!passages.forward.isOpen && !passages.backward.isOpen) return undefined;

  const isOneWay = passages.forward.isOpen !== passages.backward.isOpen;
  const { isUnpaved, capKmh } = readSurface(tags);

  function readDirection(direction: Direction): DirectionRules {
    const { isOpen, closedDuring, isLocalAccess } = passages[direction];
    // On a two-way road, a tag with no direction could describe either end.
    const directed = (key: string) =>
      tags[`${key}:${direction}`] ?? (isOneWay && isOpen ? tags[key] : undefined);
    const road: Road = {
      roadClass: roadClass!,
      isLink: tags.highway?.endsWith("_link") ?? false,
      isRoundabout: isRoundabout(tags),
      isOneWay,
      isToll: isSet(tags["toll:motorcar"] ?? tags[`toll:${direction}`] ?? tags.toll),
      isUnpaved,
      isBridge: isSet(tags.bridge),
      isTunnel: isSet(tags.tunnel) && tags.tunnel !== "building_passage",
      isLocalAccess,
      name: tags.name ?? tags["name:pt"] ?? tags.official_name,
      ref: tags.ref,
      turnLanes: directed("turn:lanes"),
      destination: directed("destination") ?? directed("destination:street"),
      destinationRef: directed("destination:ref"),
      laneCount: isOpen ? readLaneCount(tags, direction, isOneWay) : undefined,
    };
    road.speedLimitKmh = readSpeedLimitKmh(tags, direction, road);
    return { road, isOpen, closedDuring };
  }

  return {
    forward: readDirection("forward"),
    backward: readDirection("backward"),
    surfaceCapKmh: capKmh,
    ferryDurationS: roadClass === "ferry" ? readDurationS(tags.duration) : undefined,
  };
}
