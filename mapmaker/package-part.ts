import type { Database } from "better-sqlite3";
import type { OsmConsumer } from "./osm/osm-elements";
import type { Area } from "./survey/area-survey";

export interface BuildContext {
  /** The package being written, inside one transaction. */
  output: Database;
  /** A folder for spill files, removed after the build. */
  scratchDir: string;
  /** A CSV file of measured speeds. */
  speedsFile?: string;
  /** What the sources cover. Known once they have been read, so call it from `write`. */
  area(): Area;
  /** Writes a file that goes beside the package, named with this suffix, once the build has succeeded. */
  writeSidecar(suffix: string, text: string): void;
  /** Counts a broken element that was left out, by a reason such as "incomplete turn restriction". */
  skip(reason: string): void;
  progress(stage: string, doneShare: number): void;
}

/** One section of the package: it reads the OSM elements that it needs, then writes its own tables. */
export interface PackagePart extends OsmConsumer {
  write(): void | Promise<void>;
}
