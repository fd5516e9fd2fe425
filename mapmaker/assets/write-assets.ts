import type { Database } from "better-sqlite3";
import { glyphFiles } from "./glyph-ranges";
import type { LabelText } from "./label-text";
import { spriteFiles } from "./sprite-sheet";

export async function writeAssets(output: Database, labels: LabelText): Promise<void> {
  output.exec("CREATE TABLE assets (path TEXT PRIMARY KEY, data BLOB NOT NULL)");
  const insert = output.prepare("INSERT INTO assets VALUES (?, ?)");
  for (const [path, data] of [...glyphFiles(labels.characters()), ...(await spriteFiles())])
    insert.run(path, data);
}
