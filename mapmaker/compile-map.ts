import { mkdirSync, mkdtempSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import Database from "better-sqlite3";
import { PACKAGE_FORMAT_VERSION, type PackageInfo } from "@/lib/map-package/package-info";
import { fetchSources } from "./fetch-sources";
import { readOsm } from "./osm/read-osm";
import { openPackageFile } from "./package-file";
import { createMetadataTable, digestFiles, versionName, writePackageInfo } from "./package-metadata";
import type { BuildContext } from "./package-part";
import { PACKAGE_PARTS, type PartName } from "./parts";
import { readMeasuredSpeeds } from "./speed-model/measured-speeds";
import { nameFromSource } from "./survey/area-name";
import { AreaSurvey, type Area } from "./survey/area-survey";

/** Half of SQLite's default: tiles and road pages leave less of a small page unused. */
const PAGE_BYTES = 2048;

export interface CompileOptions {
  /** Paths or URLs of .osm.pbf or .osm files. */
  sources: readonly string[];
  outFile: string;
  speedsFile?: string;
  /** Replaces the name worked out from the data. */
  areaName?: string;
  /** Writes only these parts, for tests and benchmarks. */
  only?: readonly PartName[];
  onProgress?(stage: string, doneShare: number): void;
  /** Names the working folder, for a caller that may have to stop the build and remove it. */
  onScratchDir?(path: string): void;
}

export interface CompileResult {
  info: PackageInfo;
  sizeBytes: number;
  /** How many broken elements were left out, by reason. */
  skipped: Record<string, number>;
}

/** Builds beside `outFile` and renames at the end, so a failure leaves an existing package as it was. */
export async function compileMap(options: CompileOptions): Promise<CompileResult> {
  const { outFile } = options;
  checkPaths(options);
  mkdirSync(dirname(outFile), { recursive: true });
  const scratchDir = mkdtempSync(`${outFile}.building-`);
  const removeScratch = () => rmSync(scratchDir, { recursive: true, force: true });
  process.once("exit", removeScratch);
  options.onScratchDir?.(scratchDir);

  const draftFile = join(scratchDir, "package");
  const output = new Database(draftFile);
  const skipped: Record<string, number> = {};
  const sidecarSuffixes = new Set<string>();
  try {
    output.pragma(`page_size = ${PAGE_BYTES}`);
    // No journal: a failed draft is thrown away whole.
    output.unsafeMode(true).exec("PRAGMA journal_mode = OFF; PRAGMA cache_size = -65536; BEGIN");
    const info = await fillPackage(options, {
      output,
      scratchDir,
      speedsFile: options.speedsFile,
      writeSidecar(suffix, text) {
        writeFileSync(draftFile + suffix, text);
        sidecarSuffixes.add(suffix);
      },
      skip: (reason) => void (skipped[reason] = (skipped[reason] ?? 0) + 1),
      progress: options.onProgress ?? (() => {}),
    });
    output.exec("COMMIT").close();
    for (const suffix of ["", ...sidecarSuffixes]) renameSync(draftFile + suffix, outFile + suffix);
    return { info, sizeBytes: statSync(outFile).size, skipped };
  } finally {
    output.close();
    process.off("exit", removeScratch);
    removeScratch();
  }
}

async function fillPackage(options: CompileOptions, tools: Omit<BuildContext, "area">): Promise<PackageInfo> {
  let area: Area | undefined = undefined;
  const context: BuildContext = { ...tools, area: () => area! };
  const { output, speedsFile } = context;
  // The roads part reads it last of all, which is too late to hear of a typing error.
  if (speedsFile) await readMeasuredSpeeds(speedsFile);
  createMetadataTable(output);
  const sources = await fetchSources(options.sources, context);
  const parts = (Object.keys(PACKAGE_PARTS) as PartName[])
    .filter((name) => options.only?.includes(name) ?? true)
    .map((name) => PACKAGE_PARTS[name](context));
  const survey = new AreaSurvey();
  await readOsm(sources, [survey, ...parts], context);

  area = survey.area(nameFromSource(options.sources[0]));
  if (!area) throw new Error(`there are no roads that a car may use in ${options.sources.join(", ")}`);
  area.name = options.areaName?.trim() || area.name;
  // Each part is dropped once written, so that the next can use its memory.
  while (parts.length > 0) await parts.shift()!.write();

  const inputs = [...sources.map(({ path }) => path), ...(speedsFile ? [speedsFile] : [])];
  const info: PackageInfo = {
    formatVersion: PACKAGE_FORMAT_VERSION,
    version: versionName(new Date(), await digestFiles(inputs)),
    areaName: area.name,
    bounds: area.bounds,
    center: area.center,
  };
  writePackageInfo(output, info);
  return info;
}

/** Finds what would otherwise fail only at the end of a long build, or destroy an input. */
function checkPaths({ sources, outFile, speedsFile }: CompileOptions): void {
  const statsOf = (path: string) => statSync(path, { throwIfNoEntry: false, bigint: true });
  if (sources.length === 0) throw new Error("name at least one OpenStreetMap file");
  if (!outFile) throw new Error("name the package to write");
  if (speedsFile && !statsOf(speedsFile)?.isFile()) {
    throw new Error(`${speedsFile} ${statsOf(speedsFile) ? "is not a file" : "does not exist"}`);
  }
  const existing = statsOf(outFile);
  if (!existing) return;
  if (!existing.isFile()) throw new Error(`${outFile} is not a file: name the package to write`);
  const inputs = [...sources, ...(speedsFile ? [speedsFile] : [])].map(statsOf);
  if (inputs.some((input) => input?.ino === existing.ino && input.dev === existing.dev)) {
    throw new Error(`${outFile} is also an input: name another file to write`);
  }
  // `build --out a.osm.pbf b.osm.pbf`, with the package's name forgotten, must not cost a file.
  if (existing.size === 0n || /\.mbtiles$/i.test(outFile)) return;
  try {
    openPackageFile(outFile).close();
  } catch {
    throw new Error(`${outFile} exists and is not a map package: name the package FILE.mbtiles`);
  }
}
