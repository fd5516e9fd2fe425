import { existsSync, readdirSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { compileMap } from "../compile-map";
import { openPackageFile } from "../package-file";
import { digestFiles } from "../package-metadata";
import type { PartName } from "../parts";

// Tests and benchmarks run from the project's root.
const CACHE_DIR = resolve("node_modules/.cache/turnbyturn-maps");
const COMPILER_FOLDERS = ["mapmaker", "geo", "map-package", "map-style", "routing", "search"].map((name) =>
  resolve(name === "mapmaker" ? name : `src/lib/${name}`),
);

export const EXTRACT_NAMES = [
  "curitiba-centro",
  "fortaleza",
  "porto-alegre",
  "sao-paulo-centro-roads",
  "brasilia",
  "rs-rural-toll",
  "santa-maria",
  "curitiba-city-skeleton",
  "heidelberg",
  "frankfurter-kreuz",
];

export const sharedPath = (...parts: string[]) => resolve("../shared", ...parts);
export const extractPath = (name: string) => sharedPath("osm", `${name}.osm.pbf`);

function compilerFiles(): string[] {
  return COMPILER_FOLDERS.filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, String(name))))
    .filter((path) => path.endsWith(".ts") && !/\.test\.ts$|[\\/]testing[\\/]/.test(path))
    .sort();
}

/** A package of a real extract, compiled again only when the extract or the compiler has changed. */
export async function compiledExtract(name: string, only?: PartName[]) {
  const source = extractPath(name);
  const stem = `${[name, ...(only ?? [])].join("+")}@`;
  const digest = (await digestFiles([source, ...compilerFiles()])).slice(0, 12);
  const file = join(CACHE_DIR, `${stem}${digest}.mbtiles`);
  if (!existsSync(file)) {
    await compileMap({ sources: [source], outFile: file, only });
    const isStale = (entry: string) => entry.startsWith(stem) && !entry.startsWith(stem + digest);
    for (const entry of readdirSync(CACHE_DIR).filter(isStale)) {
      rmSync(join(CACHE_DIR, entry), { recursive: true, force: true });
    }
  }
  return { database: openPackageFile(file), file, source };
}
