import { isIP } from "node:net";
import path from "node:path";
import { type Command, InvalidArgumentError } from "commander";
import { databaseLocation, dataOption, type DataOptions } from "../support/data-option";
import { numberParser } from "../support/option-parsers";
import { printLine } from "../support/output";
import { PACKAGE_ROOT } from "../support/package-root";

interface ServeOptions extends DataOptions {
  map: string;
  olderMap?: string[];
  port: number;
  host: string;
  web: string;
  packageHost?: string;
  trustProxy?: string;
  sampleTraffic?: boolean;
  allowStandInReceipts?: boolean;
  logRequests?: boolean;
}

function parseWebAddress(text: string): string {
  if (URL.canParse(text) && /^https?:\/\//.test(text)) return text;
  throw new InvalidArgumentError("Expected an address such as https://cdn.example.com/maps.");
}

function isAddressRange(text: string): boolean {
  const [address, prefix = "1"] = text.trim().split("/");
  if (!isIP(address)) return /^\s*(loopback|linklocal|uniquelocal)\s*$/.test(text);
  return isIP(prefix) === 4 || (Number(prefix) >= 1 && Number(prefix) <= (isIP(address) === 4 ? 32 : 128));
}

function parseProxies(text: string): string {
  if (text.split(",").every(isAddressRange)) return text;
  throw new InvalidArgumentError("Expected IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8.");
}

async function serve(options: ServeOptions): Promise<void> {
  const { createServer } = await import("../../server/create-server");
  const { port, host, sampleTraffic, allowStandInReceipts } = options;
  const server = await createServer({
    ...databaseLocation(options),
    port,
    host,
    sampleTraffic,
    allowStandInReceipts,
    mapFile: options.map,
    olderMapFiles: options.olderMap,
    webDir: options.web,
    packageHostUrl: options.packageHost,
    trustedProxies: options.trustProxy,
    logsRequests: options.logRequests,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "EADDRINUSE" ? new Error(`port ${port} is in use: give another with --port`) : error;
  });

  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
  await printLine(`Listening on ${server.url}`);
  if (options.packageHost) await printLine(`Copy ${options.map} to ${server.packageUrl}`);
  await server.ready.catch(async (error: Error) => {
    await server.close();
    throw new Error(`cannot open the database in ${options.data}: ${error.message}`, { cause: error });
  });
}

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .description("run the backend and serve the app's web build")
    .requiredOption("--map <file>", "the map package")
    .option("--port <n>", "0 takes any free port", numberParser(0, 65535, { isWhole: true }), 8080)
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .addOption(dataOption())
    .option("--web <dir>", "the app's web build", path.join(PACKAGE_ROOT, "dist/web"))
    .option("--older-map <files...>", "earlier packages that drivers may still have")
    .option("--package-host <url>", "the folder of a static host that serves the package", parseWebAddress)
    .option(
      "--trust-proxy <addresses>",
      "reverse proxies whose X-Forwarded headers count, such as 127.0.0.1",
      parseProxies,
    )
    .option("--sample-traffic", "add a few made-up incidents, labelled as samples")
    .option("--allow-stand-in-receipts", "take the stand-in store's free receipts beyond loopback too")
    .option("--log-requests", "log each request's route, status and time")
    .action(serve);
}
