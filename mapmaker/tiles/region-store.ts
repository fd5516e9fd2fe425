import { appendFileSync, closeSync, openSync, readSync } from "node:fs";
import { PbfReader, PbfWriter } from "pbf";
import { MAX_TILE_ZOOM } from "@/lib/map-style/tile-schema";
import { cutTiles, marginAt } from "./cut-tiles";
import { simplified } from "./geometry/paths";
import {
  featureOf,
  pixelUnits,
  tileUnits,
  type Path,
  type TileAddress,
  type TileFeature,
  type Traits,
} from "./tile-feature";

/** The zooms of a band are cut from regions, which are the tiles of its first zoom. */
const BANDS = [
  { firstZoom: 0, lastZoom: 5 },
  { firstZoom: 6, lastZoom: 10 },
  { firstZoom: 11, lastZoom: MAX_TILE_ZOOM },
];

interface Region {
  tile: TileAddress;
  lastZoom: number;
  unwritten?: PbfWriter;
  /** Offset and length, in turn, of its pieces in the file. */
  chunks: number[];
}

/** Sorts features by region through a file, so that memory holds one region at a time and not the country. */
export class RegionStore {
  private readonly regions = new Map<number, Region>();
  private unwrittenBytes = 0;
  private fileBytes = 0;

  constructor(
    private readonly path: string,
    private readonly bufferBytes = 64e6,
  ) {}

  add(feature: TileFeature): void {
    const { traits } = feature;
    const traitsJson = JSON.stringify(traits);
    for (const { firstZoom, lastZoom } of BANDS) {
      if (traits.minZoom > lastZoom || (traits.maxZoom ?? MAX_TILE_ZOOM) < firstZoom) continue;
      const tolerance = lastZoom < MAX_TILE_ZOOM && pixelUnits(lastZoom) / 8;
      const paths = tolerance && feature.paths.map((path) => simplified(path, tolerance));
      cutTiles(
        [paths ? featureOf(traits, paths) : feature],
        tileAround(feature, firstZoom),
        firstZoom,
        (tile, [part]) => {
          if (tile.zoom === firstZoom) this.append(tile, lastZoom, traitsJson, part.paths);
        },
      );
    }
    if (this.unwrittenBytes > this.bufferBytes) this.flush();
  }

  /** Gives each region once, with the share of the work that is done after it. */
  *read(): Generator<{ tile: TileAddress; lastZoom: number; features: TileFeature[]; doneShare: number }> {
    this.flush();
    const descriptor = openSync(this.path, "r");
    let doneBytes = 0;
    try {
      for (const [, { tile, lastZoom, chunks }] of [...this.regions].sort(([a], [b]) => a - b)) {
        const features: TileFeature[] = [];
        const traitsByJson = new Map<string, Traits>();
        for (let i = 0; i < chunks.length; i += 2) {
          const bytes = Buffer.allocUnsafe(chunks[i + 1]);
          doneBytes += readSync(descriptor, bytes, 0, bytes.length, chunks[i]);
          for (const pbf = new PbfReader(bytes); pbf.pos < pbf.length;) {
            const json = pbf.readString();
            let traits = traitsByJson.get(json);
            if (!traits) traitsByJson.set(json, (traits = JSON.parse(json) as Traits));
            features.push(featureOf(traits, readPaths(pbf)));
          }
        }
        yield { tile, lastZoom, features, doneShare: doneBytes / this.fileBytes };
      }
    } finally {
      closeSync(descriptor);
    }
  }

  private append(tile: TileAddress, lastZoom: number, traitsJson: string, paths: Path[]): void {
    const key = (tile.zoom * 4096 + tile.x) * 4096 + tile.y;
    let region = this.regions.get(key);
    if (!region) this.regions.set(key, (region = { tile, lastZoom, chunks: [] }));
    const pbf = (region.unwritten ??= new PbfWriter());
    const start = pbf.pos;
    pbf.writeString(traitsJson);
    pbf.writeVarint(paths.length);
    for (const path of paths) {
      pbf.writeVarint(path.length);
      for (let i = 0; i < path.length; i++)
        pbf.writeSVarint(Math.round(path[i]) - (i < 2 ? 0 : Math.round(path[i - 2])));
    }
    this.unwrittenBytes += pbf.pos - start;
  }

  private flush(): void {
    const pieces: Uint8Array[] = [];
    for (const region of this.regions.values()) {
      const bytes = region.unwritten?.finish();
      if (!bytes) continue;
      region.unwritten = undefined;
      region.chunks.push(this.fileBytes, bytes.length);
      this.fileBytes += bytes.length;
      pieces.push(bytes);
    }
    appendFileSync(this.path, Buffer.concat(pieces));
    this.unwrittenBytes = 0;
  }
}

function readPaths(pbf: PbfReader): Path[] {
  const paths: Path[] = [];
  for (let count = pbf.readVarint(); count > 0; count--) {
    const path: Path = [];
    for (let i = 0, length = pbf.readVarint(); i < length; i++)
      path.push(pbf.readSVarint() + (i < 2 ? 0 : path[i - 2]));
    paths.push(path);
  }
  return paths;
}

/** The smallest tile, down to `deepestZoom`, that holds the feature and its margin. */
function tileAround({ left, top, right, bottom }: TileFeature, deepestZoom: number): TileAddress {
  const margin = marginAt(deepestZoom);
  for (let zoom = deepestZoom; zoom > 0; zoom--) {
    const size = tileUnits(zoom);
    const x = Math.floor((left - margin) / size);
    const y = Math.floor((top - margin) / size);
    const isInWorld = Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** zoom;
    if (isInWorld && right + margin < (x + 1) * size && bottom + margin < (y + 1) * size)
      return { zoom, x, y };
  }
  return { zoom: 0, x: 0, y: 0 };
}
