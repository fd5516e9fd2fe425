import Flatbush from "flatbush";
import { KINDS_PER_ROW, storeArcKind } from "@/lib/map-package/arc-kind";
import { NODES_PER_PAGE } from "@/lib/map-package/road-page";
import type { BuildContext } from "../package-part";
import { WEEK_CONGESTION } from "../speed-model/speed-model";
import { type CompiledRoads, PageBuilder } from "./page-builder";
import { storeBins } from "./profile-table";

const SCHEMA = `
  CREATE TABLE road_summary (id INTEGER PRIMARY KEY, page_count INTEGER, kind_count INTEGER, page_boxes BLOB, congestion BLOB);
  CREATE TABLE road_pages (id INTEGER PRIMARY KEY, texts TEXT, bans TEXT, data BLOB);
  CREATE TABLE road_kinds (id INTEGER PRIMARY KEY, kinds TEXT);
  CREATE TABLE road_profiles (id INTEGER PRIMARY KEY, bins BLOB);
`;

export function writeRoadTables(compiled: CompiledRoads, { output, progress }: BuildContext): void {
  const { hierarchy, arcs } = compiled;
  output.exec(SCHEMA);

  const roadPageCount = hierarchy.firstUpperId / NODES_PER_PAGE;
  const pageCount = roadPageCount + Math.ceil(hierarchy.upperNodes.length / NODES_PER_PAGE);
  const boxes = new Flatbush(roadPageCount, 16, Int32Array);
  const insertPage = output.prepare("INSERT INTO road_pages VALUES (:id, :texts, :bans, :data)");
  for (let id = 0; id < pageCount; id++) {
    const builder = new PageBuilder(compiled, id);
    insertPage.run({ id, ...builder.build() });
    if (id < roadPageCount) boxes.add(...builder.box);
    progress("Writing roads", (id + 1) / pageCount);
  }
  boxes.finish();

  const insertKinds = output.prepare("INSERT INTO road_kinds VALUES (?, ?)");
  for (let first = 0; first < arcs.kinds.length; first += KINDS_PER_ROW) {
    insertKinds.run(
      first / KINDS_PER_ROW,
      JSON.stringify(arcs.kinds.slice(first, first + KINDS_PER_ROW).map(storeArcKind)),
    );
  }
  const insertProfile = output.prepare("INSERT INTO road_profiles VALUES (?, ?)");
  arcs.profileTable.profiles.forEach(({ bins }, id) => insertProfile.run(id, Buffer.from(bins.buffer)));
  output
    .prepare("INSERT INTO road_summary VALUES (0, ?, ?, ?, ?)")
    .run(
      pageCount,
      arcs.kinds.length,
      Buffer.from(boxes.data),
      Buffer.from(storeBins(WEEK_CONGESTION).buffer),
    );
}
