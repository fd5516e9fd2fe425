import { MAX_TILE_ZOOM } from "@/lib/map-style/tile-schema";
import type { LabelText } from "../../assets/label-text";
import type { OsmConsumer, OsmNode, OsmRelation, OsmWay, Tags } from "../../osm/osm-elements";
import { isClosed, reversed, signedArea } from "../geometry/paths";
import { labelPoint } from "../geometry/polygons";
import {
  featureOf,
  LINE,
  worldX,
  worldY,
  zoomWhereAreaCovers,
  type Path,
  type TileFeature,
  type Traits,
} from "../tile-feature";
import { areaTraits } from "./area-traits";
import { MAX_BACKDROP_ZOOM } from "./backdrop";
import { isDrawnLine, lineTraits } from "./line-traits";
import { Multipolygons } from "./multipolygons";
import { addressTraits, isPoi, placeTraits, poiTraits, settlementTraits } from "./point-traits";

const MIN_AREA_PIXELS = 12;
const MIN_NAMED_WATER_PIXELS = 1500;
/** A pond too small for its name even at this zoom goes without. */
const LAST_NAMED_WATER_ZOOM = 16;
const MAX_HOUSE_NUMBER_LENGTH = 8;
const WATER_RANK = 70;

const BORDER_BY_ADMIN_LEVEL = new Map<string | undefined, Traits>([
  // Until then, the backdrop draws it.
  ["2", { layer: "borders", shape: LINE, minZoom: MAX_BACKDROP_ZOOM + 1, properties: { kind: "country" } }],
  ["4", { layer: "borders", shape: LINE, minZoom: 3, properties: { kind: "state" } }],
]);

const isDrawnArea = (tags: Tags) => areaTraits(tags) !== undefined || isPoi(tags);

/** The stretches of a way between the nodes that the sources lack. */
function knownStretches({ lats, lons }: OsmWay): Path[] {
  const stretches: Path[] = [[]];
  for (let i = 0; i < lats.length; i++) {
    if (Number.isNaN(lats[i])) stretches.push([]);
    else stretches[stretches.length - 1].push(worldX(lons[i]), worldY(lats[i]));
  }
  return stretches;
}

/** Turns OSM elements into the features that tiles show. */
export class OsmFeatures implements OsmConsumer {
  /** The sea can be drawn only once all of them are known. */
  readonly coastlines: Path[] = [];
  hasTown = false;
  private readonly borderByWay = new Map<number, Traits>();
  private readonly multipolygons: Multipolygons;

  constructor(
    private readonly emit: (feature: TileFeature) => void,
    private readonly labels: LabelText,
    private readonly skip: (reason: string) => void,
  ) {
    this.multipolygons = new Multipolygons((tags, polygons) => this.addArea(tags, polygons), skip);
  }

  relation(relation: OsmRelation): void {
    const { tags, members } = relation;
    if (tags.type === "multipolygon" && isDrawnArea(tags)) this.multipolygons.addRelation(relation);
    const border = tags.boundary === "administrative" && BORDER_BY_ADMIN_LEVEL.get(tags.admin_level);
    for (const { type, ref } of border ? members : []) {
      const isCountry = this.borderByWay.get(ref)?.properties.kind === "country";
      if (border && type === "way" && !isCountry) this.borderByWay.set(ref, border);
    }
  }

  wantsWay(id: number, tags: Tags): boolean {
    return (
      isDrawnLine(tags) ||
      isDrawnArea(tags) ||
      tags.natural === "coastline" ||
      this.multipolygons.needsWay(id) ||
      this.borderByWay.has(id)
    );
  }

  node({ lat, lon, tags }: OsmNode): void {
    const name = this.labels.drawable(tags.name);
    if (name && (tags.place === "city" || tags.place === "town")) this.hasTown = true;
    const traits = settlementTraits(tags, name) ?? poiTraits(tags, name) ?? this.addressOf(tags);
    if (traits) this.emit(featureOf(traits, [[worldX(lon), worldY(lat)]]));
  }

  way(way: OsmWay): void {
    const { id, tags, nodeIds } = way;
    const stretches = knownStretches(way);
    const lines = stretches.filter((path) => path.length >= 4);
    const line = lines.length > 0 && lineTraits(tags, this.labels.drawable(tags.name));
    if (line) this.emit(featureOf(line.traits, line.isBackward ? lines.map(reversed) : lines));

    const border = this.borderByWay.get(id);
    if (tags.natural === "coastline") this.coastlines.push(...lines);
    else if (border && tags.maritime !== "yes" && lines.length > 0) this.emit(featureOf(border, lines));

    const known = stretches.length === 1 ? stretches[0] : stretches.flat();
    const isRing = nodeIds.length > 3 && nodeIds[0] === nodeIds[nodeIds.length - 1];
    if (isRing && known.length > 0 && !isClosed(known)) known.push(known[0], known[1]);
    this.multipolygons.addWay(id, known);
    if (!isRing || line || !isDrawnArea(tags)) return;
    // A park cut by the edge of an extract is still worth drawing; half a building is not.
    if (known.length < 8 || (tags.building && stretches.length > 1)) this.skip("area with missing nodes");
    else this.addArea(tags, [[known]]);
  }

  finish(): void {
    this.multipolygons.finish();
  }

  private addArea(tags: Tags, polygons: Path[][]): void {
    const traits = areaTraits(tags);
    let largest = { area: 0, rings: polygons[0] };
    for (const rings of polygons) {
      const area = Math.abs(signedArea(rings[0]));
      if (area > largest.area) largest = { area, rings };
      if (!traits || area === 0) continue;
      const minZoom = Math.min(
        MAX_TILE_ZOOM,
        Math.max(traits.minZoom, zoomWhereAreaCovers(area, MIN_AREA_PIXELS)),
      );
      this.emit(featureOf({ ...traits, minZoom }, rings));
    }
    if (largest.area === 0) return;

    const name = this.labels.drawable(tags.name);
    const waterZoom = zoomWhereAreaCovers(largest.area, MIN_NAMED_WATER_PIXELS);
    // A river has its name along its centre line.
    const isLake = traits?.layer === "water" && tags.water !== "river" && !tags.waterway;
    const label =
      name && isLake && waterZoom <= LAST_NAMED_WATER_ZOOM
        ? placeTraits("water", name, Math.min(MAX_TILE_ZOOM, waterZoom), WATER_RANK)
        : (poiTraits(tags, name, largest.area) ?? this.addressOf(tags));
    if (label) this.emit(featureOf(label, [labelPoint(largest.rings)]));
  }

  private addressOf(tags: Tags): Traits | undefined {
    const number = this.labels.drawable(tags["addr:housenumber"]);
    return number && number.length <= MAX_HOUSE_NUMBER_LENGTH && /\d/.test(number)
      ? addressTraits(number)
      : undefined;
  }
}
