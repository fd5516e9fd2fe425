import type { Tags } from "../osm/osm-elements";
import { CAR_SIZE, overwriteDuring, readTimedValues } from "./conditional-tags";
import type { NodeRules } from "./rules";
import { WEEK_MIN, type WeekMask } from "./week-mask";

export type Access = NodeRules["passage"];
export type Direction = "forward" | "backward";

/** The transport modes that a car belongs to, most specific first. */
export const CAR_MODES = ["motorcar", "motor_vehicle", "vehicle"];
const ACCESS_KEYS = [...CAR_MODES, "access"];

const withConditional = (key: string) => ({ key, conditionalKey: `${key}:conditional` });
const keysFacing = (direction: Direction) =>
  ACCESS_KEYS.flatMap((key) => [`${key}:${direction}`, key]).map(withConditional);
const KEYS = {
  forward: keysFacing("forward"),
  backward: keysFacing("backward"),
  both: ACCESS_KEYS.map(withConditional),
};

const VALUES: Record<Access, string[]> = {
  open: ["yes", "permissive", "designated", "public", "official", "discouraged"],
  localOnly: [
    "private",
    "destination",
    "customers",
    "delivery",
    "residents",
    "permit",
    "restricted",
    "employees",
  ],
  blocked: ["no", "agricultural", "forestry", "emergency", "military", "psv", "bus", "taxi", "hgv", "foot"],
};
const MOST_OPEN_FIRST = ["open", "localOnly", "blocked"] as const;

/** Of several values, the most open one counts. An unknown value says nothing. */
function accessOf(tag: string | undefined): Access | undefined {
  if (tag === undefined) return undefined;
  const values = tag.split(";").map((value) => value.trim());
  return MOST_OPEN_FIRST.find((access) => values.some((value) => VALUES[access].includes(value)));
}

export interface CarAccess {
  access: Access;
  /** When a road that is not blocked is shut. */
  closed?: WeekMask;
}

/** Follows OSM's access hierarchy: the most specific key wins, and its condition wins over it. */
export function readCarAccess(tags: Tags, direction: Direction | "both", untagged: Access): CarAccess {
  const conditionals: string[] = [];
  let access = untagged;
  for (const { key, conditionalKey } of KEYS[direction]) {
    const conditional = tags[conditionalKey];
    if (conditional) conditionals.unshift(conditional);
    const tagged = accessOf(tags[key]);
    if (!tagged) continue;
    access = tagged;
    break;
  }
  if (conditionals.length === 0) return { access };

  const closed = new Uint8Array(WEEK_MIN).fill(access === "blocked" ? 1 : 0);
  for (const { value, during } of conditionals.flatMap(readTimedValues)) {
    const timedAccess = accessOf(value);
    if (!timedAccess) continue;
    if (access === "blocked") access = timedAccess;
    // Hours for residents only shut a through road, since local access cannot vary by the hour.
    overwriteDuring(
      closed,
      during,
      timedAccess === "blocked" || (timedAccess === "localOnly" && access === "open"),
    );
  }
  return { access, closed };
}

/** Whether the tags name cars, and not only everyone, as allowed at some time. */
export function namesCars(tags: Tags): boolean {
  return Boolean(tags.motorcar ?? tags.motor_vehicle ?? tags["motor_vehicle:conditional"] ?? tags.vehicle);
}

export function isTooTightForCars(tags: Tags): boolean {
  // Feet and inches are not read: `Number` makes them NaN, which is never too small.
  const isBelow = (limit: string | undefined, size: number) =>
    limit !== undefined && Number(limit.replace(",", ".").replace(/ ?[mt]$/, "") || NaN) < size;
  return isBelow(tags.maxheight, CAR_SIZE.height) || isBelow(tags.maxwidth, CAR_SIZE.width);
}
