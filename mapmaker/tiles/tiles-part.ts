import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import { MAX_TILE_ZOOM, TILE_FIELDS } from "@/lib/map-style/tile-schema";
import { LabelText } from "../assets/label-text";
import { writeAssets } from "../assets/write-assets";
import { writeMetadata } from "../package-metadata";
import type { BuildContext, PackagePart } from "../package-part";
import { boxOfTile, cutTiles } from "./cut-tiles";
import { OsmFeatures } from "./features/osm-features";
import { frameAround, surroundingFeatures } from "./features/surroundings";
import { RegionStore } from "./region-store";
import { TileEncoder } from "./tile-encoder";
import { overlap } from "./tile-feature";
import { TileTable } from "./tile-table";

export const MAX_TILE_BYTES = 200_000;
const MAX_COARSENESS = 14;

/** The picture of the map: vector tiles, and the glyphs and sprites that its labels need. */
export function createTilesPart(context: BuildContext): PackagePart {
  const store = new RegionStore(join(context.scratchDir, "tile-features"));
  const labels = new LabelText();
  const features = new OsmFeatures((feature) => store.add(feature), labels, context.skip);
  return {
    relation: (relation) => features.relation(relation),
    wantsWay: (id, tags) => features.wantsWay(id, tags),
    node: (node) => features.node(node),
    way: (way) => features.way(way),
    async write() {
      features.finish();
      for (const feature of surroundingFeatures(context, features, labels)) store.add(feature);
      await writeTiles(store, context);
      await writeAssets(context.output, labels);
      writeMetadata(context.output, {
        format: "pbf",
        minzoom: 0,
        maxzoom: MAX_TILE_ZOOM,
        // Renderers ask for no tile outside these bounds, and low zooms reach far beyond the roads.
        bounds: "-180,-85,180,85",
        json: JSON.stringify({
          vector_layers: Object.entries(TILE_FIELDS).map(([id, fields]) => ({ id, fields })),
        }),
      });
    },
  };
}

async function writeTiles(store: RegionStore, { output, area, progress }: BuildContext): Promise<void> {
  const frame = frameAround(area().bounds);
  const table = new TileTable(output);
  for (const region of store.read()) {
    // An extract has the whole border of its state, which is of no use at street zooms far from any road.
    const isOnlyBorders = region.features.every(({ traits }) => traits.layer === "borders");
    if (isOnlyBorders && region.lastZoom === MAX_TILE_ZOOM && !overlap(boxOfTile(region.tile), frame))
      continue;
    const encoder = new TileEncoder();
    cutTiles(region.features, region.tile, region.lastZoom, (tile, features) => {
      for (let coarseness = 0; ; coarseness++) {
        const encoded = encoder.encode(tile, features, coarseness);
        if (!encoded || table.add(tile, encoded, coarseness < MAX_COARSENESS ? MAX_TILE_BYTES : Infinity))
          return;
      }
    });
    progress("Cutting tiles", region.doneShare);
    // Lets Ctrl-C through.
    await setImmediate();
  }
  table.finish();
}
