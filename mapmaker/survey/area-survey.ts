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
/** The area's centre is the street nearest the largest town's node, if one is this near. */
const MAX_TOWN_OFFSET_M = 1000;

export interface Area {
  name: string;
  bounds: Bounds;
  center: LatLon;
}

/** A point on a street, standing for its cell. */
interface Cell extends LatLon {
  streetCount: number;
}

/** Works out what the sources cover from where their roads are. */
export class AreaSurvey implements OsmConsumer {
  private readonly bounds: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  private readonly cells = new Map<number, Cell>();
  private readonly towns: Town[] = [];
  private readonly addressesByCity = new Map<string, number>();
  private largestTown: Town | undefined;
  private townStreet: { point?: LatLon; offsetM: number } = { offsetM: MAX_TOWN_OFFSET_M };
  private firstRoadPoint: LatLon | undefined;

  relation(): void {}

  node({ lat, lon, tags }: OsmNode): void {
    const city = tags["addr:city"]?.trim();
    if (city) this.addressesByCity.set(city, (this.addressesByCity.get(city) ?? 0) + 1);
    if (tags.name && /^(city|town|village)$/.test(tags.place ?? "")) {
      const town = { name: tags.name, lat, lon, population: readPopulation(tags)! };
      this.towns.push(town);
      if (town.population > (this.largestTown?.population ?? 0)) this.largestTown = town;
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
    // A ferry line may run far out of the extract, so it counts only when it is the first road.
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
      this.countStreet({ lat: (point.lat + lats[start + 1]) / 2, lon: (point.lon + lons[start + 1]) / 2 });
    }
  }

  /** Undefined if a car may use no road. */
  area(fallbackName: string): Area | undefined {
    if (!this.firstRoadPoint) return undefined;
    const { lat, lon } = this.townStreet.point ?? this.densestStreet() ?? this.firstRoadPoint;
    const name = nameArea(this.bounds, this.towns, this.addressesByCity) ?? fallbackName;
    return { name, bounds: this.bounds, center: { lat: +lat.toFixed(6), lon: +lon.toFixed(6) } };
  }

  private countStreet(point: LatLon): void {
    const key = Math.floor(point.lat / CELL_DEG) * CELLS_PER_ROW + Math.floor(point.lon / CELL_DEG);
    const cell = this.cells.get(key);
    if (cell) cell.streetCount++;
    else this.cells.set(key, { ...point, streetCount: 1 });
    const offsetM = this.largestTown ? distanceM(point, this.largestTown) : Infinity;
    if (offsetM < this.townStreet.offsetM) this.townStreet = { point, offsetM };
  }

  private densestStreet(): LatLon | undefined {
    const around = [0, 0, 1, -1, CELLS_PER_ROW, -CELLS_PER_ROW];
    let best: { cell?: Cell; count: number } = { count: 0 };
    for (const [key, cell] of this.cells) {
      const count = around.reduce((sum, step) => sum + (this.cells.get(key + step)?.streetCount ?? 0), 0);
      if (count > best.count) best = { cell, count };
    }
    return best.cell;
  }
}
