import type { RoadClass } from "@/lib/map-package/road";
import type { Tags } from "../osm/osm-elements";
import type { Direction } from "./access";

const KMH_PER_MPH = 1.609344;
const HIGHEST_LIMIT_KMH = 160;

/** Brazil's limits where no sign gives one: Código de Trânsito Brasileiro, art. 61. */
const URBAN_LIMIT_KMH: Partial<Record<RoadClass, number>> = {
  motorway: 80,
  trunk: 80,
  primary: 60,
  secondary: 60,
  tertiary: 40,
};
const LOCAL_STREET_KMH = 30;
const RURAL_KMH = { divided: 110, single: 100, unpaved: 60 };

interface RoadKind {
  roadClass: RoadClass;
  isOneWay: boolean;
  isUnpaved: boolean;
}

function limitKmh(value: string, { roadClass, isOneWay, isUnpaved }: RoadKind): number | undefined {
  if (value === "BR:urban") return URBAN_LIMIT_KMH[roadClass] ?? LOCAL_STREET_KMH;
  if (value === "BR:rural") return RURAL_KMH[isUnpaved ? "unpaved" : isOneWay ? "divided" : "single"];
  if (value === "walk") return 7;
  const kmh = Math.round(parseFloat(value) * (value.includes("mph") ? KMH_PER_MPH : 1));
  return kmh >= 5 && kmh <= HIGHEST_LIMIT_KMH ? kmh : undefined;
}

export function readSpeedLimitKmh(tags: Tags, direction: Direction, road: RoadKind): number | undefined {
  const value =
    (direction === "forward" ? tags["maxspeed:forward"] : tags["maxspeed:backward"]) ??
    tags["maxspeed:motorcar"] ??
    tags.maxspeed ??
    tags["maxspeed:type"];
  return value === undefined ? undefined : limitKmh(value, road);
}
