import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { newDriver as newAccount } from "../../server/testing/api-client";
import { turnbyturn } from "../../server/testing/serve-process";
import type { Route } from "../../src/lib/directions/route";
import { movePoint } from "../../src/lib/geo/coordinates";
import { pointsBetween } from "../../src/lib/geo/measured-line";
import { lineShape, toPosition } from "../../src/lib/route-drawing/geojson";
import { fixAlong } from "../route-view/drive";
import { type Backend, type Driver, expect } from "../support";

export const CORRECTED_NAME = "Rua do Nome Corrigido";
export const NEW_ROAD_NAME = "Travessa Nova";

/** As the operator would: jams that the route cannot avoid, and a camera and daily changes around its first turn. */
export async function publishAlerts({ dataDir }: Backend, route: Route): Promise<void> {
  const turnM = route.maneuvers[1].atDistanceM;
  const [turn, camera] = [turnM - 1, turnM + 60].map((alongM) => fixAlong(route, alongM));
  const near = (aheadM: number, rightM = 0) =>
    toPosition(movePoint(movePoint(turn, turn.headingDeg, aheadM), turn.headingDeg + 90, rightM));
  const change = (type: string, coordinates: unknown[], attrs: object) => ({
    id: type,
    type,
    attrs,
    publishedDate: "2027-01-01",
    geometry: { type: Array.isArray(coordinates[0]) ? "LineString" : "Point", coordinates },
  });
  const jam = (fromM: number, toM: number, delayS: number) =>
    lineShape(pointsBetween(route.line, fromM, toM), { delayS, validUntil: "2099-01-01T00:00:00Z" });
  const files = {
    "import cameras": `lat,lon,limit_kmh\n${camera.lat},${camera.lon},50\n`,
    "import incidents": JSON.stringify({
      type: "FeatureCollection",
      features: [jam(0, turnM, 40), jam(route.distanceM - 200, route.distanceM, 240)],
    }),
    "changes publish": JSON.stringify([
      change("name", near(70), { name: CORRECTED_NAME }),
      change("roadClosed", near(0, -50), {}),
      change("newRoad", [near(4, 55), near(115, 55)], { name: NEW_ROAD_NAME }),
    ]),
  };
  for (const [command, text] of Object.entries(files)) {
    const file = join(dataDir, `scene.${text.startsWith("lat") ? "csv" : "json"}`);
    writeFileSync(file, text);
    await turnbyturn([...command.split(" "), file, "--data", dataDir]);
  }
}

export async function signInWithSubscriptions(driver: Driver): Promise<void> {
  const { page, serverUrl } = driver;
  const { credentials } = await newAccount(serverUrl, "traffic", "speedCameras");
  await driver.open("/sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(credentials.email);
  await page.locator('input[type="password"]').fill(credentials.password);
  await page
    .getByRole("button", { name: /^(Sign in|Entrar)$/ })
    .last()
    .click();
  await expect(page.getByTestId("search-bar")).toBeVisible();
}
