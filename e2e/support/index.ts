import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { test as base, expect, type BrowserContextOptions, type Locator, type Page } from "@playwright/test";
import { extractPackage, startBackend, type Backend } from "./backend";
import { Driver } from "./driver";

export { extractPackage, startBackend, type Backend } from "./backend";
export { CURITIBA_START, Driver, type Position } from "./driver";
export { expect };

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole("button", { name, exact: true });

interface WorkerFixtures {
  /** The name of an extract in ../shared/osm, or the path of a package. Set it with `test.use`. */
  map: string;
  /** Undefined when the map needs ../shared and it is not there. */
  workerBackend: Backend | undefined;
}

interface TestFixtures {
  /** Shared by the tests of one worker. */
  backend: Backend;
  /** On the test's `page`, with nothing installed or opened yet. */
  driver: Driver;
  /** Another driver, on the same backend unless one is given. */
  newDriver: (options?: BrowserContextOptions, backend?: Backend) => Promise<Driver>;
}

function expectCleanRun(driver: Driver): void {
  expect(driver.foreignRequests, "requests to other hosts").toEqual([]);
  expect(driver.pageErrors, "uncaught errors in the page").toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  map: ["curitiba-centro", { scope: "worker", option: true }],

  workerBackend: [
    async ({ map }, provide) => {
      const isPackage = map.endsWith(".mbtiles");
      if (!isPackage && !process.env.CI && !existsSync(resolve("../shared/osm"))) return provide(undefined);
      const backend = await startBackend(isPackage ? map : await extractPackage(map));
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker", timeout: 600_000 },
  ],

  // A skip in a worker's fixture would mark one test, and let the later ones pass without running.
  backend: async ({ workerBackend }, provide) => {
    base.skip(!workerBackend, "needs ../shared");
    await provide(workerBackend!);
  },

  driver: async ({ backend, page }, provide) => {
    const driver = await Driver.create(page, backend.url);
    await provide(driver);
    expectCleanRun(driver);
  },

  newDriver: async ({ backend, browser }, provide) => {
    const drivers: Driver[] = [];
    await provide(async (options, { url } = backend) => {
      const context = await browser.newContext(options);
      drivers.push(await Driver.create(await context.newPage(), url));
      return drivers.at(-1)!;
    });
    for (const driver of drivers) await driver.context.close();
    drivers.forEach(expectCleanRun);
  },
});
