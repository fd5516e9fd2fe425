import type { Tags } from "../osm/osm-elements";
import type { CarAccess, Direction } from "./access";
import { overwriteDuring, readTimedValues } from "./conditional-tags";
import { WEEK_MIN } from "./week-mask";

const SHUT_DIRECTIONS = new Map<string, Direction[]>([
  ["yes", ["backward"]],
  ["true", ["backward"]],
  ["1", ["backward"]],
  ["-1", ["forward"]],
  ["reverse", ["forward"]],
  ["no", []],
  ["false", []],
  ["0", []],
  ["alternating", []],
  // Without its hours, either direction may meet oncoming traffic.
  ["reversible", ["forward", "backward"]],
]);

export function isRoundabout(tags: Tags): boolean {
  return tags.junction === "roundabout" || tags.junction === "circular";
}

/** What the one-way tags alone allow in one direction. */
export function readOneWayAccess(tags: Tags, direction: Direction): CarAccess {
  const tagged =
    tags["oneway:motorcar"] ?? tags["oneway:motor_vehicle"] ?? tags["oneway:vehicle"] ?? tags.oneway;
  const isImplied = isRoundabout(tags) || tags.highway === "motorway";
  const isShut =
    SHUT_DIRECTIONS.get(tagged ?? "")?.includes(direction) ?? (isImplied && direction === "backward");
  const conditional = tags["oneway:motor_vehicle:conditional"] ?? tags["oneway:conditional"];
  if (!conditional) return { access: isShut ? "blocked" : "open" };

  const closed = new Uint8Array(WEEK_MIN).fill(isShut ? 1 : 0);
  for (const { value, during } of readTimedValues(conditional)) {
    const shutDirections = SHUT_DIRECTIONS.get(value);
    if (shutDirections) overwriteDuring(closed, during, shutDirections.includes(direction));
  }
  return { access: "open", closed };
}
