import { writeFileSync } from "node:fs";
import { distanceM } from "../src/lib/geo/coordinates";
import { bearingAlongDeg, lineThrough, pointAlong } from "../src/lib/geo/measured-line";
import { oneMonthAfter } from "../src/lib/subscriptions/calendar-month";
import { newDriver as newAccount, PASSWORD, standInReceipt } from "../server/testing/api-client";
import { turnbyturn } from "../server/testing/serve-process";
import { bearerOf, button, fillSignIn, installSignedIn, operate } from "./signed-in/account-steps";
import { CURITIBA_START, expect, test } from "./support";

const DESTINATION = { lat: -25.424, lon: -49.261 };
const DAY_MS = 86_400_000;

async function previewTo(driver, { lat, lon }) {
  await driver.open(`/destination?lat=${lat}&lon=${lon}&name=Test`);
  await button(driver.page, "Drive").click();
  await expect(driver.page.getByTestId("route-summary")).toBeVisible();
}

async function routeOf({ mapFile }, from, to, ...flags) {
  const ends = ["--from", `${from.lat},${from.lon}`, "--to", `${to.lat},${to.lon}`];
  return JSON.parse(await turnbyturn(["route", "--map", mapFile, ...ends, ...flags, "--json"])).routes[0];
}

async function routeLine(backend, from, to) {
  return lineThrough((await routeOf(backend, from, to)).polyline.map(([lat, lon]) => ({ lat, lon })));
}

/** Cuts the network during guidance, and reports the road closed. */
async function reportClosureOffline(driver, position = CURITIBA_START) {
  const { page } = driver;
  await previewTo(driver, DESTINATION);
  await driver.goOffline();
  await page.getByTestId("start").click();
  await driver.sendFix({ ...position, speedMps: 5 });
  await expect(page.getByTestId("speed")).toContainText("18");
  await button(page, "Report map change").click();
  await page.getByRole("radio", { name: "Road closed" }).click();
  await page.getByRole("textbox", { name: "Note (optional)" }).fill("Obras na pista");
  await button(page, "Send report").click();
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();
  await page.getByTestId("end").click();
}

test("check 8: a report made offline is queued, and sent on reconnecting", async ({ driver, page }) => {
  const account = await installSignedIn(driver);
  await reportClosureOffline(driver);
  await driver.open("/reports");
  await expect(page.getByTestId("report")).toContainText(/Road closed.*Obras na pista.*Queued/);
  expect((await account.get("/reports")).body).toEqual([]);

  await driver.goOnline();
  await expect(page.getByTestId("report")).toContainText("Sent");
  expect((await account.get("/reports")).body).toMatchObject([
    { type: "roadClosed", note: "Obras na pista" },
  ]);
});

test("check 9: buying Speed cameras makes it active for a month, and warnings appear offline", async ({
  driver,
  page,
  backend,
}, testInfo) => {
  const { lat, lon } = pointAlong(await routeLine(backend, CURITIBA_START, DESTINATION), 400);
  writeFileSync(testInfo.outputPath("cameras.csv"), `lat,lon,limit_kmh\n${lat},${lon},40\n`);
  await operate(backend, "import", "cameras", testInfo.outputPath("cameras.csv"));
  await driver.install({ path: "/store" });
  const card = page.getByTestId("product-speedCameras");
  await expect(card).toContainText(/Speed cameras \(1 month\).*Not subscribed/);

  await button(card, "Sign in to buy").click();
  await button(page, "New here? Create an account").click();
  await fillSignIn(page, { email: `buyer-${Date.now()}@example.com`, password: PASSWORD }, "Create account");
  await button(card, "Buy").click();
  await expect(card).toContainText("Active");

  const [, { expiresAt }] = (await (await bearerOf(driver)).get("/subscriptions")).body;
  expect(Math.abs(Date.parse(expiresAt) - oneMonthAfter(Date.now()).getTime())).toBeLessThan(300_000);
  const endDay = new Date(expiresAt).toLocaleDateString("en", {
    dateStyle: "medium",
    timeZone: "America/Sao_Paulo",
  });
  await expect(card).toContainText(`Ends on ${endDay}`);
  await expect(page.getByTestId("product-traffic")).toContainText("Not subscribed");

  await previewTo(driver, DESTINATION);
  await page.waitForLoadState("networkidle");
  await driver.goOffline();
  await previewTo(driver, DESTINATION);
  await page.getByTestId("simulate").click();
  await expect(page.getByTestId("camera-warning")).toContainText("Speed camera");
  await page.getByTestId("simulation-speed").click();
  await expect.poll(() => driver.spoken.join()).toMatch(/speed camera/i);
});

test("check 10: expired traffic adds no delay, and the Store shows Expired", async ({
  driver,
  page,
  backend,
}, testInfo) => {
  const line = await routeLine(backend, CURITIBA_START, DESTINATION);
  const coordinates = [...line.lats].map((lat, i) => [line.lons[i], lat]);
  const properties = { delayS: 20_000, validUntil: new Date(Date.now() + 90 * DAY_MS).toISOString() };
  writeFileSync(
    testInfo.outputPath("jam.json"),
    JSON.stringify({ type: "Feature", geometry: { type: "LineString", coordinates }, properties }),
  );
  await operate(backend, "import", "incidents", testInfo.outputPath("jam.json"));

  await installSignedIn(driver, {}, "traffic");
  await previewTo(driver, DESTINATION);
  await expect(page.getByTestId("traffic-delay")).toContainText("Traffic +");

  await driver.goOffline();
  const laterMs = Date.now() + 32 * DAY_MS;
  await page.clock.setSystemTime(laterMs);
  await previewTo(driver, DESTINATION);
  await expect(page.getByTestId("traffic-delay")).toHaveCount(0);
  const clear = await routeOf(
    backend,
    CURITIBA_START,
    DESTINATION,
    "--depart",
    new Date(laterMs).toISOString(),
  );
  const shownMin = parseInt(await page.getByTestId("route-time").innerText());
  expect(Math.abs(shownMin - clear.durationS / 60)).toBeLessThanOrEqual(1);
  await driver.open("/store");
  await expect(page.getByTestId("product-traffic")).toContainText(/Traffic \(1 month\).*Expired/);
});

test("a refused token leads to sign-in after the trip, and the queued report then goes out", async ({
  driver,
  page,
}) => {
  const account = await installSignedIn(driver);
  await account.post("/subscriptions/verify", {
    receipt: standInReceipt("traffic", new Date(Date.now() - 40 * DAY_MS)),
  });
  await previewTo(driver, DESTINATION);
  await page.getByTestId("start").click();
  await (await bearerOf(driver)).post("/auth/sign-out");

  await button(page, "Report map change").click();
  await page.getByRole("radio", { name: "Wrong name" }).click();
  await button(page, "Send report").click();
  await expect(page.getByText("goes out when you sign in again")).toBeVisible();
  await page.getByTestId("end").click();

  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  await fillSignIn(page, account.credentials);
  await expect.poll(async () => (await account.get("/reports")).body).toMatchObject([{ type: "name" }]);
  await page.getByRole("tab", { name: "Store" }).click();
  await expect(page.getByTestId("product-traffic")).toContainText("Expired");

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page.getByRole("dialog"), "Delete account").click();
  await expect(page.getByRole("button", { name: /^Sign in/ })).toBeVisible();
  expect((await account.get("/reports")).status).toBe(401);
});

test("a closure reported offline and accepted is avoided by another driver", async ({
  driver,
  newDriver,
  backend,
}) => {
  const line = await routeLine(backend, CURITIBA_START, DESTINATION);
  const spot = (alongM) => ({ ...pointAlong(line, alongM), headingDeg: bearingAlongDeg(line, alongM) });
  // The middle of a block on a straight stretch, where any other way is longer.
  const clearM = 150;
  const closedAtM = [...line.distancesM.slice(1)]
    .map((endM, i) => ({ middleM: (endM + line.distancesM[i]) / 2, lengthM: endM - line.distancesM[i] }))
    .filter(({ middleM }) => distanceM(spot(middleM - clearM), spot(middleM + clearM)) > 2 * clearM - 2)
    .sort((a, b) => b.lengthM - a.lengthM)[0].middleM;
  const at = (offsetM) => spot(closedAtM + offsetM);

  const reporter = await installSignedIn(driver, { position: at(0) });
  await reportClosureOffline(driver, at(0));
  await driver.goOnline();
  await expect.poll(async () => (await reporter.get("/reports")).body).toHaveLength(1);
  const [{ id, lat, lon }] = (await reporter.get("/reports")).body;
  expect(distanceM({ lat, lon }, at(0))).toBeLessThan(10);
  expect((await operate(backend, "reports", "list")).map((report) => report.id)).toContain(id);
  await operate(backend, "reports", "accept", id.slice(0, 8));
  await driver.open("/reports");
  await expect(driver.page.getByTestId("report")).toContainText("Accepted");

  const other = await newDriver();
  async function distanceAcrossM() {
    const text = await other.page.getByTestId("route-distance").innerText();
    return parseFloat(text) * (text.endsWith("km") ? 1000 : 1);
  }
  await other.install({ position: at(-clearM) });
  await previewTo(other, at(clearM));
  const straightM = await distanceAcrossM();

  await other.open("/settings");
  await other.page.getByRole("button", { name: /^Apply daily changes/ }).click();
  await fillSignIn(other.page, (await newAccount(backend.url)).credentials);
  await expect(other.page.getByText("1 applied")).toBeVisible();
  await other.goOffline();
  await previewTo(other, at(clearM));
  expect(await distanceAcrossM()).toBeGreaterThan(straightM + 100);
});
