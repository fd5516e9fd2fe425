import type { Bounds, LatLon } from "@/lib/geo/coordinates";
import type { OsmConsumer, OsmWay, Tags } from "../osm/osm-elements";

const CAR_HIGHWAY =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road|track)(_link)?$/;

export interface Area {
  name: string | undefined;
  bounds: Bounds;
  center: LatLon;
}

/** Works out what the sources cover from where their roads are. */
export class AreaSurvey implements OsmConsumer {
  private readonly bounds: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  private center: LatLon | undefined;

  relation(): void {}

  node(): void {}

  wantsWay(_id: number, tags: Tags): boolean {
    return CAR_HIGHWAY.test(tags.highway ?? "") || tags.route === "ferry";
  }

  way({ lats, lons }: OsmWay): void {
    const { bounds } = this;
    lats.forEach((lat, i) => {
      if (Number.isNaN(lat)) return;
      this.center ??= { lat, lon: lons[i] };
      bounds.south = Math.min(bounds.south, lat);
      bounds.north = Math.max(bounds.north, lat);
      bounds.west = Math.min(bounds.west, lons[i]);
      bounds.east = Math.max(bounds.east, lons[i]);
    });
  }

  /** Undefined if there is no road. */
  area(): Area | undefined {
    return this.center && { name: undefined, bounds: this.bounds, center: this.center };
  }
}
