import { distanceM, type LatLon } from "@/lib/geo/coordinates";
import { NAME_SEPARATOR } from "@/lib/search/index-format";
import { STATES } from "@/lib/search/vocabulary";
import { nameKey } from "@/lib/search/words";
import type { Tags } from "../osm/osm-elements";
import type { Boundary } from "./boundaries";
import { BoxGrid } from "./box-grid";
import { boxAround, centreOf } from "./boxes";
import { namesOf } from "./search-tags";

/** A place=* node, or a town that only addresses name. */
export interface Settlement extends LatLon {
  names: string;
  place: string;
  population: number;
  state: string;
}

export interface MappedArea extends Settlement {
  id: number;
  name: string;
  /** Its own id, for a town; 0 when no town is known. */
  townId: number;
  boundary?: Boundary;
  /** Without a boundary: about how far it is built up. */
  radiusM: number;
}

/** How far a place reaches when it is part of a town and has no border. */
const DISTRICT_RADII_M = new Map(
  Object.entries({
    city: 6000,
    town: 4000,
    village: 2000,
    suburb: 1800,
    hamlet: 800,
    quarter: 700,
    neighbourhood: 600,
  }),
);
const USUAL_POPULATIONS: Record<string, number | undefined> = { city: 200_000, town: 20_000 };
const MIN_TOWN_REACH_M = 25_000;

export function settlementOf(
  tags: Tags,
  { lat, lon }: LatLon,
  place = tags.place ?? "",
): Settlement | undefined {
  const names = DISTRICT_RADII_M.has(place) && namesOf(tags);
  if (!names) return undefined;
  const population =
    parseInt(tags.population?.replace(/[., ]/g, "") ?? "", 10) || (USUAL_POPULATIONS[place] ?? 0);
  const state = STATES.find(({ ibge }) => tags["IBGE:GEOCODIGO"]?.startsWith(ibge))?.code ?? "";
  return { names, place, population, state, lat, lon };
}

const firstName = (names: string): string => names.split(NAME_SEPARATOR)[0];
/** Some cities put "Bairro" before the name of the border but not of the node. */
const areaKey = (names: string): string => nameKey(firstName(names).replace(/^(Bairro|Município de) /, ""));
const isTownSized = ({ place }: Settlement): boolean => place in USUAL_POPULATIONS;
const townReachM = (town: MappedArea): number => Math.max(MIN_TOWN_REACH_M, 3 * town.radiusM);

/** The area whose border holds the point, or else the borderless one that is nearest for its size. */
function areaHolding(areas: readonly MappedArea[], point: LatLon, reachM: (area: MappedArea) => number) {
  let nearest: MappedArea | undefined;
  let nearestShare = Infinity;
  for (const area of areas) {
    if (area.boundary?.contains(point)) return area;
    const awayM = area.boundary ? Infinity : distanceM(area, point);
    if (awayM > reachM(area) || awayM / area.radiusM >= nearestShare) continue;
    nearest = area;
    nearestShare = awayM / area.radiusM;
  }
  return nearest;
}

/** Tells the town and neighbourhood of any point, by borders where they are whole and by nearness elsewhere. */
export class AreaMap {
  readonly areas: MappedArea[] = [];
  private readonly towns = new BoxGrid<MappedArea>(0.2);
  private readonly districts = new BoxGrid<MappedArea>(0.04);

  /** `addressTowns` are used only where the map has no town; the most often named comes first. */
  constructor(
    boundaries: readonly Boundary[],
    settlements: readonly Settlement[],
    addressTowns: readonly Settlement[],
  ) {
    const atLevel = (level: string) => boundaries.filter(({ tags }) => tags.admin_level === level);
    const unclaimed = new Set(settlements);
    const byKey = new Map<string, Settlement[]>();
    for (const settlement of settlements) {
      const key = areaKey(settlement.names);
      byKey.set(key, [...(byKey.get(key) ?? []), settlement]);
    }

    /** A border takes its middle from the node of the same name inside it. */
    const bordered = (boundary: Boundary, place: string): Settlement | undefined => {
      const own = settlementOf(boundary.tags, centreOf(boundary.bounds), place);
      const inside = (own && byKey.get(areaKey(own.names)))?.filter(
        (node) => unclaimed.has(node) && boundary.contains(node),
      );
      const [node] = inside?.sort((a, b) => b.population - a.population) ?? [];
      if (!own || !node) return own;
      unclaimed.delete(node);
      return { ...node, state: own.state || node.state, population: node.population || own.population };
    };

    for (const boundary of atLevel("8")) this.addTown(bordered(boundary, "town"), boundary);
    for (const node of [...unclaimed].filter(isTownSized)) {
      if (this.townAt(node)?.boundary) continue;
      unclaimed.delete(node);
      this.addTown(node);
    }
    for (const town of addressTowns) if (!this.townAt(town)) this.addTown(town);
    const states = atLevel("4");
    for (const town of this.areas) {
      town.state ||=
        states.find((state) => state.contains(town))?.tags["ISO3166-2"]?.replace(/^.*-/, "") ?? "";
    }
    for (const boundary of atLevel("10")) this.addDistrict(bordered(boundary, "suburb"), boundary);
    for (const node of unclaimed) this.addDistrict(node);
  }

  townAt(point: LatLon): MappedArea | undefined {
    return areaHolding(this.towns.at(point), point, townReachM);
  }

  /** The neighbourhood, or else the town, or else 0. */
  areaIdAt(point: LatLon, townId = this.townAt(point)?.id ?? 0): number {
    const districts = this.districts.at(point).filter((district) => district.townId === townId);
    return areaHolding(districts, point, (district) => district.radiusM)?.id ?? townId;
  }

  private addTown(settlement: Settlement | undefined, boundary?: Boundary): void {
    if (!settlement) return;
    // About 1.3 km for 20,000 people and 8 km for 2 million.
    const radiusM = 25 * Math.max(2000, settlement.population) ** 0.4;
    const town = this.add(settlement, this.areas.length + 1, radiusM, boundary);
    this.towns.add(town, boundary?.bounds ?? boxAround(town, townReachM(town)));
  }

  private addDistrict(settlement: Settlement | undefined, boundary?: Boundary): void {
    if (!settlement) return;
    const radiusM = DISTRICT_RADII_M.get(settlement.place) ?? 0;
    const district = this.add(settlement, this.townAt(settlement)?.id ?? 0, radiusM, boundary);
    this.districts.add(district, boundary?.bounds ?? boxAround(district, radiusM));
  }

  private add(settlement: Settlement, townId: number, radiusM: number, boundary?: Boundary): MappedArea {
    const area = {
      ...settlement,
      id: this.areas.length + 1,
      name: firstName(settlement.names),
      townId,
      radiusM,
      boundary,
    };
    this.areas.push(area);
    return area;
  }
}
