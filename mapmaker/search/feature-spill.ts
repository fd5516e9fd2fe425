import { join } from "node:path";
import Database from "better-sqlite3";
import type { Bounds, LatLon } from "@/lib/geo/coordinates";
import {
  ENTRY_KINDS,
  type EntryKind,
  NAME_SEPARATOR,
  toUnits,
  UNITS_PER_DEGREE,
} from "@/lib/search/index-format";
import { Memo } from "@/lib/search/memo";
import { joinKeys, splitName } from "@/lib/search/words";

/** Something that bears a name: one way of a street, a house on it, a place or a settlement. */
export interface Feature extends LatLon {
  kind: EntryKind;
  names: string;
  cep: number | null;
  /** A place's own street and number. */
  street?: string;
  way?: { bounds: Bounds; weightM: number };
  house?: { number: number; letter: string };
  /** The area that a town or district stands for. */
  areaId?: number;
}

/** Features whose names differ at most in spelling and street type. */
export type NameGroup = (Feature & { streetType: number })[];

type Row = [
  key: string,
  type: number,
  kind: number,
  names: string,
  lat: number,
  lon: number,
  cep: number | null,
  details: string,
];

function keyOf(names: string): { key: string; streetType: number } {
  const { streetType, words } = splitName(names.split(NAME_SEPARATOR)[0]);
  return { key: joinKeys(words), streetType };
}

/** Holds the features on disk and gives them back by name, so memory does not grow with the country. */
export class FeatureSpill {
  readonly database: Database.Database;
  count = 0;
  private readonly insert: Database.Statement<Row>;
  private readonly keys = new Memo<{ key: string; streetType: number }>(200_000);

  constructor(scratchDir: string) {
    this.database = new Database(join(scratchDir, "search-features")).unsafeMode(true);
    this.database
      .exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -65536; BEGIN;
      CREATE TABLE features (key TEXT, type INT, kind INT, names TEXT, lat INT, lon INT, cep INT, details TEXT)`);
    this.insert = this.database.prepare("INSERT INTO features VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
  }

  /** A name with no Latin letter or digit cannot be typed, and is left out. */
  add({ kind, names, lat, lon, cep, street, way, house, areaId }: Feature): void {
    const { key, streetType } = this.keys.get(names, keyOf);
    if (!key) return;
    const box = way && [
      way.bounds.south - lat,
      way.bounds.west - lon,
      way.bounds.north - lat,
      way.bounds.east - lon,
    ];
    const details = box ? [...box.map(toUnits), Math.ceil(way.weightM)] : { street, house, areaId };
    this.insert.run(
      key,
      streetType,
      ENTRY_KINDS.indexOf(kind),
      names,
      toUnits(lat),
      toUnits(lon),
      cep,
      JSON.stringify(details),
    );
    this.count++;
  }

  *groups(): Generator<NameGroup> {
    let group: NameGroup = [];
    let groupKey = "";
    for (const row of this.database.prepare<[], Row>("SELECT * FROM features ORDER BY key").raw().iterate()) {
      if (row[0] !== groupKey && group.length > 0) {
        yield group;
        group = [];
      }
      groupKey = row[0];
      group.push(readFeature(row));
    }
    if (group.length > 0) yield group;
  }
}

function readFeature([, streetType, kind, names, latUnits, lonUnits, cep, json]: Row): NameGroup[number] {
  const lat = latUnits / UNITS_PER_DEGREE;
  const lon = lonUnits / UNITS_PER_DEGREE;
  const details = JSON.parse(json) as number[] | Pick<Feature, "street" | "house" | "areaId">;
  if (!Array.isArray(details))
    return { streetType, kind: ENTRY_KINDS[kind], names, lat, lon, cep, ...details };
  const [south, west, north, east] = details.map((units) => units / UNITS_PER_DEGREE);
  const bounds = { south: lat + south, west: lon + west, north: lat + north, east: lon + east };
  return { streetType, kind: "street", names, lat, lon, cep, way: { bounds, weightM: details[4] } };
}
