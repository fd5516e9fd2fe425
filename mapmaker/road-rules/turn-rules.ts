import type { OsmRelation, Tags } from "../osm/osm-elements";
import { CAR_MODES } from "./access";
import { overwriteDuring, readTimedValues } from "./conditional-tags";
import type { TurnRule } from "./rules";
import { readWeekMask, spansOf, WEEK_MIN, type WeekMask } from "./week-mask";

const RESTRICTION = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)$/;
const RESTRICTION_KEYS = [...CAR_MODES.map((mode) => `restriction:${mode}`), "restriction"];

function bindsCars(tags: Tags): boolean {
  const excepted = (tags.except ?? "").split(/[;,]/).map((mode) => mode.trim());
  return RESTRICTION_KEYS.includes(tags.type ?? "") && !CAR_MODES.some((mode) => excepted.includes(mode));
}

/** The older way to time a ban, with `day_on`, `day_off`, `hour_on` and `hour_off`. */
function readOnOffHours(tags: Tags): WeekMask {
  const { day_on: firstDay, day_off: lastDay = firstDay, hour_on: starts, hour_off: ends } = tags;
  const days = firstDay && lastDay ? `${firstDay.slice(0, 2)}-${lastDay.slice(0, 2)}` : "";
  const clock = (hour = "") => (hour.includes(":") ? hour : `${hour}:00`);
  const hours =
    starts && ends ? starts.split(";").map((start, i) => `${clock(start)}-${clock(ends.split(";")[i])}`) : [];
  const mask = readWeekMask(`${days} ${hours.join(",")}`);
  return mask.includes(1) ? mask : mask.fill(1);
}

/** When each restriction value applies. */
function readRestrictions(tags: Tags): Map<string, WeekMask> {
  const firstOf = (suffix: string) => RESTRICTION_KEYS.map((key) => tags[key + suffix]).find(Boolean);
  const always = firstOf("");
  const masks = new Map<string, WeekMask>(always ? [[always, readOnOffHours(tags)]] : []);
  for (const { value, during } of readTimedValues(firstOf(":conditional"))) {
    if (!masks.has(value)) masks.set(value, new Uint8Array(WEEK_MIN));
    for (const [other, mask] of masks) overwriteDuring(mask, during, other === value);
  }
  masks.delete("none");
  return masks;
}

/** The bans that a relation puts on cars: none for other vehicles' bans and other relations. */
export function readTurnRules({ tags, members }: OsmRelation): TurnRule[] | { broken: string } {
  if (!tags.type?.startsWith("restriction") || !bindsCars(tags)) return [];
  if (!Object.keys(tags).some((key) => key.startsWith("restriction"))) {
    return { broken: "turn restriction of no known kind" };
  }
  const restrictions = [...readRestrictions(tags)].filter(([, mask]) => mask.includes(1));
  if (restrictions.length === 0) return [];
  if (restrictions.some(([value]) => !RESTRICTION.test(value))) {
    return { broken: "turn restriction of no known kind" };
  }

  const idsOf = (role: string, type: string) =>
    members.filter((member) => member.role === role && member.type === type).map((member) => member.ref);
  const [fromWayIds, toWayIds] = [idsOf("from", "way"), idsOf("to", "way")];
  const [viaNodeIds, viaWayIds] = [idsOf("via", "node"), idsOf("via", "way")];
  if (!fromWayIds.length || !toWayIds.length || (!viaWayIds.length && viaNodeIds.length !== 1)) {
    return { broken: "incomplete turn restriction" };
  }
  // Two "only" turns from one road would ban each other.
  if (toWayIds.length > 1 && restrictions.some(([value]) => value.startsWith("only"))) {
    return { broken: "contradictory turn restriction" };
  }

  return restrictions.flatMap(([value, mask]) =>
    fromWayIds.flatMap((fromWayId) =>
      toWayIds.map((toWayId): TurnRule => ({
        kind: value.startsWith("only") ? "only" : "no",
        fromWayId,
        via: viaWayIds.length ? { wayIds: viaWayIds } : { nodeId: viaNodeIds[0] },
        toWayId,
        isUturn: value.endsWith("u_turn"),
        during: mask.includes(0) ? spansOf(mask) : undefined,
      })),
    ),
  );
}
