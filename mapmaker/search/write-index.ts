import type { Database, Statement } from "better-sqlite3";
import type { LatLon } from "@/lib/geo/coordinates";
import { packHouses } from "@/lib/search/house-list";
import {
  cellTerm,
  COARSE_CELL_DEG,
  FINE_CELL_DEG,
  labelTerms,
  toUnits,
  UNITS_PER_DEGREE,
} from "@/lib/search/index-format";
import { type Label, LABELS_PER_PAGE, packLabels } from "@/lib/search/label-page";
import { Memo } from "@/lib/search/memo";
import { nameKey } from "@/lib/search/words";
import type { BuildContext } from "../package-part";
import type { AreaMap } from "./area-map";
import { CommonPrefixes } from "./common-prefixes";
import type { FeatureSpill } from "./feature-spill";
import { mergeFeatures } from "./merge-features";

const SCHEMA = `
  CREATE TABLE search_areas (
    id INTEGER PRIMARY KEY, name TEXT, key TEXT, town INT, state TEXT, population INT, lat INT, lon INT);
  CREATE INDEX search_areas_by_key ON search_areas (key);
  CREATE TABLE search_towns (key TEXT, area INT, entry INT, population INT, PRIMARY KEY (key, area)) WITHOUT ROWID;
  CREATE TABLE search_labels (page INTEGER PRIMARY KEY, labels TEXT);
  CREATE TABLE search_entries (id INTEGER PRIMARY KEY, label INT, area INT, lat INT, lon INT);
  CREATE TABLE search_houses (entry INTEGER PRIMARY KEY, houses TEXT);
  CREATE TABLE search_postcodes (
    cep INT, entry INT, area INT, uses INT, lat INT, lon INT, PRIMARY KEY (cep, entry)) WITHOUT ROWID;
  CREATE TABLE search_prefixes (prefix TEXT PRIMARY KEY, terms TEXT) WITHOUT ROWID;
  -- Small pages, because FTS5 skips to a page of a long list and then reads it entry by entry.
  CREATE VIRTUAL TABLE search_terms USING fts5 (
    terms, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars '_'");
  INSERT INTO search_terms (search_terms, rank) VALUES ('pgsz', 490), ('automerge', 0), ('hashsize', 33554432);`;

type SortedEntry = [
  label: number,
  area: number,
  lat: number,
  lon: number,
  terms: string,
  houses: string | null,
  ceps: string | null,
  isTown: number,
];

/** Neighbours get near ids, so a search reads few pages and the lists of ids are small. */
function placeOrder({ lat, lon }: LatLon): number {
  const row = Math.floor((lat + 90) / FINE_CELL_DEG);
  const column = Math.floor((lon + 180) / FINE_CELL_DEG);
  let order = 0;
  for (let bit = 13; bit >= 0; bit--) order = order * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  return order;
}

function writeAreas(output: Database, { areas }: AreaMap): void {
  const insert = output.prepare("INSERT INTO search_areas VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
  for (const { id, name, townId, state, population, lat, lon } of areas) {
    insert.run(id, name, nameKey(name), townId, state, population, toUnits(lat), toUnits(lon));
  }
}

class LabelPages {
  private readonly insert: Statement<[number, string]>;
  private page: Label[] = [];
  private pageCount = 0;

  constructor(output: Database) {
    this.insert = output.prepare("INSERT INTO search_labels VALUES (?, ?)");
  }

  /** Returns the label's id. */
  add(label: Label): number {
    if (this.page.length === LABELS_PER_PAGE) this.flush();
    return this.pageCount * LABELS_PER_PAGE + this.page.push(label) - 1;
  }

  flush(): void {
    this.insert.run(this.pageCount++, packLabels(this.page));
    this.page = [];
  }
}

/** Writes the labels, and spills the entries for sorting by place. Returns their count. */
function writeLabels(
  { output, progress }: BuildContext,
  spill: FeatureSpill,
  areas: AreaMap,
  prefixes: CommonPrefixes,
): number {
  spill.database.exec(
    "CREATE TABLE entries (place INTEGER, label INTEGER, area INTEGER, lat INTEGER, lon INTEGER, terms, houses, ceps, is_town INTEGER)",
  );
  const spillEntry = spill.database.prepare("INSERT INTO entries VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)");
  const pages = new LabelPages(output);
  let featureCount = 0;
  let entryCount = 0;
  for (const group of spill.groups()) {
    const labels = new Map<string, { id: number; terms: string; entryCount: number }>();
    for (const entry of mergeFeatures(group, areas)) {
      const { kind, names, street, houses, postcodes } = entry;
      const labelKey = `${kind}\n${names}\n${street}`;
      let label = labels.get(labelKey);
      if (!label) {
        labels.set(
          labelKey,
          (label = { id: pages.add(entry), terms: labelTerms(names, kind).join(" "), entryCount: 0 }),
        );
      }
      const houseList = houses.length > 0 ? packHouses(houses, entry) : null;
      const cepRows = postcodes.map(({ cep, areaId, uses, lat, lon }) => [
        cep,
        areaId,
        uses,
        toUnits(lat),
        toUnits(lon),
      ]);
      const cepList = cepRows.length > 0 ? JSON.stringify(cepRows) : null;
      const point = [toUnits(entry.lat), toUnits(entry.lon)];
      spillEntry.run(
        placeOrder(entry),
        label.id,
        entry.areaId,
        ...point,
        label.terms,
        houseList,
        cepList,
        Number(kind === "town"),
      );
      entryCount++;
      label.entryCount++;
    }
    for (const label of labels.values()) prefixes.count(label.terms.split(" "), label.entryCount);
    progress("Joining streets and addresses", (featureCount += group.length) / spill.count);
  }
  pages.flush();
  return entryCount;
}

function writeEntries(
  { output, progress }: BuildContext,
  spill: FeatureSpill,
  prefixes: CommonPrefixes,
  entryCount: number,
): void {
  const insertEntry = output.prepare("INSERT INTO search_entries VALUES (?, ?, ?, ?, ?)");
  const insertTerms = output.prepare("INSERT INTO search_terms (rowid, terms) VALUES (?, ?)");
  const insertHouses = output.prepare("INSERT INTO search_houses VALUES (?, ?)");
  const insertPostcode = output.prepare(
    "INSERT INTO search_postcodes (entry, cep, area, uses, lat, lon) VALUES (?, ?, ?, ?, ?, ?)",
  );
  const townEntries: [entry: number, area: number][] = [];
  const sorted = spill.database.prepare<[], SortedEntry>(
    "SELECT label, area, lat, lon, terms, houses, ceps, is_town FROM entries ORDER BY place, label",
  );
  const withPrefixes = (terms: string): string => [terms, ...prefixes.termsFor(terms.split(" "))].join(" ");
  const allTerms = new Memo<string>(50_000);
  let id = 0;
  for (const [label, area, lat, lon, terms, houses, ceps, isTown] of sorted.raw().iterate()) {
    const point = { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE };
    insertEntry.run(++id, label, area, lat, lon);
    insertTerms.run(
      BigInt(id),
      `${allTerms.get(terms, withPrefixes)} ${cellTerm(point, FINE_CELL_DEG)} ${cellTerm(point, COARSE_CELL_DEG)}`,
    );
    if (houses) insertHouses.run(id, houses);
    if (ceps) for (const row of JSON.parse(ceps) as number[][]) insertPostcode.run(id, ...row);
    if (isTown) townEntries.push([id, area]);
    if (id % 10_000 === 0) progress("Writing the search index", id / entryCount);
  }
  const insertTown = output.prepare(
    "INSERT INTO search_towns SELECT key, id, ?, population FROM search_areas WHERE id = ?",
  );
  for (const town of townEntries) insertTown.run(...town);
  output.exec("INSERT INTO search_terms (search_terms) VALUES ('optimize')");
}

export function writeIndex(context: BuildContext, spill: FeatureSpill, areas: AreaMap): void {
  context.output.exec(SCHEMA);
  writeAreas(context.output, areas);
  const prefixes = new CommonPrefixes();
  const entryCount = writeLabels(context, spill, areas, prefixes);
  prefixes.write(context.output);
  writeEntries(context, spill, prefixes, entryCount);
}
