import type { Bounds } from "@/lib/geo/coordinates";
import type { LabelText } from "../../assets/label-text";
import type { BuildContext } from "../../package-part";
import { ringContains } from "../geometry/paths";
import { AREA, featureOf, WORLD_UNITS, worldX, worldY, type Box, type TileFeature } from "../tile-feature";
import { backdropFeatures, MAX_BACKDROP_ZOOM } from "./backdrop";
import { seaPolygons } from "./coastline";
import type { OsmFeatures } from "./osm-features";
import { placeTraits } from "./point-traits";

const UNITS_PER_DEGREE = WORLD_UNITS / 360;
/** The sea goes on this far beyond the roads, so that its edge is out of sight. */
const SEA_MARGIN = Math.round(0.4 * UNITS_PER_DEGREE);
const MAX_COAST_GAP = 0.05 * UNITS_PER_DEGREE;
const MIN_SEA_ZOOM = 7;

export function frameAround({ west, north, east, south }: Bounds, margin = SEA_MARGIN): Box {
  return {
    left: worldX(west) - margin,
    top: worldY(north) - margin,
    right: worldX(east) + margin,
    bottom: worldY(south) + margin,
  };
}

/** What can be drawn only once the whole area is known: its sea, the world around it, and its name. */
export function* surroundingFeatures(
  context: BuildContext,
  { coastlines, hasTown }: OsmFeatures,
  labels: LabelText,
): Generator<TileFeature> {
  const { name, bounds, center } = context.area();
  const [centerX, centerY] = [worldX(center.lon), worldY(center.lat)];
  const frame = frameAround(bounds);

  let seas = seaPolygons(coastlines, frame, MAX_COAST_GAP);
  if (seas.some((rings) => rings.filter((ring) => ringContains(ring, centerX, centerY)).length === 1)) {
    context.skip("coastline that would flood the map");
    seas = [];
  }
  // The real coast takes over from the backdrop once it spans two tiles.
  const spanZoom = Math.ceil(Math.log2((2 * WORLD_UNITS) / (frame.right - frame.left)));
  const seaZoom = Math.min(
    MAX_BACKDROP_ZOOM + 1,
    seas.length > 0 ? Math.max(MIN_SEA_ZOOM, spanZoom) : Infinity,
  );
  for (const rings of seas)
    yield featureOf({ layer: "water", shape: AREA, minZoom: seaZoom, properties: {} }, rings);

  for (const feature of backdropFeatures(frameAround(bounds, 0), seaZoom - 1)) {
    const { properties } = feature.traits;
    if (properties.name) properties.name = labels.drawable(String(properties.name));
    yield feature;
  }
  const areaLabel = hasTown ? undefined : labels.drawable(name);
  if (areaLabel) yield featureOf(placeTraits("city", areaLabel, 2, 1, 11), [[centerX, centerY]]);
}
