import Flatbush from "flatbush";
import { type ArcKind, KINDS_PER_ROW, readArcKind, type StoredArcKind } from "./arc-kind";
import type { PackageDatabase } from "./package-database";
import { readPage, type RoadPage, type StoredPage } from "./road-page";
import type { SpeedProfile } from "./speed-profile";

/** A stored profile holds each bin's factor in these steps, as 16-bit numbers. */
export const PROFILE_STEPS = 1024;

/** Room before and after any hour for the longest trip, which is by river ferry. */
export const CONGESTION_WEEKS = 9;

/** Measured speeds can give every road a profile of its own. */
const MAX_CACHED_PROFILES = 4096;

interface RoadSummary {
  pageCount: number;
  kindCount: number;
  pageBoxes: Uint8Array;
  congestion: Uint8Array;
}

function readBins(blob: Uint8Array): Float32Array {
  return Float32Array.from(new Uint16Array(new Uint8Array(blob).buffer), (steps) => steps / PROFILE_STEPS);
}

/** Reads the road tables of a package. */
export class RoadStore {
  readonly pageCount: number;
  readonly kindCount: number;
  /** The box, in units, around the forward arcs of each page that has roads. */
  readonly pageBoxes: Flatbush;
  /** Over `CONGESTION_WEEKS`, the running sum of how near the peak each bin is, from 0 to 1. */
  readonly congestionSums: Float64Array;
  private readonly kindRows: (StoredArcKind[] | undefined)[] = [];
  private readonly profiles = new Map<number, SpeedProfile>();

  constructor(private readonly database: PackageDatabase) {
    const summary = this.one<RoadSummary>(
      "SELECT page_count AS pageCount, kind_count AS kindCount, page_boxes AS pageBoxes, congestion FROM road_summary WHERE id = ?",
      0,
    );
    this.pageCount = summary.pageCount;
    this.kindCount = summary.kindCount;
    this.pageBoxes = Flatbush.from(new Uint8Array(summary.pageBoxes).buffer);
    const congestion = readBins(summary.congestion);
    const sums = (this.congestionSums = new Float64Array(CONGESTION_WEEKS * congestion.length + 1));
    for (let bin = 1; bin < sums.length; bin++)
      sums[bin] = sums[bin - 1] + congestion[(bin - 1) % congestion.length];
  }

  page(id: number): RoadPage {
    return readPage(id, this.one<StoredPage>("SELECT data, texts, bans FROM road_pages WHERE id = ?", id));
  }

  kind(id: number): ArcKind {
    const row = Math.floor(id / KINDS_PER_ROW);
    const kinds = (this.kindRows[row] ??= JSON.parse(
      this.one<{ kinds: string }>("SELECT kinds FROM road_kinds WHERE id = ?", row).kinds,
    ) as StoredArcKind[]);
    return readArcKind(kinds[id % KINDS_PER_ROW]);
  }

  profile(id: number): SpeedProfile {
    let profile = this.profiles.get(id);
    if (!profile) {
      if (this.profiles.size >= MAX_CACHED_PROFILES) this.profiles.clear();
      profile = readBins(
        this.one<{ bins: Uint8Array }>("SELECT bins FROM road_profiles WHERE id = ?", id).bins,
      );
      this.profiles.set(id, profile);
    }
    return profile;
  }

  private one<Row>(sql: string, id: number): Row {
    const row = this.database.all<Row>(sql, [id])[0];
    if (!row) throw new Error("the map package is damaged: part of its road graph is missing");
    return row;
  }
}
