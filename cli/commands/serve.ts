import { fileURLToPath } from "node:url";
import type { Command } from "commander";

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .requiredOption("--map <file>", "the map package")
    .option("--port <n>", "0 takes any free port", Number, 8080)
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .option("--data <dir>", "the folder for the server's data", ".turnbyturn/server")
    .option("--web <dir>", "the app's web build", fileURLToPath(new URL("../../dist/web", import.meta.url)))
    .option("--sample-traffic", "add a few made-up incidents, labelled as samples")
    .option("--allow-stand-in-receipts", "take the stand-in store's free receipts beyond loopback too")
    .action(async ({ map, port, host, data, web, sampleTraffic }) => {
      const { createServer } = await import("../../server/create-server");
      const server = await createServer({
        mapFile: map,
        port,
        host,
        dataDir: data,
        webDir: web,
        sampleTraffic,
      });
      console.log(`Listening on ${server.url}`);
    });
}
