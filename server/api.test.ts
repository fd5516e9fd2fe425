import { afterAll, beforeAll } from "vitest";
import { accountCases } from "./testing/account-cases";
import { reportCases } from "./testing/report-cases";
import { roadDataCases } from "./testing/road-data-cases";
import { compileTown, startTestServer } from "./testing/test-server";

// One server takes all the cases, because creating a database costs seconds.
// With TEST_DATABASE_URL naming an empty PostgreSQL database, they run on that.
const databaseUrl = process.env.TEST_DATABASE_URL;
const context = {};

beforeAll(async () => {
  context.olderTown = await compileTown({
    cg: { highway: "primary" },
    gh: { highway: "primary" },
    ae: { highway: "primary" },
  });
  context.town = await compileTown();
  context.server = await startTestServer({
    mapFile: context.town.file,
    olderMapFiles: [context.olderTown.file],
    databaseUrl,
  });
});
afterAll(() => context.server.close());

accountCases(context);
reportCases(context);
roadDataCases(context);
