import { execFile } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { lock } from "proper-lockfile";
import type { CompileOptions } from "../compile-map";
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

/** Some test needs all of these, so no part of them is compiled a second time. */
const WANTED_WHOLE = ["curitiba-centro", "fortaleza", "santa-maria"];
const SMALLER_PACKAGE: PartName[] = ["roads", "search"];
const PATIENT = { retries: 3000, minTimeout: 200, maxTimeout: 200 };

export const sharedPath = (...parts: string[]) => resolve("../shared", ...parts);
export const extractPath = (name: string) => sharedPath("osm", `${name}.osm.pbf`);

function compilerFiles(): string[] {
  return COMPILER_FOLDERS.filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, String(name))))
    .filter((path) => path.endsWith(".ts") && !/\.test\.ts$|[\\/]testing[\\/]/.test(path))
    .sort();
}

/** Through a bundle, since the compiler runs at half speed inside Vitest. */
async function compile(source: string, outFile: string, only?: PartName[]): Promise<void> {
  const options = JSON.stringify({ sources: [source], outFile, only } satisfies CompileOptions);
  const script = `const { freshBundle } = await import("./bin/bundle.mjs");
    const { compileMap } = await import(await freshBundle("mapmaker/compile-map.ts"));
    await compileMap(JSON.parse(process.argv[1]));`;
  await promisify(execFile)(process.execPath, ["--input-type=module", "--eval", script, options]);
}

/**
 * A package of a real extract with at least the `needed` parts, or all. Test files that run side by side share
 * it, and it is compiled again only when the extract or the compiler has changed.
 */
export async function compiledExtract(name: string, needed?: PartName[]) {
  const source = extractPath(name);
  const isSmaller = needed?.every((part) => SMALLER_PACKAGE.includes(part)) && !WANTED_WHOLE.includes(name);
  const stem = `${name}${isSmaller ? "+roads+search" : ""}@`;
  const digest = (await digestFiles([source, ...compilerFiles()])).slice(0, 12);
  const file = join(CACHE_DIR, `${stem}${digest}.mbtiles`);
  mkdirSync(CACHE_DIR, { recursive: true });
  const release = await lock(join(CACHE_DIR, name), { realpath: false, stale: 60_000, retries: PATIENT });
  try {
    if (!existsSync(file)) {
      for (const stale of readdirSync(CACHE_DIR).filter((entry) => entry.startsWith(stem)))
        rmSync(join(CACHE_DIR, stale), { recursive: true, force: true });
      await compile(source, file, isSmaller ? SMALLER_PACKAGE : undefined);
    }
  } finally {
    await release();
  }
  return { database: openPackageFile(file), file, source };
}
