import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { compileAsciiMap, temporaryFolder } from "../../mapmaker/testing";
import { createServer } from "../create-server";
import { runOperation } from "../operator/run-operation";

const street = { highway: "residential" };

/** `extraWays` makes another version of the town, whose segments are numbered otherwise. */
export function compileTown(extraWays = {}) {
  return compileAsciiMap({
    gridM: 100,
    map: `
      a   b k c   g
           p
      d   e   f   h`,
    ways: {
      ...extraWays,
      abkc: { highway: "primary", name: "Avenida Brasil" },
      def: street,
      ad: street,
      be: street,
      cf: street,
    },
    nodes: { k: { highway: "speed_camera", maxspeed: "60" }, p: { amenity: "cafe", name: "Café do Mapa" } },
    only: ["cameras", "search", "roads"],
  });
}

export function fileWith(contents, name = "input.csv") {
  const file = join(temporaryFolder(), name);
  writeFileSync(
    file,
    typeof contents === "string" || Buffer.isBuffer(contents) ? contents : JSON.stringify(contents),
  );
  return file;
}

export async function startTestServer(options) {
  const log = [];
  const location = { dataDir: options.dataDir ?? temporaryFolder(), databaseUrl: options.databaseUrl };
  const server = await createServer({
    ...options,
    ...location,
    logsRequests: true,
    logStream: { write: (line) => log.push(line) },
  });
  await server.ready;
  async function operate(name, ...args) {
    const result = await runOperation(location, name, ...args);
    // An instance on PostgreSQL looks for the operator's edits once a second.
    if (location.databaseUrl) await sleep(1_100);
    return result;
  }
  return { ...server, ...location, log, operate };
}
