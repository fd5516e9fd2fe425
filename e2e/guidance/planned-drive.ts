import type { Page } from "@playwright/test";
import { engineMap } from "../../cli/drive/engine-map";
import { openEngineFile } from "../../cli/support/open-engine";
import type { LatLon } from "../../src/lib/geo/coordinates";
import type { Fix } from "../../src/lib/guidance/fix";
import { Replay } from "../../src/lib/guidance/replay";
import { SimulatedCar } from "../../src/lib/guidance/simulation/simulated-car";
import { findWrongTurn } from "../../src/lib/guidance/simulation/wrong-turn";
import type { Driver } from "../support";

const wording = { language: "en", units: "km", streetNamesOn: true } as const;

/** The fixes of a driver who follows the prompts along the map's real roads, with one mistake if asked. */
export async function planDrive(mapFile: string, from: LatLon, to: LatLon, { missesTurn = false } = {}) {
  const map = engineMap(await openEngineFile(mapFile), { wording });
  const route = (await map.findRoute({ from, to, departAtMs: Date.now() }))!;
  const car = new SimulatedCar(route);
  if (missesTurn) {
    const { atM, path } = (await findWrongTurn(map, route, 30))!;
    car.turnOff(atM, path);
  }
  const replay = new Replay(map, route, wording, route.departAtMs);
  const fixes: (Fix & { alongM?: number })[] = [];
  let rerouteIndex = -1;
  for (let timeMs = route.departAtMs; !replay.isOver; timeMs += 1000) {
    const fix = car.fixAt(timeMs);
    fixes.push({ ...fix, alongM: car.distanceAlong(route) });
    await replay.feed(fix);
    if (rerouteIndex < 0 && replay.runner.trip.rerouteCount > 0) {
      rerouteIndex = fixes.length - 1;
      car.follow(replay.runner.trip.course.route);
    }
    car.driveOneSecond();
  }
  return { route, fixes, rerouteIndex };
}

/** Makes the page's clock move only with the fixes, a second for each, so that a drive need not take its real time. */
export async function stepClockWithFixes(page: Page): Promise<void> {
  await page.evaluate(() => {
    const times = new WeakMap<object, number>();
    let nowMs = Date.now();
    Date.now = () => nowMs;
    Object.defineProperty(GeolocationPosition.prototype, "timestamp", {
      get() {
        if (!times.has(this)) times.set(this, (nowMs += 1000));
        dispatchEvent(new Event("fix-read"));
        return times.get(this);
      },
    });
  });
}

/** Each fix is sent once the app has read the one before. */
export async function sendFixes(driver: Driver, fixes: readonly Fix[]): Promise<void> {
  for (const fix of fixes) {
    const read = await driver.page.evaluateHandle(() => ({
      promise: new Promise((resolve) =>
        addEventListener("fix-read", () => setTimeout(resolve), { once: true }),
      ),
    }));
    await driver.sendFix(fix);
    await read.evaluate(({ promise }) => promise);
  }
}
