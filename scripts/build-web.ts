import { createHash } from "node:crypto";
import {
  appendFileSync,
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join, sep } from "node:path";
import { build } from "esbuild";
import { EXPO_ENV, runNode, tool } from "./run";

const WEB_DIR = "dist/web";
const STAMP_FILE = "dist/web.sources";
const SOURCE_FOLDERS = ["src", "assets", "public", "app-config"];
const SOURCE_FILES = [
  "pnpm-lock.yaml",
  "app.config.js",
  "babel.config.js",
  "metro.config.js",
  "tailwind.config.js",
  "scripts/build-web.ts",
];
const WORKERS = ["src/platform/engine/worker/engine.worker.ts", "src/platform/files/writer.worker.ts"];
const LIBRARY_FILES = {
  "maplibre-gl-worker.mjs": "node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs",
  "sqlite3.wasm": "node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
};

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => path.replaceAll(sep, "/"))
    .sort();
}

function digestSources(): string {
  const hash = createHash("sha256");
  const sources = SOURCE_FOLDERS.filter(existsSync).flatMap((folder) =>
    filesUnder(folder).map((path) => `${folder}/${path}`),
  );
  for (const file of [...SOURCE_FILES, ...sources]) {
    if (!/\.test\.tsx?$|\/testing\//.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Metro builds the page. The workers need no React Native, and esbuild leaves their hot loops as written. */
async function buildInto(folder: string, id: string): Promise<void> {
  const exported = await runNode([tool("expo"), "export", "--platform", "web", "--output-dir", folder], {
    env: EXPO_ENV,
  });
  if (!exported.isSuccess) throw new Error(exported.output);
  rmSync(join(folder, "metadata.json"));
  // The service worker knows a page of its own build by this.
  appendFileSync(join(folder, "index.html"), `<!-- ${id} -->\n`);
  for (const [name, source] of Object.entries(LIBRARY_FILES)) cpSync(source, join(folder, name));

  const options = {
    bundle: true,
    minify: true,
    outdir: folder,
    entryNames: "[name]",
    logLevel: "silent",
  } as const;
  await build({ ...options, entryPoints: WORKERS, format: "esm" });
  const paths = filesUnder(folder).map((path) => `/${path}`);
  await build({
    ...options,
    entryPoints: ["src/platform/app-host/offline.worker.ts"],
    define: { BUILD: JSON.stringify({ id, paths }) },
  });
}

async function buildWeb(): Promise<void> {
  const digest = digestSources();
  if (existsSync(WEB_DIR) && existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, "utf8") === digest) return;
  console.log("Building the web app, which takes a few minutes the first time…");
  const draft = `${WEB_DIR}-${process.pid}`;
  try {
    await buildInto(draft, digest);
    rmSync(WEB_DIR, { recursive: true, force: true });
    renameSync(draft, WEB_DIR);
    writeFileSync(STAMP_FILE, digest);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

buildWeb().catch((error: Error) => {
  console.error(`The web build failed: ${error.message}`);
  process.exitCode = 1;
});
