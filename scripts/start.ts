import { createHash } from "node:crypto";
import { existsSync, mkdirSync, statSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { PACKAGE_FORMAT_VERSION } from "@/lib/map-package/package-info";
import { writeSampleTown } from "../mapmaker/sample-town/sample-town";
import { runNode, tool } from "./run";

const COMMAND = "bin/turnbyturn.mjs";
const MAPS_DIR = ".turnbyturn/maps";
const DEMO_EXTRACT = "../shared/osm/curitiba-centro.osm.pbf";
const SAMPLE_TOWN = join(MAPS_DIR, "sample-town.osm.pbf");

const isUrl = (source: string): boolean => /^https?:\/\//i.test(source);

/** The step has printed its own reason. */
async function runOrExit(args: string[]): Promise<void> {
  if (!(await runNode(args, { stdio: "inherit" })).isSuccess) process.exit(1);
}

function defaultSource(): string {
  if (existsSync(DEMO_EXTRACT)) return DEMO_EXTRACT;
  if (!existsSync(SAMPLE_TOWN)) writeSampleTown(SAMPLE_TOWN);
  return SAMPLE_TOWN;
}

/** The same source gives the same package, so a second start compiles nothing. */
async function packageFor(source: string): Promise<string> {
  if (source.endsWith(".mbtiles")) return source;
  const stats = isUrl(source) ? undefined : statSync(source, { throwIfNoEntry: false });
  const identity = [source, stats?.size, stats?.mtimeMs, PACKAGE_FORMAT_VERSION].join();
  const name = basename(source)
    .replace(/[.?].*/, "")
    .replace(/[^\w-]/g, "_");
  const file = join(
    MAPS_DIR,
    `${name}-${createHash("sha256").update(identity).digest("hex").slice(0, 8)}.mbtiles`,
  );
  if (!existsSync(file)) await runOrExit([COMMAND, "build", source, "--out", file]);
  return file;
}

/** start [OSM file, URL or package] [flags of `turnbyturn serve`] */
async function start(args: string[]): Promise<void> {
  const given = args[0]?.startsWith("-") ? undefined : args.shift();
  mkdirSync(MAPS_DIR, { recursive: true });
  // pnpm runs scripts from the project's root, wherever the command was typed.
  const source = given && !isUrl(given) ? resolve(process.env.INIT_CWD ?? ".", given) : given;
  const mapFile = await packageFor(source ?? defaultSource());
  await runOrExit([tool("tsx"), "scripts/build-web.ts"]);
  await runOrExit([
    COMMAND,
    "serve",
    "--map",
    mapFile,
    "--sample-traffic",
    "--allow-stand-in-receipts",
    ...args,
  ]);
}

void start(process.argv.slice(2).filter((arg) => arg !== "--"));
