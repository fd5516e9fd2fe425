import { shortStreetName } from "@/lib/map-style/short-street-name";
import type { RoadKind } from "@/lib/map-style/tile-schema";
import type { Tags } from "../../osm/osm-elements";
import { readWayRules } from "../../road-rules/way-rules";
import { LINE, type Traits } from "../tile-feature";
import { isSet, tagTable } from "./tag-table";

/** Each with the zoom from which it is drawn. */
const roadKindOf = tagTable<[RoadKind, number]>([
  [["motorway", 2], "highway=motorway"],
  [["trunk", 2], "highway=trunk"],
  [["primary", 5], "highway=primary"],
  [["secondary", 7], "highway=secondary"],
  [["tertiary", 9], "highway=tertiary"],
  [["motorway", 11], "highway=motorway_link"],
  [["trunk", 11], "highway=trunk_link"],
  [["primary", 12], "highway=primary_link"],
  [["secondary", 12], "highway=secondary_link"],
  [["tertiary", 13], "highway=tertiary_link"],
  [["street", 12], "highway=unclassified|road|residential|living_street"],
  [["service", 14], "highway=service|busway"],
  [["pedestrian", 14], "highway=pedestrian"],
  [["track", 13], "highway=track"],
  [["path", 14], "highway=footway|path|steps"],
  [["rail", 11], "railway=rail|narrow_gauge|light_rail|subway|monorail"],
  [["runway", 10], "aeroway=runway"],
  [["taxiway", 13], "aeroway=taxiway"],
  [["ferry", 9], "route=ferry"],
]);

const waterwayKindOf = tagTable<[string, number]>([
  [["river", 9], "waterway=river"],
  [["stream", 13], "waterway=stream|canal"],
]);

const NUMBERED_KINDS: RoadKind[] = ["motorway", "trunk", "primary", "secondary", "tertiary"];

/** -1 in a tunnel, 1 on a bridge, 2 on a bridge over others; nothing on the ground. */
function levelOf(tags: Tags): number | undefined {
  if (isSet(tags.bridge)) return Number(tags.layer) > 1 ? 2 : 1;
  return isSet(tags.tunnel) && tags.tunnel !== "building_passage" ? -1 : undefined;
}

export const isDrawnLine = (tags: Tags) => (roadKindOf(tags) ?? waterwayKindOf(tags)) !== undefined;

/** `isBackward` marks a one-way road whose traffic runs against its nodes. */
export function lineTraits(
  tags: Tags,
  name: string | undefined,
): { traits: Traits; isBackward?: boolean } | undefined {
  const level = levelOf(tags);
  const road = tags.area === "yes" ? undefined : roadKindOf(tags);
  if (!road) {
    const [kind, minZoom] = waterwayKindOf(tags) ?? [];
    if (!minZoom || level === -1) return undefined;
    return { traits: { layer: "waterways", shape: LINE, minZoom, properties: { kind, name } } };
  }

  const [kind, minZoom] = road;
  if (kind === "path" && (tags.footway === "sidewalk" || tags.footway === "crossing")) return undefined;
  if (kind === "rail" && (level === -1 || tags.service)) return undefined;
  const rules = readWayRules(tags);
  const isLink = tags.highway?.endsWith("_link");
  const shield =
    !isLink && NUMBERED_KINDS.includes(kind) && /^([A-Z]{1,3})[- ]?(\d{1,4})\b/.exec(tags.ref ?? "");
  const isNamed =
    name && name !== tags.ref && tags.highway && kind !== "path" && tags.junction !== "roundabout";
  const properties = {
    kind,
    level,
    link: isLink ? 1 : undefined,
    unpaved: kind !== "track" && rules?.forward.road.isUnpaved ? 1 : undefined,
    oneway: kind !== "service" && rules?.forward.road.isOneWay ? 1 : undefined,
    network: shield ? shield[1] : undefined,
    number: shield ? shield[2] : undefined,
    name: isNamed ? shortStreetName(name) : undefined,
  };
  return {
    traits: { layer: "roads", shape: LINE, minZoom, properties },
    isBackward: rules?.forward.isOpen === false,
  };
}
