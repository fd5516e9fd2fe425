import { distanceM, type Bounds, type LatLon } from "@/lib/geo/coordinates";
import type { OsmConsumer, OsmNode, OsmWay, Tags } from "../osm/osm-elements";
import { readWayRules } from "../road-rules/way-rules";
import { readPopulation } from "../tiles/features/point-traits";
import { nameArea, type Town } from "./area-name";

/** About a kilometre. */
const CELL_DEG = 0.01;
const CELLS_PER_ROW = 360 / CELL_DEG;
const STREET = /^(primary|secondary|tertiary|residential)$/;
const NO_ROAD = /^(footway|path|steps|cycleway|bridleway|corridor|platform|proposed|construction)$/;
/** A town's own node is its centre, if there are streets this near it. */
const MAX_TOWN_OFFSET_M = 1000;

export interface Area {
  name: string;
  bounds: Bounds;
  center: LatLon;
}

/** A point on a street, standing for its cell. */
interface Cell extends LatLon {
  streetCount: number;
  isNamed: boolean;
}

/** Works out what the sources cover from where their roads are. */
export class AreaSurvey implements OsmConsumer {
  private readonly bounds: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  private readonly cells = new Map<number, Cell>();
  private readonly towns: Town[] = [];
  private readonly addressesByCity = new Map<string, number>();
  private firstRoadPoint: LatLon | undefined;

  relation(): void {}

  node({ lat, lon, tags }: OsmNode): void {
    const city = tags["addr:city"]?.trim();
    if (city) this.addressesByCity.set(city, (this.addressesByCity.get(city) ?? 0) + 1);
    if (tags.name && /^(city|town|village)$/.test(tags.place ?? "")) {
      this.towns.push({ name: tags.name, lat, lon, population: readPopulation(tags)! });
    }
  }

  wantsWay(_id: number, tags: Tags): boolean {
    return tags.route === "ferry" || (tags.highway !== undefined && !NO_ROAD.test(tags.highway));
  }

  way({ tags, lats, lons }: OsmWay): void {
    const { bounds } = this;
    const start = lats.findIndex((lat, i) => !Number.isNaN(lat + lats[i + 1]));
    if (start < 0) return;
    const point = { lat: lats[start], lon: lons[start] };
    if (!this.firstRoadPoint && readWayRules(tags)) this.firstRoadPoint = point;
    // A ferry line may run far out of the extract, and a car needs one to be there at all.
    if (tags.route === "ferry" && this.firstRoadPoint !== point) return;
    for (let i = start; i < lats.length; i++) {
      if (lats[i] < bounds.south) bounds.south = lats[i];
      if (lats[i] > bounds.north) bounds.north = lats[i];
      if (lons[i] < bounds.west) bounds.west = lons[i];
      if (lons[i] > bounds.east) bounds.east = lons[i];
    }
    if (
      STREET.test(tags.highway ?? "") &&
      !tags.access &&
      !tags.motor_vehicle &&
      !tags.bridge &&
      !tags.tunnel
    ) {
      this.countStreet((point.lat + lats[start + 1]) / 2, (point.lon + lons[start + 1]) / 2, tags);
    }
  }

  /** Undefined if a car may use no road. */
  area(fallbackName: string): Area | undefined {
    if (!this.firstRoadPoint) return undefined;
    const { lat, lon } = this.centralStreet() ?? this.firstRoadPoint;
    const name = nameArea(this.bounds, this.towns, this.addressesByCity) ?? fallbackName;
    return { name, bounds: this.bounds, center: { lat: +lat.toFixed(6), lon: +lon.toFixed(6) } };
  }

  private countStreet(lat: number, lon: number, tags: Tags): void {
    const [row, column] = [Math.floor(lat / CELL_DEG), Math.floor(lon / CELL_DEG)];
    const key = row * CELLS_PER_ROW + column;
    const isNamed = tags.name !== undefined;
    const cell = this.cells.get(key) ?? { lat, lon, streetCount: 0, isNamed };
    this.cells.set(key, cell);
    cell.streetCount += tags.highway === "residential" ? 1 : 2;
    const offMiddle = (atLat: number, atLon: number) =>
      Math.abs(atLat / CELL_DEG - row - 0.5) + Math.abs(atLon / CELL_DEG - column - 0.5);
    const isBetter = isNamed === cell.isNamed ? offMiddle(lat, lon) < offMiddle(cell.lat, cell.lon) : isNamed;
    if (isBetter) Object.assign(cell, { lat, lon, isNamed });
  }

  /** A street by the centre of the largest town; failing that, where streets are densest. */
  private centralStreet(): Cell | undefined {
    const bestBy = (score: (cell: Cell, key: number) => number) => {
      let best: { cell?: Cell; score: number } = { score: -Infinity };
      for (const [key, cell] of this.cells) {
        const own = score(cell, key);
        if (own > best.score) best = { cell, score: own };
      }
      return best.cell;
    };
    const [town] = this.towns.sort((a, b) => b.population - a.population);
    const nearTown = town && bestBy((cell) => -distanceM(cell, town));
    if (nearTown && distanceM(nearTown, town) <= MAX_TOWN_OFFSET_M) return nearTown;
    const around = [0, 0, 1, -1, CELLS_PER_ROW, -CELLS_PER_ROW];
    return bestBy((_, key) =>
      around.reduce((sum, step) => sum + (this.cells.get(key + step)?.streetCount ?? 0), 0),
    );
  }
}
