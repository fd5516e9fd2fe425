import type { LatLon } from "../geo/coordinates";
import { pointsOf } from "../geo/geojson";
import { lineLengthM, lineThrough, type MeasuredLine, pointAlong, projectOnLine } from "../geo/measured-line";
import type { MapChange } from "../map-package/map-change";
import type { Search } from "./candidates";
import type { Entry, IndexReader } from "./index-reader";
import { matchName, rememberedName } from "./name-match";
import type { RoadsNear } from "./street-shapes";

interface ChangedStreet {
  name: string;
  line: MeasuredLine;
  middle: LatLon;
  isRename: boolean;
  /** Found when first needed. */
  entry?: Entry;
}

const ON_LINE_M = 15;
const ENTRIES_TRIED = 60;

/** The streets that daily changes have named or added, laid over the index. */
export class ChangedStreets {
  private streets: ChangedStreet[] = [];

  constructor(
    private readonly reader: IndexReader,
    private readonly roadsNear: RoadsNear,
  ) {}

  set(changes: readonly MapChange[]): void {
    const byPlace = new Map<string, ChangedStreet>();
    for (const { type, geometry, attrs } of [...changes].sort((a, b) =>
      a.publishedDate.localeCompare(b.publishedDate),
    )) {
      if ((type !== "name" && type !== "newRoad") || !attrs.name) continue;
      const points = pointsOf(geometry);
      const line = lineThrough(points.length > 1 ? points : [...points, ...points]);
      const middle = pointAlong(line, lineLengthM(line) / 2);
      byPlace.set(JSON.stringify(points), { name: attrs.name, line, middle, isRename: type === "name" });
    }
    this.streets = [...byPlace.values()];
  }

  /** The index's candidates under today's names, and the changed streets that the query names. */
  layOver({ query, starts }: Search, candidates: Entry[]): Entry[] {
    if (this.streets.length === 0) return candidates;
    const byId = new Map(candidates.map((entry) => [entry.id, this.renamed(entry)]));
    this.streets.forEach((street, i) => {
      if (!starts.some((start) => matchName(query, start, rememberedName(street.name)))) return;
      // A later change may have renamed it again.
      const names = street.isRename ? this.namesAt(street.middle) : [];
      if (names.length > 0 && !names.includes(street.name)) return;
      street.entry ??= this.entryOf(street, -1 - i);
      byId.set(street.entry.id, street.entry);
    });
    return [...byId.values()];
  }

  /** The old name still finds the street, since people go on using it. */
  renamed(entry: Entry): Entry {
    if (entry.kind !== "street") return entry;
    const covering = this.streets.filter(
      ({ isRename, line, middle }) =>
        isRename && Math.abs(middle.lat - entry.lat) < 0.5 && projectOnLine(line, entry).offsetM < ON_LINE_M,
    );
    if (covering.length === 0) return entry;
    // A street that only crosses the renamed one here still has its own name in the graph.
    const names = this.namesAt(entry);
    const rename = names.includes(entry.names[0])
      ? undefined
      : covering.find(({ name }) => names.includes(name));
    return rename ? { ...entry, names: [rename.name, ...entry.names] } : entry;
  }

  private namesAt(point: LatLon): (string | undefined)[] {
    return this.roadsNear(point, ON_LINE_M).map(({ road }) => road.name);
  }

  /** A renamed street keeps its entry, and so its house numbers. */
  private entryOf({ name, middle }: ChangedStreet, newId: number): Entry {
    const around = this.reader.within("", middle, ENTRIES_TRIED);
    const kept = around
      .map((entry) => this.renamed(entry))
      .find((entry, i) => entry !== around[i] && entry.names[0] === name);
    const areaId = around.length > 0 ? around[0].areaId : 0;
    return kept ?? { id: newId, kind: "street", names: [name], street: "", areaId, ...middle };
  }
}
