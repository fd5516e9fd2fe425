import type { Page } from "@playwright/test";
import { openEngineFile } from "../cli/support/open-engine";
import { type LatLon, movePoint } from "../src/lib/geo/coordinates";
import { pointAlong, projectOnLine } from "../src/lib/geo/measured-line";
import { planDrive, sendFixes, stepClockWithFixes } from "./guidance/planned-drive";
import { CURITIBA_START, type Driver, expect, type Position, test } from "./support";

const ADDRESS = "Avenida Vicente Machado 160";
const LANE_TRIP = { from: { lat: -25.437078, lon: -49.269535 }, to: { lat: -25.437919, lon: -49.268535 } };
const ACROSS_TOWN = { lat: -25.424, lon: -49.261 };

// The map is drawn in software here, and a small one leaves the time for the drive.
test.use({
  viewport: { width: 360, height: 640 },
  deviceScaleFactor: 1,
  contextOptions: { reducedMotion: "reduce" },
});

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function preview(driver: Driver, position: Position | null, { lat, lon }: LatLon, settings = {}) {
  await driver.install({ position, settings, path: `/destination?lat=${lat}&lon=${lon}&name=Mercado` });
  await button(driver.page, "Drive").click();
  await expect(driver.page.getByTestId("route-time").first()).toBeVisible();
}

async function start(page: Page) {
  await button(page, "Start").click();
  await expect(page.getByTestId("maneuver-card")).toBeVisible();
}

const rerouteCount = (page: Page) => page.getByTestId("reroute-count");

const drawnRoute = (page: Page) =>
  page
    .getByTestId("guidance-map")
    .evaluate(async (element) => JSON.stringify(await element.map?.getSource("route")?.getData()));

test("offline, from a searched address through a missed turn to arrival", async ({
  driver,
  page,
  backend,
}) => {
  test.slow();
  const [address] = (await openEngineFile(backend.mapFile)).search({ text: ADDRESS, near: CURITIBA_START });
  const { fixes, rerouteIndex } = await planDrive(backend.mapFile, CURITIBA_START, address, {
    missesTurn: true,
  });
  await driver.context.grantPermissions(["geolocation"]);
  await driver.sendFix(CURITIBA_START);
  await driver.open();
  await button(page, "Download").click();
  await page.getByTestId("search-bar").waitFor();
  await driver.goOffline();

  await page.getByTestId("search-bar").click();
  await page.getByRole("textbox", { name: "Search" }).fill(ADDRESS);
  await page.getByTestId("search-result").filter({ hasText: "Vicente Machado" }).first().click();
  await button(page, "Drive").click();
  await expect(page.getByTestId("route-distance").first()).toContainText(/\d+ k?m/);
  await stepClockWithFixes(page);
  await start(page);

  await sendFixes(driver, fixes.slice(1, rerouteIndex + 1));
  await expect(page.getByText("Rerouting…")).toBeVisible();
  await sendFixes(driver, fixes.slice(rerouteIndex + 1));
  await expect(page.getByTestId("arrival-card")).toBeVisible();

  expect(driver.spoken[0]).toMatch(/^Head /);
  await expect(rerouteCount(page)).toHaveText("1");
  expect(driver.spoken).toContainEqual(
    expect.stringMatching(/turn (left|right) onto (Rua|Avenida|Alameda) /i),
  );
  expect(driver.spoken.at(-1)).toMatch(/arrived/);
});

test("check 3: 100 m off the route shows Rerouting…, and one new route within 3 s", async ({
  driver,
  page,
  backend,
}) => {
  // A longer trip changes with the hour, and may then come back past its start.
  const { route, fixes } = await planDrive(backend.mapFile, LANE_TRIP.from, LANE_TRIP.to);
  await preview(driver, fixes[0], LANE_TRIP.to);
  await start(page);
  await expect.poll(() => drawnRoute(page)).toContain("LineString");
  const firstLine = await drawnRoute(page);

  // Timed inside the page, so that the test's own round trips don't count.
  const times = await page.getByTestId("guidance-map").evaluateHandle(({ map }) => {
    const seen: { bannerMs?: number; newRouteMs?: number } = {};
    new MutationObserver(() => {
      if (document.body.textContent.includes("Rerouting…")) seen.bannerMs ??= performance.now();
    }).observe(document.body, { childList: true, subtree: true });
    const source = map.getSource("route");
    const setData = source.setData.bind(source);
    source.setData = (data) => ((seen.newRouteMs ??= performance.now()), setData(data));
    return seen;
  });
  const offRouteM = (towardsDeg: number) =>
    projectOnLine(route.line, movePoint(fixes[0], towardsDeg, 100)).offsetM;
  const [awayDeg] = [90, 180, 270]
    .map((turnDeg) => (fixes[0].headingDeg! + turnDeg) % 360)
    .sort((a, b) => offRouteM(b) - offRouteM(a));
  expect(offRouteM(awayDeg)).toBeCloseTo(100, 0);
  for (let second = 0; (await rerouteCount(page).textContent()) === "0"; second++) {
    expect(second).toBeLessThan(15);
    await driver.sendFix({
      ...movePoint(fixes[0], awayDeg, 100 + 3 * second),
      headingDeg: awayDeg,
      speedMps: 3,
    });
    await page.waitForTimeout(1000);
  }
  await expect.poll(() => drawnRoute(page)).not.toBe(firstLine);
  await expect(page.getByText("Rerouting…")).toBeHidden();
  const { bannerMs, newRouteMs } = await times.jsonValue();
  expect(bannerMs, "the banner appeared").toBeDefined();
  expect(Math.abs(newRouteMs! - bannerMs!)).toBeLessThan(3000);
  await expect(rerouteCount(page)).toHaveText("1");
});

for (const streetNamesOn of [true, false]) {
  test(`check 4: with street names ${streetNamesOn ? "on, a turn's prompt has" : "off, it omits"} the name`, async ({
    driver,
    page,
    backend,
  }) => {
    const { route, fixes } = await planDrive(backend.mapFile, CURITIBA_START, ACROSS_TOWN);
    const turn = route.maneuvers.find(
      ({ type, streetName, atDistanceM }) => type.startsWith("turn") && streetName && atDistanceM > 130,
    )!;
    const approach = fixes.filter(
      ({ alongM }) => alongM! > turn.atDistanceM - 110 && alongM! < turn.atDistanceM - 10,
    );
    await preview(driver, approach[0], ACROSS_TOWN, { streetNamesOn });
    await stepClockWithFixes(page);
    await start(page);
    await sendFixes(driver, approach.slice(1));

    const lastWord = turn.streetName!.split(" ").at(-1)!;
    expect(driver.spoken.at(-1)).toMatch(/turn (left|right)/i);
    expect(driver.spoken.at(-1)!.includes(lastWord)).toBe(streetNamesOn);
    await expect(page.getByTestId("maneuver-street")).toContainText(lastWord);
  });
}

test("check 5: at a junction with lane data, the diagram shows one recommended lane", async ({
  driver,
  page,
  backend,
}) => {
  const { route } = await planDrive(backend.mapFile, LANE_TRIP.from, LANE_TRIP.to);
  const junction = route.maneuvers.find(
    ({ lanes }) => lanes?.filter((lane) => lane.recommended).length === 1,
  )!;
  await preview(driver, pointAlong(route.line, junction.atDistanceM - 60), LANE_TRIP.to);
  await start(page);
  await expect(page.getByTestId("lanes")).toBeVisible();
  await expect(page.getByTestId("lane-recommended")).toHaveCount(1);
});

test("with no position, a simulated drive misses a turn, reroutes and arrives", async ({ driver, page }) => {
  test.slow();
  await preview(driver, null, { lat: -25.4345, lon: -49.2755 });
  await expect(page.getByTestId("start-point")).toBeVisible();
  await expect(button(page, "Start")).toBeDisabled();
  await button(page, "Simulate drive").click();
  await page.getByTestId("miss-turn").click();
  for (let tap = 0; tap < 3; tap++) await page.getByTestId("simulation-speed").click();
  await expect(page.getByTestId("arrival-card")).toBeVisible({ timeout: 300_000 });
  await expect(rerouteCount(page)).toHaveText("1");
});

test("a trip that the app was closed in is offered again, and an ended one is not", async ({
  driver,
  page,
}) => {
  await preview(driver, CURITIBA_START, ACROSS_TOWN);
  await start(page);
  await driver.open();
  await expect(page.getByText("You were driving to Mercado")).toBeVisible();
  await button(page, "Resume").click();
  await expect(page.getByTestId("maneuver-card")).toBeVisible();

  await page.getByTestId("end").click();
  await expect(page.getByTestId("search-bar")).toBeVisible();
  await driver.open();
  await expect(page.getByTestId("search-bar")).toBeVisible();
  await expect(page.getByText("Resume your trip?")).toBeHidden();
});

test("a device with no voice for the app's language is told so when guidance starts", async ({
  driver,
  page,
}) => {
  await page.addInitScript(`speechSynthesis.getVoices = () => [{ lang: "de-DE", localService: true }]`);
  await preview(driver, CURITIBA_START, ACROSS_TOWN);
  await button(page, "Start").click();
  await expect(page.getByText("No English voice on this device")).toBeVisible();
  await button(page, "Got it").click();
  await expect(page.getByText("No English voice on this device")).toBeHidden();
});
