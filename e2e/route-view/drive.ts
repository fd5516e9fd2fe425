import { expect, type Page } from "@playwright/test";
import type { Map as WebMap } from "maplibre-gl";
import { openEngineFile } from "../../cli/support/open-engine";
import type { Route } from "../../src/lib/directions/route";
import type { LatLon } from "../../src/lib/geo/coordinates";
import { bearingAlongDeg, pointAlong } from "../../src/lib/geo/measured-line";
import { finishWork } from "../../src/lib/map-package/work";
import type { Driver, Position } from "../support/driver";

/** Finds routes outside the app, so that a test knows where to send the car. */
export async function openRouter(mapFile: string) {
  const engine = await openEngineFile(mapFile);
  const wording = { language: "en", units: "km", streetNamesOn: true } as const;
  return (from: LatLon & { headingDeg?: number }, to: LatLon, departAtMs = Date.now()): Route | undefined =>
    finishWork(engine.route({ from, to, departAtMs, headingDeg: from.headingDeg, wording })).route;
}

export function fixAlong({ line }: Route, alongM: number, speedMps = 10): Position {
  return { ...pointAlong(line, alongM), headingDeg: bearingAlongDeg(line, alongM), speedMps };
}

export function destinationPath({ lat, lon }: LatLon, name = "Destino"): string {
  return `/destination?${new URLSearchParams({ lat: String(lat), lon: String(lon), name })}`;
}

/** From Destination detail. */
export async function openPreview({ page }: Driver): Promise<void> {
  await page.getByRole("button", { name: /^(Drive|Dirigir)$/ }).click();
  await expect(page.getByTestId("route-time")).toBeVisible();
}

export async function startGuidance({ page }: Driver): Promise<void> {
  await page.getByTestId("start").click();
  await expect(page.getByTestId("maneuver-card")).toBeVisible();
}

/** Runs `read` in the browser on the maplibre-gl map of one screen. */
export function onMap<Result>(
  page: Page,
  screen: "home" | "preview" | "guidance",
  read: (map: WebMap) => Result,
): Promise<Result> {
  return page
    .getByTestId(`${screen}-map`)
    .evaluateHandle((element) => (element as unknown as { map: WebMap }).map)
    .then((map) => map.evaluate(read));
}

export async function waitUntilDrawn(page: Page, screen: "home" | "preview" | "guidance"): Promise<void> {
  await expect.poll(() => onMap(page, screen, (map) => map.loaded() && !map.isMoving())).toBe(true);
}
