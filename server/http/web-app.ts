import { existsSync } from "node:fs";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { ApiError } from "./api-error";

const ENTRY_PAGE = "index.html";

/** Serves the app's web build. A browser that opens any of the app's own routes gets its one page. */
export async function addWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  const root = webDir && existsSync(path.join(webDir, ENTRY_PAGE)) ? path.resolve(webDir) : undefined;
  // Expo exports the assets of packages under a path with ".pnpm" in it.
  if (root) await app.register(fastifyStatic, { root, dotfiles: "allow" });

  app.addHook("onRequest", (request, reply, done) => {
    // Before routing's result counts, because /reports is both a screen and an endpoint.
    const opensScreen =
      request.method === "GET" &&
      request.headers.accept?.includes("text/html") &&
      /^\/[\w-]*(\?|$)/.test(request.url);
    if (root && opensScreen) reply.header("vary", "accept").sendFile(ENTRY_PAGE);
    else done();
  });
  app.setNotFoundHandler(() => {
    throw new ApiError(404, "notFound", "there is nothing at this address");
  });
}
