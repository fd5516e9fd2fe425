import { distanceM, type LatLon } from "../geo/coordinates";
import type { NearbyRoad } from "../routing/road-path";
import type { Search } from "./candidates";
import type { Entry } from "./index-reader";
import { Memo } from "./memo";
import type { RoadsNear } from "./street-shapes";
import { nameKey } from "./words";

const RADII_M = [300, 1000, 3000];
/** With this many roads in one ring, the next would cost too much. Roads are short in a town anyway. */
const DENSE_ROAD_COUNT = 60;
/** A street whose middle is this near the spot where it passes is well served by its middle. */
const LONG_ROAD_M = 2000;

/** The index has only a road's middle, and that of a country road may be an hour from where it passes the driver. */
export class PassingRoads {
  /** The position stays the same while a query is typed. */
  private readonly spotsAround = new Memo<Map<string, LatLon>>(4);

  constructor(private readonly roadsNear: RoadsNear) {}

  /** The street at its spot nearest to the driver, if that is far from its middle. */
  nearStretch({ reader, near }: Search, street: Entry): Entry | undefined {
    if (distanceM(street, near) < LONG_ROAD_M) return undefined;
    const spots = this.spotsAround.get(`${near.lat} ${near.lon}`, () => this.spotsByName(near));
    const spot = spots.get(nameKey(street.names[0]));
    if (!spot || distanceM(spot, street) < LONG_ROAD_M) return undefined;
    const [{ areaId } = street] = reader.within("", spot, 1);
    return { ...street, lat: spot.lat, lon: spot.lon, areaId };
  }

  private spotsByName(near: LatLon): Map<string, LatLon> {
    let roads: NearbyRoad[] = [];
    for (const radiusM of RADII_M) if (roads.length < DENSE_ROAD_COUNT) roads = this.roadsNear(near, radiusM);
    const seen = new Set<string>();
    const spots = new Map<string, LatLon>();
    for (const spot of roads) {
      for (const name of [spot.road.name ?? "", ...(spot.road.ref?.split(";") ?? [])]) {
        if (seen.has(name)) continue;
        seen.add(name);
        const key = nameKey(name);
        if (!spots.has(key)) spots.set(key, spot);
      }
    }
    return spots;
  }
}
