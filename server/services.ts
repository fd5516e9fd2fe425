import { lte } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { Receipt } from "@/types/api";
import { readCameraFile } from "../mapmaker/cameras/camera-file";
import { createAccounts } from "./accounts/accounts";
import { createCameraFinder } from "./cameras/camera-finder";
import { createChangeFeed } from "./changes/change-feed";
import { watchDataSets } from "./database/data-sets";
import type { Database } from "./database/database";
import { sessions } from "./database/schema";
import { openMapEngines } from "./maps/map-engines";
import type { MapShelf } from "./maps/map-shelf";
import { callOperation, type OperationCall } from "./operator/operations";
import { createPlaceSearch } from "./places/place-search";
import { createReportInbox } from "./reports/report-inbox";
import { bindReceipt } from "./subscriptions/bind-receipt";
import { createIncidentFinder } from "./traffic/incident-finder";

export async function createServices(
  database: Database,
  shelf: MapShelf,
  withSamples: boolean,
  log: FastifyBaseLogger,
) {
  await database.delete(sessions).where(lte(sessions.expiresAt, new Date()));
  const mappedCameras = await readCameraFile(shelf.current.file).catch((error: Error) => {
    log.warn(`serving only imported speed cameras: ${error.message}`);
    return [];
  });
  const engines = openMapEngines(shelf);
  const { keepCurrent, refresh } = watchDataSets(database);
  const services = {
    accounts: createAccounts(database),
    reports: createReportInbox(database),
    changesSince: createChangeFeed(database, keepCurrent),
    searchPlaces: createPlaceSearch(database, keepCurrent, engines.current),
    bindReceipt: (userId: string, receipt: Receipt) => bindReceipt(database, userId, receipt),
    findIncidents: createIncidentFinder(database, keepCurrent, engines, withSamples),
    findCameras: createCameraFinder(database, keepCurrent, mappedCameras),
    operate: (call: OperationCall) => callOperation(database, call).finally(refresh),
  };
  refresh();
  return services;
}

export type Services = Awaited<ReturnType<typeof createServices>>;
