import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import {
  camerasQuerySchema,
  changesQuerySchema,
  credentialsSchema,
  deleteAccountSchema,
  placesQuerySchema,
  type Product,
  PRODUCTS,
  reportSchema,
  STAND_IN_STORE,
  trafficQuerySchema,
  verifyRequestSchema,
} from "@/types/api";
import { ApiError, parseInput } from "./http/api-error";
import { createRateLimits } from "./http/rate-limits";
import type { Services } from "./services";
import { describeSubscription } from "./subscriptions/subscription-state";

const sendJson = (reply: FastifyReply, json: Buffer | string) =>
  reply.type("application/json; charset=utf-8").send(json);

/** Every endpoint that needs the database. A request that comes while it is still opening waits for it. */
export function addApiRoutes(
  app: FastifyInstance,
  opening: Promise<Services>,
  acceptsStandInReceipts: (request: FastifyRequest) => boolean,
): void {
  const limits = createRateLimits();

  async function signedIn(request: FastifyRequest, throttleStatus?: number) {
    const services = await opening;
    const caller = await services.accounts.identify(request.headers.authorization);
    await limits.spend("callsPerAccount", caller.userId, throttleStatus);
    return { services, caller };
  }

  async function subscribed(request: FastifyRequest, product: Product): Promise<Services> {
    const { services, caller } = await signedIn(request);
    if (describeSubscription(product, caller.paidUntil?.[product]).state === "active") return services;
    throw new ApiError(403, "subscriptionRequired", `this needs an active ${product} subscription`);
  }

  app.post("/auth/sign-up", async (request, reply) => {
    const credentials = parseInput(credentialsSchema, request.body);
    await limits.spend("passwordChecksPerAddress", request.ip);
    return reply.code(201).send(await (await opening).accounts.signUp(credentials));
  });

  app.post("/auth/sign-in", async (request) => {
    const credentials = parseInput(credentialsSchema, request.body);
    const { accounts } = await opening;
    return limits.guardPassword(credentials.email, request.ip, () => accounts.signIn(credentials));
  });

  app.post("/auth/sign-out", async (request, reply) => {
    const { services, caller } = await signedIn(request);
    await services.accounts.signOut(caller);
    return reply.code(204).send();
  });

  app.post("/auth/delete-account", async (request, reply) => {
    const { services, caller } = await signedIn(request);
    const { password } = parseInput(deleteAccountSchema, request.body);
    await limits.guardPassword(caller.userId, request.ip, () => services.accounts.delete(caller, password));
    return reply.code(204).send();
  });

  app.post("/reports", async (request) => {
    // The app drops a report on any 4xx but 401, so throttling must not be one.
    const { services, caller } = await signedIn(request, 503);
    const report = parseInput(reportSchema, request.body);
    await limits.spend("reportsPerAccount", caller.userId, 503);
    return services.reports.submit(caller.userId, report);
  });

  app.get("/reports", async (request, reply) => {
    const { services, caller } = await signedIn(request);
    return sendJson(reply, await services.reports.listOf(caller.userId));
  });

  app.get("/maps/BR/changes", async (request, reply) => {
    const { services } = await signedIn(request);
    const { since } = parseInput(changesQuerySchema, request.query);
    return sendJson(reply, await services.changesSince(since));
  });

  app.get("/places/search", async (request, reply) => {
    const { q, near } = parseInput(placesQuerySchema, request.query);
    await limits.spend("placeSearchesPerAddress", request.ip);
    return sendJson(reply, await (await opening).searchPlaces(q, near));
  });

  app.get("/subscriptions", async (request) => {
    const { caller } = await signedIn(request);
    return PRODUCTS.map((product) => describeSubscription(product, caller.paidUntil?.[product]));
  });

  app.post("/subscriptions/verify", async (request) => {
    const { services, caller } = await signedIn(request);
    const { receipt } = parseInput(verifyRequestSchema, request.body);
    if (receipt.store !== STAND_IN_STORE || !acceptsStandInReceipts(request)) {
      throw new ApiError(403, "receiptRefused", "this server does not take receipts from that store");
    }
    await limits.spend("receiptsPerAccount", caller.userId);
    return services.bindReceipt(caller.userId, receipt);
  });

  app.get("/traffic", async (request, reply) => {
    const services = await subscribed(request, "traffic");
    const { mapVersion, bbox } = parseInput(trafficQuerySchema, request.query);
    return sendJson(reply, await services.findIncidents(mapVersion, bbox));
  });

  app.get("/speed-cameras", async (request, reply) => {
    const services = await subscribed(request, "speedCameras");
    return sendJson(reply, await services.findCameras(parseInput(camerasQuerySchema, request.query).bbox));
  });
}
