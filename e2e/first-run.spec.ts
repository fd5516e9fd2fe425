import type { Page } from "@playwright/test";
import { button, CURITIBA_START, expect, test } from "./support";

const ADDRESS = "Rua XV de Novembro 1299";
const PACKAGE_URL = /\/maps\/BR\/(?!manifest|changes)/;

/** Keeps the package's bytes back until the returned function is called. */
async function holdPackage(page: Page) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(PACKAGE_URL, (route) => released.then(() => route.continue()).catch(() => {}));
  return () => release();
}

async function previewAddress(page: Page) {
  await page.getByTestId("search-bar").click();
  await page.getByRole("textbox", { name: "Search" }).fill(ADDRESS);
  await page.getByTestId("search-result").filter({ hasText: "XV de Novembro" }).first().click();
  await button(page, "Drive").click();
}

test("check 1: the download reaches 100% and the Map screen shows the position", async ({
  driver,
  page,
  context,
}) => {
  await driver.open();
  for (const fact of [/^Version\d{4}\./, /^Size[\d.]+ MB$/, /^Free space[\d.]+ [MG]B$/, /^CoversCuritiba/]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  const fullBar = page.waitForFunction(() =>
    document.querySelector("[role=progressbar][aria-valuenow='100']"),
  );
  await button(page, "Download").click();
  await fullBar;

  await expect(page.getByText(/uses a lot of battery/)).toBeVisible();
  await context.grantPermissions(["geolocation"]);
  await driver.sendFix(CURITIBA_START);
  await expect(page.getByRole("tab", { name: "Map" })).toHaveAttribute("aria-selected", "true");
  await expect(page.getByTestId("position")).toBeInViewport();
});

test("check 2: offline from a cold start, an address gives a route with distance and arrival", async ({
  driver,
  page,
}) => {
  await driver.install();
  await driver.goOffline();
  await page.reload();
  await previewAddress(page);
  await expect(page.getByTestId("route-distance")).toContainText(/\d\.\d km/);
  await expect(page.getByTestId("route-arrival")).toContainText(/\d:\d\d/);
  await expect(button(page, "Start")).toBeEnabled();
});

test("check 12: with location denied, a banner leads to Settings and Start is disabled", async ({
  driver,
  page,
}) => {
  await driver.install({ isLocationDenied: true });
  const banner = page.getByRole("alert").filter({ hasText: "Location is off" });
  await expect(banner.getByRole("button", { name: "Settings" })).toBeVisible();
  await previewAddress(page);
  await expect(page.getByTestId("route-distance")).toBeVisible();
  await expect(button(page, "Start")).toBeDisabled();
});

test.describe("the download", () => {
  test.use({ serviceWorkers: "block" });

  test("pauses, stays paused after a restart, and resumes by itself after a kill", async ({
    driver,
    page,
  }) => {
    const release = await holdPackage(page);
    await driver.open();
    await Promise.all([page.waitForRequest(PACKAGE_URL), button(page, "Download").click()]);
    await button(page, "Pause").click();
    await expect(page.getByText("Paused")).toBeVisible();
    await page.reload();
    await expect(page.getByText("Paused")).toBeVisible();

    await Promise.all([page.waitForRequest(PACKAGE_URL), button(page, "Resume").click()]);
    await page.reload();
    await expect(button(page, "Pause")).toBeVisible();
    release();
    await expect(button(page, "Allow location")).toBeVisible();
  });

  test("is disabled with too little space, and names the amount needed", async ({ driver, page }) => {
    await page.addInitScript("navigator.storage.estimate = async () => ({ quota: 3e6, usage: 1e6 })");
    await driver.open();
    await expect(page.getByRole("alert")).toContainText(/Not enough space: \d+ MB needed/);
    await expect(button(page, "Download")).toBeDisabled();
  });

  test("can wait when the server is out of reach, and the app says what it lacks", async ({
    driver,
    page,
  }) => {
    await page.route("**/manifest", (route) => route.abort());
    await driver.open();
    await expect(page.getByRole("alert")).toContainText("cannot be reached");
    await button(page, "Not now").click();
    await expect(button(page, "Allow location")).toBeVisible();
    await button(page, "Not now").click();
    await expect(page.getByText("Download the Brazil map to start")).toBeVisible();

    await page.unroute("**/manifest");
    await button(page, "Download").click();
    await expect(page.getByText("Free space")).toBeVisible();
    await button(page, "Download").click();
    await expect(page.getByText("The map is installed")).toBeVisible();
    await button(page, "Continue").click();
    await expect(page.locator("canvas")).toBeVisible();
  });
});

test("with a connection that never answers, a cold start waits only for the page", async ({
  driver,
  page,
  context,
}) => {
  await driver.install({ path: "/saved" });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const asked: string[] = [];
  await context.route("**", (route) => {
    if (!route.request().serviceWorker()) return route.continue();
    asked.push(new URL(route.request().url()).pathname);
  });
  await page.reload();
  await button(page, "Find a place").click();
  await expect(page.getByRole("textbox", { name: "Search" })).toBeEditable();
  expect(asked.filter((path) => path !== "/offline.worker.js")).toEqual(["/saved"]);
});

test("a page that loaded without the service worker still gets its files offline", async ({
  driver,
  page,
  context,
}) => {
  await driver.install({ path: "/saved" });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const devTools = await context.newCDPSession(page);
  await Promise.all([page.waitForEvent("load"), devTools.send("Page.reload", { ignoreCache: true })]);
  await driver.goOffline();
  expect(await page.evaluate(async () => (await fetch("/maplibre-gl-worker.mjs")).ok)).toBe(true);
});

test("a second tab says why it waits, and starts when the first closes", async ({
  driver,
  page,
  context,
}) => {
  await driver.install({ path: "/settings" });
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("open in another tab")).toBeVisible();
  await page.close();
  await expect(second.getByText(/^Curitiba/)).toBeVisible();
});
