// `pnpm screenshots` drives to each scene on a real map, checks its layout and writes its pictures to dist/screenshots.
import { readFileSync, writeFileSync } from "node:fs";
import { findWrongTurn } from "../../src/lib/guidance/simulation/wrong-turn";
import { shortStreetName } from "../../src/lib/map-style/short-street-name";
import {
  destinationPath,
  fixAlong,
  onMap,
  openPreview,
  openRouter,
  startGuidance,
} from "../route-view/drive";
import { layoutFaults } from "../route-view/layout-faults";
import { expect, test } from "../support";
import { setNotch, setTextScale } from "./phone-traits";
import { CORRECTED_NAME, NEW_ROAD_NAME, publishAlerts, signInWithSubscriptions } from "./road-alerts";
import { SCENES, SCREENS } from "./scenes";

const RUN_UP_M = 130;
const PUBLISHED_SCALE = 1.5;

/** The first trip that reaches a wanted maneuver by a clear run-up. */
function findDrive(map, findRoute, { at: isWanted, on = () => true }, departAtMs) {
  for (const row of readFileSync(`../shared/trips/${map}.jsonl`, "utf8").trim().split("\n")) {
    const [from, to] = ["from", "to"].map((end) => JSON.parse(row)[end]).map(([lat, lon]) => ({ lat, lon }));
    const whole = findRoute(from, to, departAtMs);
    const wanted = whole?.maneuvers.find(
      (each, i, all) =>
        i > 0 && isWanted(each, all[i + 1]) && each.atDistanceM - all[i - 1].endDistanceM > RUN_UP_M,
    );
    const route = wanted && findRoute(fixAlong(whole, wanted.atDistanceM - RUN_UP_M), to, departAtMs);
    if (route && isWanted(route.maneuvers[1], route.maneuvers[2]) && route.distanceM > 1500 && on(route))
      return route;
  }
  throw new Error(`no trip of ${map} has such a maneuver`);
}

/** Runs in the browser. It keeps "Rerouting…" up for long enough to take its picture. */
function delayRouting() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    const send = () => post.call(this, message, ...rest);
    if (message.argumentList?.[0]?.value === "route") setTimeout(send, 4000);
    else send();
  };
}

async function shoot(page, map, scene, name, screen) {
  if (screen) {
    await page.waitForTimeout(1500);
    await expect.poll(() => onMap(page, screen, (drawn) => drawn.areTilesLoaded())).toBe(true);
    await page.waitForTimeout(400);
  }
  await page.screenshot({ path: `dist/screenshots/${map}-${scene.name}-${name}.png` });
  // An open list of steps covers the map.
  if (name !== "steps")
    expect.soft(await layoutFaults(page, screen === "guidance" ? 48 : 44), name).toEqual([]);
  if (scene.published?.[name] && Number(process.env.SCREENSHOT_SCALE) >= PUBLISHED_SCALE) {
    const devTools = await page.context().newCDPSession(page);
    const clip = { x: 0, y: 0, ...page.viewportSize(), scale: PUBLISHED_SCALE };
    const { data } = await devTools.send("Page.captureScreenshot", { format: "webp", quality: 85, clip });
    writeFileSync(`docs/images/${scene.published[name]}.webp`, data, "base64");
  }
}

async function expectAlertsDrawn(page) {
  await expect(page.getByTestId("camera-warning")).toBeVisible();
  await expect(page.getByTestId("trip-bar").getByTestId("traffic-delay")).toBeVisible();
  const drawn = () =>
    onMap(page, "guidance", (map) =>
      map
        .queryRenderedFeatures()
        .map(({ layer, properties }) => (layer.id === "changes-names" ? properties.name : layer.id)),
    );
  const names = [CORRECTED_NAME, NEW_ROAD_NAME].map(shortStreetName);
  const layers = ["route-near-jams", "cameras-marks", "changes-closed", "changes-barriers", "changes-new"];
  await expect.soft.poll(drawn, { timeout: 5000 }).toEqual(expect.arrayContaining([...names, ...layers]));
}

for (const [map, scenes] of Object.entries(SCENES)) {
  for (const scene of scenes) {
    test.describe(() => {
      const [firstScreen, firstMode] = scene.views[0].split("-");
      test.use({
        locale: scene.isEnglish ? "en-US" : "pt-BR",
        colorScheme: scene.isNight ? "dark" : "light",
        viewport: SCREENS[firstScreen],
        serviceWorkers: "block",
      });

      test(`${map}: ${scene.name}`, async ({ driver, page, backend }) => {
        // Today, as the backend's clock decides what has expired.
        const nowMs = Date.parse(
          `${new Date().toISOString().slice(0, 10)}T${scene.isNight ? 21 : 12}:10-03:00`,
        );
        const speedMps = (scene.speedKmh ?? 40) / 3.6;
        const findRoute = await openRouter(backend.mapFile);
        const route = findDrive(map, findRoute, scene, nowMs);
        let fix = fixAlong(route, 0, speedMps);
        const feed = setInterval(() => driver.sendFix(fix).catch(() => {}), 1000);
        page.on("close", () => clearInterval(feed));
        const take = (name, screen = "guidance") => shoot(page, map, scene, name, screen);
        const turnTo = async (screen) => {
          await page.setViewportSize(SCREENS[screen]);
          if (scene.hasNotch) await setNotch(page);
        };

        await turnTo(firstScreen);
        if (scene.textScale) await setTextScale(page, scene.textScale);
        await page.clock.setSystemTime(nowMs);
        await driver.install({ position: fix, settings: { viewMode: firstMode } });
        if (scene.hasAlerts) await publishAlerts(backend, route).then(() => signInWithSubscriptions(driver));
        if (scene.isTour) await take("map", "home");
        await driver.open(
          destinationPath(route.destination, route.maneuvers.findLast((each) => each.streetName)?.streetName),
        );
        await openPreview(driver);
        if (scene.isTour) {
          await page.waitForTimeout(1500);
          await take("preview", "preview");
          await page.getByTestId("show-steps").click();
          await take("steps", "preview");
        }
        await startGuidance(driver);
        for (const beforeM of [105, 85]) {
          fix = fixAlong(route, route.maneuvers[1].atDistanceM - beforeM, speedMps);
          await page.waitForTimeout(1200);
        }

        for (const view of scene.views) {
          const [screen, mode] = view.split("-");
          await turnTo(screen);
          if ((await page.getByTestId("view-mode").innerText()) === mode)
            await page.getByTestId("view-mode").click();
          await take(view);
          if (scene.hasAlerts && view === scene.views[0]) await expectAlertsDrawn(page);
        }
        if (scene.missesTurn) {
          const roads = {
            findRoute: async ({ from, to, headingDeg }) => findRoute({ ...from, headingDeg }, to, nowMs),
          };
          const { atM, path } = await findWrongTurn(roads, route, RUN_UP_M - 10);
          await page.evaluate(delayRouting);
          let alongM = RUN_UP_M - 85;
          const driving = setInterval(() => {
            alongM += speedMps;
            fix = alongM < atM ? fixAlong(route, alongM, speedMps) : fixAlong(path, alongM - atM, speedMps);
          }, 1000);
          await page
            .getByTestId("rerouting")
            .waitFor({ timeout: 120_000 })
            .finally(() => clearInterval(driving));
          await take("rerouting", null);
          await page.getByTestId("maneuver-card").waitFor();
          await take("new-route");
        }
        if (scene.isTour) {
          await turnTo(firstScreen);
          await page.getByTestId("overview").click();
          await take("overview");
          await page.getByTestId("recenter").last().click();
          fix = { ...fix, accuracyM: 200 };
          await page.getByTestId("gps-banner").waitFor();
          await take("no-gps");
          fix = fixAlong(route, route.distanceM - 20, 2);
          await page.getByTestId("arrival-card").waitFor();
          await take("arrival");
        }
      });
    });
  }
}
