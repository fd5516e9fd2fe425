import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { METRES_PER_DEGREE, metresPerDegreeLon, type LatLon } from "@/lib/geo/coordinates";
import { compileMap } from "../compile-map";
import type { OsmMember, Tags } from "../osm/osm-elements";
import { PbfFileWriter } from "../osm/pbf-writer";
import { openPackageFile } from "../package-file";
import { PACKAGE_PARTS, type PartName } from "../parts";
import { temporaryFolder } from "./temporary-folder";

export interface AsciiMap {
  /** Each letter or digit is a node; anything else is decoration. North is up. */
  map: string;
  /** Metres per character, across and down alike. 50 unless given. */
  gridM?: number;
  /** Keyed by their nodes in order, and numbered from 1. A letter that the map lacks is a missing node. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** A member is [name, role]: a way's key, or a node's letter. An unknown name is a missing way. */
  relations?: { tags: Tags; members: [string, string][] }[];
  /** The top left corner. In Curitiba unless given. */
  origin?: LatLon;
  speedsCsv?: string;
  /** Every part but the tiles, which take a second, unless given. */
  only?: PartName[];
}

const PARTS_WITHOUT_TILES = (Object.keys(PACKAGE_PARTS) as PartName[]).filter((name) => name !== "tiles");
const MISSING_WAY_ID = 999_999;
// Past 2^32, as real ids are.
const nodeId = (letter: string) => 5e9 + letter.codePointAt(0)!;

function placeLetters({ map, gridM = 50, origin = { lat: -25.43, lon: -49.27 } }: AsciiMap) {
  const rows = map.replace(/^\s*\n/, "").split("\n");
  const indent = Math.min(...rows.filter((row) => row.trim()).map((row) => row.search(/\S/)));
  const positions = new Map<string, LatLon>();
  rows.forEach((row, down) => {
    for (const { 0: letter, index } of row.matchAll(/[\p{L}\d]/gu)) {
      if (positions.has(letter)) throw new Error(`the map has "${letter}" twice`);
      positions.set(letter, {
        lat: origin.lat - (down * gridM) / METRES_PER_DEGREE,
        lon: origin.lon + ((index - indent) * gridM) / metresPerDegreeLon(origin.lat),
      });
    }
  });
  return positions;
}

/** Writes the drawing as an .osm.pbf file and sends it through the real compiler. */
export async function compileAsciiMap(drawing: AsciiMap) {
  const folder = temporaryFolder();
  const source = join(folder, "drawing.osm.pbf");
  const positions = placeLetters(drawing);
  const wayNames = Object.keys(drawing.ways);
  const wayId = (name: string) => wayNames.indexOf(name) + 1 || MISSING_WAY_ID;
  const memberOf = ([name, role]: [string, string]): OsmMember =>
    name.length === 1 ? { type: "node", ref: nodeId(name), role } : { type: "way", ref: wayId(name), role };

  const writer = new PbfFileWriter(source);
  for (const [letter, position] of positions) {
    writer.node({ id: nodeId(letter), ...position, tags: drawing.nodes?.[letter] ?? {} });
  }
  for (const name of wayNames) {
    writer.way({ id: wayId(name), tags: drawing.ways[name], nodeIds: [...name].map(nodeId) });
  }
  drawing.relations?.forEach(({ tags, members }, i) => {
    writer.relation({ id: i + 1, tags, members: members.map(memberOf) });
  });
  writer.close();

  const speedsFile = drawing.speedsCsv === undefined ? undefined : join(folder, "speeds.csv");
  if (speedsFile) writeFileSync(speedsFile, drawing.speedsCsv!);
  const file = join(folder, "drawing.mbtiles");
  const result = await compileMap({
    sources: [source],
    outFile: file,
    speedsFile,
    only: drawing.only ?? PARTS_WITHOUT_TILES,
  });

  function at(letter: string): LatLon {
    const position = positions.get(letter);
    if (!position) throw new Error(`the map has no "${letter}"`);
    return position;
  }
  return { ...result, database: openPackageFile(file), file, source, at, wayId };
}
