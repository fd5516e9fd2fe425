// Bundles a TypeScript entry for Node: FOLDER/NAME.ts becomes dist/FOLDER/NAME.mjs, beside its lazy chunks.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
/** A server that is still running may yet import a chunk of an earlier build. */
const OLD_CHUNK_LIFE_MS = 24 * 3600 * 1000;

const outputOf = (entry) => path.join(ROOT, "dist", entry.replace(/\.ts$/, ".mjs"));
const stampFileOf = (entry) => path.join(ROOT, "node_modules/.cache/bundles", `${entry}.json`);

function stampOf(file) {
  const stats = fs.statSync(path.resolve(ROOT, file), { throwIfNoEntry: false });
  return stats ? `${stats.mtimeMs} ${stats.size}` : "";
}

/** Several commands may start at once, and none may see half a file. */
function writeWhole(file, contents) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, contents);
  fs.renameSync(`${file}.${process.pid}`, file);
}

function removeOldChunks(folder) {
  for (const file of fs.readdirSync(folder).map((name) => path.join(folder, name))) {
    const stats = fs.statSync(file, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > OLD_CHUNK_LIFE_MS) fs.rmSync(file, { force: true });
  }
}

/** Returns esbuild's record of what went in and came out. */
export async function bundle(entry) {
  const { build } = await import("esbuild");
  const outdir = path.dirname(outputOf(entry));
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    metafile: true,
    write: false,
  });
  const isEntry = (file) => Number(file.path === outputOf(entry));
  for (const file of outputFiles.sort((a, b) => isEntry(a) - isEntry(b)))
    writeWhole(file.path, file.contents);
  removeOldChunks(outdir);
  const watched = [...Object.keys(metafile.inputs), ...Object.keys(metafile.outputs), "bin/bundle.mjs"];
  writeWhole(stampFileOf(entry), JSON.stringify(watched.map((file) => [file, stampOf(file)])));
  return metafile;
}

/** Bundles only if a source has changed. Returns the URL to import. */
export async function freshBundle(entry) {
  const stampFile = stampFileOf(entry);
  const isFresh =
    fs.existsSync(stampFile) &&
    JSON.parse(fs.readFileSync(stampFile, "utf8")).every(([file, stamp]) => stampOf(file) === stamp);
  if (!isFresh) await bundle(entry);
  return pathToFileURL(outputOf(entry)).href;
}
