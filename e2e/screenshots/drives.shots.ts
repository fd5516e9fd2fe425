// `pnpm screenshots` drives to each scene on a real map and writes its pictures to dist/screenshots.
import { readFileSync } from "node:fs";
import { movePoint } from "../../src/lib/geo/coordinates";
import {
  destinationPath,
  fixAlong,
  openPreview,
  openRouter,
  startGuidance,
  waitUntilDrawn,
} from "../route-view/drive";
import { expect, test } from "../support";
import { SCENES, SCREENS } from "./scenes";

const NOON_MS = Date.parse("2027-03-03T12:10:00-03:00");
const NIGHT_MS = Date.parse("2027-03-03T21:10:00-03:00");
const RUN_UP_M = 130;
const SPEED_MPS = 11;

/** The first trip that reaches a wanted maneuver by a clear run-up. */
async function findDrive(map, mapFile, isWanted, departAtMs) {
  const findRoute = await openRouter(mapFile);
  for (const row of readFileSync(`../shared/trips/${map}.jsonl`, "utf8").trim().split("\n")) {
    const [from, to] = ["from", "to"].map((end) => JSON.parse(row)[end]).map(([lat, lon]) => ({ lat, lon }));
    const hasRunUp = ({ maneuvers }, i) =>
      i > 0 && maneuvers[i].atDistanceM - maneuvers[i - 1].endDistanceM > RUN_UP_M;
    const whole = findRoute(from, to, departAtMs);
    const wanted = whole?.maneuvers.find((each, i) => isWanted(each) && hasRunUp(whole, i));
    const route = wanted && findRoute(fixAlong(whole, wanted.atDistanceM - RUN_UP_M), to, departAtMs);
    if (route && isWanted(route.maneuvers[1]) && route.distanceM > 1500) return route;
  }
  throw new Error(`no trip of ${map} has such a maneuver`);
}

/** A browser has no system text size, so this enlarges every text but those of signs and dials, as a phone would. */
function enlargeText(scale) {
  for (const text of document.querySelectorAll('[dir="auto"]:not([aria-hidden])')) {
    if (
      !text.closest('[role="img"], [data-testid="end"], [data-testid="overview"]') &&
      !text.textContent.startsWith("©")
    ) {
      text.style.zoom = text.matches('[data-testid="maneuver-distance"]') ? 1.15 : scale;
    }
  }
}

for (const [map, scenes] of Object.entries(SCENES)) {
  for (const scene of scenes) {
    test.describe(() => {
      const [firstScreen, firstMode] = scene.views[0].split("-");
      test.use({
        locale: scene.isEnglish ? "en-US" : "pt-BR",
        colorScheme: scene.isNight ? "dark" : "light",
        viewport: SCREENS[firstScreen],
      });

      test(`${map}: ${scene.name}`, async ({ driver, page, backend }) => {
        const nowMs = scene.isNight ? NIGHT_MS : NOON_MS;
        const route = await findDrive(map, backend.mapFile, scene.at, nowMs);
        const turnM = route.maneuvers[1].atDistanceM;
        let fix = fixAlong(route, 0, SPEED_MPS);
        const feed = setInterval(() => driver.sendFix(fix).catch(() => {}), 1000);
        page.on("close", () => clearInterval(feed));
        const shoot = async (name, screen) => {
          if (scene.textScale) await page.evaluate(enlargeText, scene.textScale);
          await page.waitForTimeout(screen ? 1500 : 0);
          if (screen)
            await expect
              .poll(() => page.getByTestId(`${screen}-map`).evaluate(({ map }) => map.areTilesLoaded()))
              .toBe(true);
          await page.screenshot({ path: `dist/screenshots/${map}-${scene.name}-${name}.png` });
        };

        await page.clock.setSystemTime(nowMs);
        await driver.install({ position: fix, settings: { viewMode: firstMode } });
        if (scene.isTour) await shoot("map", "home");
        await driver.open(
          destinationPath(route.destination, route.maneuvers.findLast((each) => each.streetName)?.streetName),
        );
        await openPreview(driver);
        if (scene.isTour) {
          await waitUntilDrawn(page, "preview");
          await shoot("preview", "preview");
          await page.getByTestId("show-steps").click();
          await shoot("steps", "preview");
        }
        await startGuidance(driver);
        fix = fixAlong(route, turnM - 95, SPEED_MPS);
        await page.waitForTimeout(1200);
        fix = fixAlong(route, turnM - 75, SPEED_MPS);
        await page.waitForTimeout(1200);

        for (const view of scene.views) {
          const [screen, mode] = view.split("-");
          await page.setViewportSize(SCREENS[screen]);
          if ((await page.getByTestId("view-mode").innerText()) === mode)
            await page.getByTestId("view-mode").click();
          await shoot(view, "guidance");
        }
        if (scene.missesTurn) {
          const corner = fixAlong(route, turnM - 1, SPEED_MPS);
          fix = { ...corner, ...movePoint(corner, corner.headingDeg, 60) };
          await page.getByTestId("rerouting").waitFor();
          await shoot("rerouting");
          await page.getByTestId("maneuver-card").waitFor();
          await shoot("new-route", "guidance");
        }
        if (scene.isTour) {
          await page.setViewportSize(SCREENS[firstScreen]);
          await page.getByTestId("overview").click();
          await shoot("overview", "guidance");
          await page.getByTestId("recenter").last().click();
          fix = { ...fix, accuracyM: 200 };
          await page.getByTestId("gps-banner").waitFor();
          await shoot("no-gps", "guidance");
          fix = fixAlong(route, route.distanceM - 10, 2);
          await page.getByTestId("arrival-card").waitFor();
          await shoot("arrival", "guidance");
        }
      });
    });
  }
}
