import { join } from "node:path";
import { IdSet } from "./id-set";
import { openOsmSource, type OsmSource } from "./open-source";
import type { OsmConsumer, OsmWay } from "./osm-elements";
import { UNITS_PER_DEGREE, type ElementKind, type PbfBlock, type UnresolvedWay } from "./pbf-block";
import type { PbfFile } from "./pbf-file";

export interface ReadOptions {
  scratchDir: string;
  skip(reason: string): void;
  progress(stage: string, doneShare: number): void;
}

/** Added to a stored latitude, so that 0 can mean a node that the sources lack. */
const LAT_BIAS = 100 * UNITS_PER_DEGREE;

/**
 * Feeds the sources to the consumers in the order that `OsmConsumer` promises. It keeps about
 * 11 bytes for each node of a wanted way, and makes no assumption about the order of a file.
 */
export async function readOsm(
  sources: readonly OsmSource[],
  consumers: readonly OsmConsumer[],
  options: ReadOptions,
): Promise<void> {
  const files: PbfFile[] = [];
  try {
    for (const [i, source] of sources.entries()) {
      files.push(await openOsmSource(source, join(options.scratchDir, `source-${i}.osm.pbf`), options.skip));
    }
    const passes = new OsmPasses(files, consumers, options);
    await passes.sendRelations();
    await passes.listWayNodes();
    await passes.sendNodes();
    await passes.sendWays();
  } finally {
    for (const file of files) file.close();
  }
}

class OsmPasses {
  private readonly wayNodes = new IdSet();
  private latUnits = new Int32Array();
  private lonUnits = new Int32Array();

  constructor(
    private readonly files: readonly PbfFile[],
    private readonly consumers: readonly OsmConsumer[],
    private readonly options: ReadOptions,
  ) {}

  sendRelations(): Promise<void> {
    const seen = new IdSet();
    return this.eachBlock("relations", "Reading relations", (relations) => {
      for (const relation of relations) {
        if (seen.add(relation.id)) for (const consumer of this.consumers) consumer.relation(relation);
      }
    });
  }

  async listWayNodes(): Promise<void> {
    await this.eachBlock("ways", "Listing ways", (ways) => {
      for (const { id, tags, nodeIds } of ways) {
        if (!this.consumers.some((consumer) => consumer.wantsWay(id, tags))) continue;
        for (const nodeId of nodeIds) this.wayNodes.add(nodeId);
      }
    });
    this.wayNodes.seal();
    this.latUnits = new Int32Array(this.wayNodes.size);
    this.lonUnits = new Int32Array(this.wayNodes.size);
    for (const consumer of this.consumers) consumer.begin?.(this.wayNodes.size);
  }

  sendNodes(): Promise<void> {
    const seen = new IdSet();
    return this.eachBlock("nodes", "Reading nodes", ({ ids, latUnits, lonUnits, tags }) => {
      for (let i = 0; i < ids.length; i++) {
        if (Math.abs(latUnits[i]) > 90 * UNITS_PER_DEGREE || Math.abs(lonUnits[i]) > 180 * UNITS_PER_DEGREE) {
          this.options.skip("node with impossible coordinates");
          continue;
        }
        const index = this.wayNodes.indexOf(ids[i]);
        if (index >= 0 && this.latUnits[index] === 0) {
          this.latUnits[index] = latUnits[i] + LAT_BIAS;
          this.lonUnits[index] = lonUnits[i];
        }
        const nodeTags = tags[i];
        if (!nodeTags || !seen.add(ids[i])) continue;
        const node = {
          id: ids[i],
          lat: latUnits[i] / UNITS_PER_DEGREE,
          lon: lonUnits[i] / UNITS_PER_DEGREE,
          tags: nodeTags,
        };
        for (const consumer of this.consumers) consumer.node(node, index);
      }
    });
  }

  sendWays(): Promise<void> {
    const seen = new IdSet();
    return this.eachBlock("ways", "Reading ways", (ways) => {
      for (const unresolved of ways) {
        if (!seen.add(unresolved.id)) continue;
        let way: OsmWay | undefined;
        for (const consumer of this.consumers) {
          if (consumer.wantsWay(unresolved.id, unresolved.tags))
            consumer.way((way ??= this.resolve(unresolved)));
        }
      }
    });
  }

  private resolve({ id, tags, nodeIds }: UnresolvedWay): OsmWay {
    const nodeIndexes: number[] = [];
    const lats: number[] = [];
    const lons: number[] = [];
    for (const nodeId of nodeIds) {
      const index = this.wayNodes.indexOf(nodeId);
      const biasedLat = this.latUnits[index];
      nodeIndexes.push(index);
      lats.push(biasedLat ? (biasedLat - LAT_BIAS) / UNITS_PER_DEGREE : NaN);
      lons.push(biasedLat ? this.lonUnits[index] / UNITS_PER_DEGREE : NaN);
    }
    return { id, tags, nodeIds, nodeIndexes, lats, lons };
  }

  private async eachBlock<Kind extends ElementKind>(
    kind: Kind,
    stage: string,
    visit: (elements: ReturnType<PbfBlock[Kind]>) => void,
  ): Promise<void> {
    const totalBytes = this.files.reduce((sum, file) => sum + file.bytesOf(kind), 0);
    let doneBytes = 0;
    for (const file of this.files) {
      for await (const [elements, sizeBytes] of file.read(kind)) {
        visit(elements);
        this.options.progress(stage, (doneBytes += sizeBytes) / totalBytes);
      }
    }
  }
}
