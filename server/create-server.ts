import { mkdir } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import fastifyCors from "@fastify/cors";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { addApiRoutes } from "./api-routes";
import { type DatabaseLocation, openDatabase } from "./database/database";
import { tryLockFolder } from "./database/folder-lock";
import { sendError } from "./http/api-error";
import { isPrivateRequest } from "./http/private-request";
import { takeTurns } from "./http/take-turns";
import { addWebApp } from "./http/web-app";
import { addMapRoutes, packageUrlOf } from "./maps/map-routes";
import { openMapShelf } from "./maps/map-shelf";
import { forgetOperatorDoor } from "./operator/ask-server";
import { openOperatorDoor } from "./operator/operator-door";

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Long enough for a short operator command, or a server that is stopping, to let go of the folder. */
const LOCK_WAIT_MS = 3_000;

export interface ServerOptions extends DatabaseLocation {
  mapFile: string;
  /** Earlier packages that drivers may still have, besides those that this data folder has served. */
  olderMapFiles?: string[];
  port?: number;
  host?: string;
  /** The app's web build. */
  webDir?: string;
  /** A static host's folder that holds the package files. */
  packageHostUrl?: string;
  /** Adds a few made-up incidents, labelled as samples. */
  sampleTraffic?: boolean;
  allowStandInReceipts?: boolean;
  /** The addresses or ranges of reverse proxies, whose X-Forwarded headers are then believed. */
  trustedProxies?: string;
  /** Gets a JSON line for each fault, and for each request with `logsRequests`. Standard error by default. */
  logStream?: { write(line: string): void };
  logsRequests?: boolean;
}

export interface RunningServer {
  url: string;
  packageUrl: string;
  /** Maps are served before this; the other endpoints wait for it. It fails if the database cannot be opened. */
  ready: Promise<void>;
  close(): Promise<void>;
}

async function createApp(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
    forceCloseConnections: true,
    logger: { level: options.logsRequests ? "info" : "warn", stream: options.logStream ?? process.stderr },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  if (options.logsRequests) {
    // The route's pattern alone: a query tells where a driver is and what they look for.
    app.addHook("onResponse", ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
      done();
    });
  }
  app.addHook("onRequest", takeTurns());
  // Private unless a route says otherwise, as the map's routes and the web build's do.
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  // Tokens travel in a header and never in a cookie, so any origin may call.
  await app.register(fastifyCors, { exposedHeaders: ["content-range"] });
  await addWebApp(app, options.webDir);
  return app;
}

export async function createServer(options: ServerOptions): Promise<RunningServer> {
  const { dataDir, databaseUrl } = options;
  const closers: (() => unknown)[] = [];
  let settled: Promise<unknown> = Promise.resolve();
  async function close(): Promise<void> {
    await settled;
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    if (!databaseUrl) {
      const lock = tryLockFolder(dataDir, LOCK_WAIT_MS);
      if (!lock)
        throw new Error(`another server or command is using ${dataDir}: stop it, or give another --data`);
      closers.push(lock.release);
      forgetOperatorDoor(dataDir);
    }
    const shelf = await openMapShelf([options.mapFile, ...(options.olderMapFiles ?? [])], dataDir);
    closers.push(shelf.close);

    const app = await createApp(options);
    const opening = openDatabase(options);
    closers.push(
      () =>
        opening.then(
          (open) => open.close(),
          () => {},
        ),
      () => app.close(),
    );
    const services = Promise.all([import("./services"), opening]).then(([{ createServices }, { database }]) =>
      createServices(database, shelf, options.sampleTraffic ?? false, app.log),
    );
    settled = services.catch(() => {});
    if (databaseUrl) await services;
    else closers.push(await openOperatorDoor(dataDir, async (call) => (await services).operate(call)));

    addMapRoutes(app, shelf, options.packageHostUrl);
    addApiRoutes(app, services, ({ headers }) => {
      const { address } = app.server.address() as AddressInfo;
      return options.allowStandInReceipts || isPrivateRequest(address, headers, options.trustedProxies);
    });
    const url = await app.listen({ port: options.port ?? 0, host: options.host ?? "127.0.0.1" });
    const packageUrl = packageUrlOf(shelf.current, url, options.packageHostUrl);
    return { url, packageUrl, ready: services.then(() => {}), close };
  } catch (error) {
    await close();
    throw error;
  }
}
