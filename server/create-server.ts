import { mkdir } from "node:fs/promises";
import fastifyCors from "@fastify/cors";
import Fastify from "fastify";
import { sendError } from "./http/api-error";
import { addWebApp } from "./http/web-app";
import { addMapRoutes } from "./maps/map-routes";
import { openMapShelf } from "./maps/map-shelf";

export interface ServerOptions {
  mapFile: string;
  dataDir: string;
  port?: number;
  host?: string;
  /** The app's web build. */
  webDir?: string;
  /** A static host's folder that holds the package files. */
  packageHostUrl?: string;
  /** Adds a few made-up incidents, labelled as samples. */
  sampleTraffic?: boolean;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<RunningServer> {
  await mkdir(options.dataDir, { recursive: true, mode: 0o700 });
  const shelf = await openMapShelf([options.mapFile], options.dataDir);
  const app = Fastify({ forceCloseConnections: true });
  app.addHook("onClose", () => shelf.close());
  app.setErrorHandler(sendError);
  await app.register(fastifyCors, { methods: ["GET", "POST", "DELETE"], exposedHeaders: ["content-range"] });
  await addWebApp(app, options.webDir);
  addMapRoutes(app, shelf, options.packageHostUrl);
  const url = await app.listen({ port: options.port ?? 0, host: options.host ?? "127.0.0.1" });
  return { url, close: () => app.close() };
}
