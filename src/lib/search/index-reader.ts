import { distanceM, type LatLon, METRES_PER_DEGREE, metresPerDegreeLon } from "../geo/coordinates";
import type { PackageDatabase } from "../map-package/package-database";
import { type House, unpackHouses } from "./house-list";
import {
  cellTerm,
  COARSE_CELL_DEG,
  type EntryKind,
  FINE_CELL_DEG,
  NAME_SEPARATOR,
  toUnits,
  UNITS_PER_DEGREE,
} from "./index-format";
import { LABELS_PER_PAGE, unpackLabel } from "./label-page";
import { Memo } from "./memo";

/** A town, or a neighbourhood of one. */
export interface Area extends LatLon {
  id: number;
  name: string;
  key: string;
  /** Its own id, for a town; 0 when no town is known. */
  townId: number;
  townName: string;
  /** Two letters, or "". */
  state: string;
  /** Of the town. */
  population: number;
}

/** A street within one town, a place, a town or a neighbourhood. */
export interface Entry extends LatLon {
  id: number;
  kind: EntryKind;
  names: string[];
  /** A place's own street and number, or "". */
  street: string;
  areaId: number;
}

type EntryRow = Pick<Entry, "id" | "areaId" | "lat" | "lon"> & { label: number; labels: string };

/** The middle of an entry's addresses that have one CEP. */
export interface PostcodeSpot extends LatLon {
  cep: number;
  entryId: number;
  areaId: number;
  /** How many map features say so; a lone one may be a mistake. */
  uses: number;
}

/** Up to this many matches are simply sorted by distance. */
const FEW_MATCHES = 300;
/** Bounds the work when many entries match and none is within the widest ring. */
const MOST_SORTED = 20_000;
const RINGS = [
  { cellDeg: FINE_CELL_DEG, reach: 1 },
  { cellDeg: FINE_CELL_DEG, reach: 4 },
  { cellDeg: COARSE_CELL_DEG, reach: 1 },
  { cellDeg: COARSE_CELL_DEG, reach: 5 },
];

const MATCHES = "SELECT rowid FROM search_terms WHERE search_terms MATCH ?";

/** Takes a latitude, a longitude, the scale of longitude, the parameters of `ids` and a count. */
const nearestOf = (ids: string): string => `
  SELECT e.id, e.label, l.labels, e.area AS areaId,
    e.lat / ${UNITS_PER_DEGREE}.0 AS lat, e.lon / ${UNITS_PER_DEGREE}.0 AS lon
  FROM (
    SELECT * FROM (SELECT *, lat - ? AS north, (lon - ?) * ? AS east FROM search_entries WHERE id IN (${ids}))
    ORDER BY north * north + east * east LIMIT ?
  ) e JOIN search_labels l ON l.page = e.label / ${LABELS_PER_PAGE}`;

const NEAREST_MATCHES = nearestOf(`${MATCHES} LIMIT ${MOST_SORTED}`);
const NEAREST_LISTED = nearestOf("SELECT value FROM json_each(?)");
const POSTCODES = `
  SELECT cep, entry AS entryId, area AS areaId, uses, lat / ${UNITS_PER_DEGREE}.0 AS lat, lon / ${UNITS_PER_DEGREE}.0 AS lon
  FROM search_postcodes WHERE cep BETWEEN ? AND ? ORDER BY abs(cep - ?), abs(lat - ?) + abs(lon - ?) LIMIT 12`;
const NEAREST_TOWNS = nearestOf(
  "SELECT entry FROM search_towns WHERE key BETWEEN ? AND ? ORDER BY population DESC LIMIT 5",
);
const FIRST_MATCHES = `SELECT json_group_array(rowid) AS ids, count(*) AS count FROM (${MATCHES} LIMIT ${FEW_MATCHES})`;
const AREAS = `
  SELECT a.id, a.name, a.key, a.town AS townId, coalesce(t.name, '') AS townName, coalesce(t.state, '') AS state,
    coalesce(t.population, 0) AS population, a.lat / ${UNITS_PER_DEGREE}.0 AS lat, a.lon / ${UNITS_PER_DEGREE}.0 AS lon
  FROM search_areas a LEFT JOIN search_areas t ON t.id = a.town`;
const AREAS_BY_ID = `${AREAS} WHERE a.id IN (SELECT value FROM json_each(?))`;
const AREAS_BY_KEY = `${AREAS} WHERE a.key = ?
  ORDER BY a.town IN (SELECT value FROM json_each(?)) DESC, a.id = a.town DESC, abs(a.lat - ?) + abs(a.lon - ?) LIMIT 12`;
const TOWNS_BY_PREFIX = `${AREAS} WHERE a.id IN (
  SELECT area FROM search_towns WHERE key BETWEEN ? AND ? ORDER BY population DESC LIMIT 3)`;

function cellsAround(point: LatLon, cellDeg: number, reach: number): string {
  const terms: string[] = [];
  for (let north = -reach; north <= reach; north++) {
    for (let east = -reach; east <= reach; east++) terms.push(cellTerm(point, cellDeg, north, east));
  }
  return terms.join(" OR ");
}

/** All the SQL of the search. `terms` is an FTS5 expression made of word keys and our own terms, never of raw text. */
export class IndexReader {
  private readonly areas = new Map<number, Area>();
  /** While the number and the town are typed, the street is looked up again at each keystroke. */
  private readonly nearestEntries = new Memo<Entry[]>(100);

  constructor(private readonly database: PackageDatabase) {}

  /** The nearest matches, searched in widening rings until `enough` are surely the nearest. */
  nearest(terms: string, point: LatLon, count: number, enough: number): Entry[] {
    const key = `${terms} ${point.lat} ${point.lon} ${count} ${enough}`;
    return this.nearestEntries.get(key, () => this.searchRings(terms, point, count, enough));
  }

  /** An expression for the words that start so. */
  startingWith(letters: string): string {
    const [common] = this.database.all<{ terms: string }>(
      "SELECT terms FROM search_prefixes WHERE prefix = ?",
      [letters],
    );
    return common ? common.terms : `${letters}*`;
  }

  private searchRings(terms: string, point: LatLon, count: number, enough: number): Entry[] {
    const [first] = this.database.all<{ ids: string; count: number }>(FIRST_MATCHES, [terms]);
    if (first.count === 0) return [];
    if (first.count < FEW_MATCHES) return this.entries(NEAREST_LISTED, [first.ids], point, count);
    for (const { cellDeg, reach } of RINGS) {
      const found = this.within(terms, point, count, cellDeg, reach);
      const coveredM = reach * cellDeg * metresPerDegreeLon(point.lat);
      if (found.filter((entry) => distanceM(entry, point) <= coveredM).length >= enough) return found;
    }
    return this.entries(NEAREST_MATCHES, [terms], point, count);
  }

  /** The nearest entries within a few kilometres; of any name when `terms` is empty. */
  within(terms: string, point: LatLon, count: number, cellDeg = FINE_CELL_DEG, reach = 1): Entry[] {
    const cells = cellsAround(point, cellDeg, reach);
    return this.entries(NEAREST_MATCHES, [terms ? `(${terms}) AND (${cells})` : cells], point, count);
  }

  /** The spots with this CEP, or with the nearest ones of its sector, which is its first five digits. */
  postcodeSpots(cep: number, { lat, lon }: LatLon): PostcodeSpot[] {
    const sector = cep - (cep % 1000);
    return this.database.all(POSTCODES, [sector, sector + 999, cep, toUnits(lat), toUnits(lon)]);
  }

  withIds(ids: readonly number[], point: LatLon): Entry[] {
    return ids.length > 0 ? this.entries(NEAREST_LISTED, [JSON.stringify(ids)], point, ids.length) : [];
  }

  /** The largest towns whose key starts so. */
  townEntries(keyStart: string, point: LatLon): Entry[] {
    return this.entries(NEAREST_TOWNS, [keyStart, `${keyStart}~`], point, 5);
  }

  townsStartingWith(keyStart: string): Area[] {
    return this.database.all<Area>(TOWNS_BY_PREFIX, [keyStart, `${keyStart}~`]);
  }

  /** Of the many called "Centro", those in the given towns come first, then the nearest. */
  areasNamed(key: string, townIds: readonly number[], { lat, lon }: LatLon): Area[] {
    const params = [key, JSON.stringify(townIds), toUnits(lat), toUnits(lon)];
    return this.database.all<Area>(AREAS_BY_KEY, params);
  }

  area(id: number): Area | undefined {
    this.loadAreas([id]);
    return this.areas.get(id);
  }

  houses(street: Entry): House[] {
    const sql = "SELECT houses FROM search_houses WHERE entry = ?";
    const [row] = this.database.all<{ houses: string }>(sql, [street.id]);
    return row ? unpackHouses(row.houses, street) : [];
  }

  private loadAreas(ids: readonly number[]): void {
    const missing = ids.filter((id) => id !== 0 && !this.areas.has(id));
    if (missing.length === 0) return;
    for (const area of this.database.all<Area>(AREAS_BY_ID, [JSON.stringify(missing)])) {
      this.areas.set(area.id, area);
    }
  }

  private entries(sql: string, params: readonly (string | number)[], point: LatLon, count: number): Entry[] {
    // Rounded, since the last digit of a cosine differs between JavaScript engines.
    const eastScale = Math.round((1000 * metresPerDegreeLon(point.lat)) / METRES_PER_DEGREE) / 1000;
    const place = [toUnits(point.lat), toUnits(point.lon), eastScale];
    const rows = this.database.all<EntryRow>(sql, [...place, ...params, count]);
    this.loadAreas(rows.map((row) => row.areaId));
    return rows.map(({ id, label, labels, areaId, lat, lon }) => {
      const { kind, names, street } = unpackLabel(labels, label % LABELS_PER_PAGE);
      return { id, kind, names: names.split(NAME_SEPARATOR), street, areaId, lat, lon };
    });
  }
}
