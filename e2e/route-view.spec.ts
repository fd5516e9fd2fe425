import { distanceM, turnAngleDeg } from "../src/lib/geo/coordinates";
import {
  destinationPath,
  fixAlong,
  onMap,
  openPreview,
  openRouter,
  startGuidance,
  waitUntilDrawn,
} from "./route-view/drive";
import { layoutFaults } from "./route-view/layout-faults";
import { watchRenders } from "./route-view/renders";
import { CURITIBA_START, expect, test } from "./support";

const DESTINATION = { lat: -25.424, lon: -49.261 };

// A small screen, because every pixel of the map is drawn in software.
test.use({ viewport: { width: 360, height: 640 } });

const cameraOf = (page, screen = "guidance") =>
  onMap(page, screen, (map) => ({
    pitch: Math.round(map.getPitch()),
    bearing: map.getBearing(),
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
  }));

/** The layers drawn at a point of the map. */
async function layersAt(page, screen, point) {
  const layers = await page
    .getByTestId(`${screen}-map`)
    .evaluate(
      ({ map }, at) => map.queryRenderedFeatures(map.project(at)).map(({ layer }) => layer.id),
      point,
    );
  return layers.filter((id) => /^(route|arrow-shaft)/.test(id));
}

async function drag(page) {
  await page.mouse.move(180, 280);
  await page.mouse.down();
  await page.mouse.move(90, 380, { steps: 4 });
  await page.mouse.up();
}

test("check 6: 3D changes the perspective in guidance, and persists after a restart", async ({
  driver,
  page,
}) => {
  await driver.install({ path: destinationPath(DESTINATION) });
  await openPreview(driver);
  await startGuidance(driver);
  expect((await cameraOf(page)).pitch).toBe(0);

  await page.getByRole("button", { name: "Switch to 3D" }).click();
  await expect.poll(async () => (await cameraOf(page)).pitch).toBe(55);
  const order = await onMap(page, "guidance", (map) =>
    map.getStyle().layers.map(({ id, type }) => (type === "fill-extrusion" ? type : id)),
  );
  expect(order.filter((id) => ["fill-extrusion", "route-ahead", "avenue-names"].includes(id))).toEqual([
    "fill-extrusion",
    "route-ahead",
    "avenue-names",
  ]);

  await page.getByRole("button", { name: "End" }).click();
  await expect(page.getByTestId("search-bar")).toBeVisible();
  await driver.open("/");
  await expect(page.getByRole("button", { name: "Switch to 2D" })).toBeVisible();
  expect((await cameraOf(page, "home")).pitch).toBe(55);
});

test("the map follows the car heading up, fades the route behind it, and lets the driver look around", async ({
  driver,
  page,
  backend,
}) => {
  const route = (await openRouter(backend.mapFile))(CURITIBA_START, DESTINATION);
  const turn = route.maneuvers.find(
    ({ atDistanceM }, i) => i > 0 && atDistanceM - route.maneuvers[i - 1].endDistanceM > 150,
  );
  const car = fixAlong(route, turn.atDistanceM - 70, 3);
  const newRenders = await watchRenders(page);
  await driver.install({
    position: fixAlong(route, turn.atDistanceM - 140),
    path: destinationPath(DESTINATION),
  });
  await openPreview(driver);
  await startGuidance(driver);
  const expectFollowing = () =>
    expect(async () => {
      await driver.sendFix(car);
      const camera = await cameraOf(page);
      expect(distanceM(camera, car)).toBeLessThan(15);
      expect(Math.abs(turnAngleDeg(camera.bearing, car.headingDeg))).toBeLessThan(10);
    }).toPass({ timeout: 45_000 });

  await waitUntilDrawn(page, "guidance");
  const sentRoute = await page.getByTestId("guidance-map").evaluateHandle(({ map }) => {
    const sent = { count: 0 };
    const source = map.getSource("route");
    const setData = source.setData.bind(source);
    source.setData = (data) => (sent.count++, setData(data));
    return sent;
  });
  await expectFollowing();
  await waitUntilDrawn(page, "guidance");
  expect(await sentRoute.jsonValue()).toEqual({ count: 0 });
  const drawnAt = (beforeTurnM) =>
    layersAt(page, "guidance", fixAlong(route, turn.atDistanceM - beforeTurnM));
  expect(await drawnAt(100)).toEqual(["route-travelled", "route-travelled-casing"]);
  expect(await drawnAt(45)).toContain("route-near-ahead");
  expect(await drawnAt(3)).toContain("arrow-shaft");

  expect(await layoutFaults(page, 48)).toEqual([]);

  await test.step("a fix renders only what it changes", async () => {
    expect(await newRenders()).toBeGreaterThan(500);
    await expect(async () => {
      await newRenders();
      await driver.sendFix({ ...car, speedMps: 5 });
      await expect(page.getByTestId("speed")).toContainText("18");
      const renders = await newRenders();
      await driver.sendFix(car);
      await expect(page.getByTestId("speed")).toContainText("11");
      expect(renders).toBeLessThan(80);
    }).toPass({ timeout: 20_000 });
  });

  await test.step("north up", async () => {
    await page.getByRole("button", { name: "North up" }).click();
    await expect.poll(async () => Math.abs((await cameraOf(page)).bearing)).toBeLessThan(0.1);
    await page.getByRole("button", { name: "Heading up" }).click();
    await expectFollowing();
  });

  await test.step("a drag frees the camera until Recenter", async () => {
    await drag(page);
    await expect(page.getByRole("button", { name: "Recenter" })).toBeVisible();
    await driver.sendFix(car);
    await waitUntilDrawn(page, "guidance");
    expect(distanceM(await cameraOf(page), car)).toBeGreaterThan(30);
    await page.getByRole("button", { name: "Recenter" }).click();
    await expectFollowing();
  });

  await test.step("the overview shows the car and the destination", async () => {
    await page.getByRole("button", { name: "Route overview" }).click();
    await expect(page.getByTestId("destination-pin")).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId("car")).toBeInViewport();
    await expect.poll(async () => Math.abs((await cameraOf(page)).bearing)).toBeLessThan(0.1);
  });
});

test("the preview offers alternatives, steps and a departure time", async ({ driver, page }) => {
  await driver.install({ path: destinationPath(DESTINATION) });
  await openPreview(driver);
  const choices = page.getByTestId("route-choice");
  await expect(choices.nth(1)).toBeVisible();
  const lineOf = (source) =>
    page
      .getByTestId("preview-map")
      .evaluate(
        async ({ map }, id) => (await map.getSource(id).getData()).features[0].geometry.coordinates,
        source,
      );
  await waitUntilDrawn(page, "preview");
  const fastest = await lineOf("route");
  expect(await layoutFaults(page, 44)).toEqual([]);

  await choices.nth(1).click();
  await expect(choices.nth(1)).toBeChecked();
  await expect.poll(() => lineOf("alternatives")).toEqual(fastest);

  await test.step("a tap on the other line chooses it", async () => {
    await waitUntilDrawn(page, "preview");
    const spot = await page.getByTestId("preview-map").evaluate(({ map }, line) => {
      const isAlone = (at) =>
        map.queryRenderedFeatures(
          [
            [at.x - 12, at.y - 12],
            [at.x + 12, at.y + 12],
          ],
          { layers: ["route-ahead"] },
        ).length === 0;
      return line
        .map((point) => map.project(point))
        .find((at) => isAlone(at) && document.elementFromPoint(at.x, at.y) === map.getCanvas());
    }, fastest);
    await page.mouse.click(spot.x, spot.y);
    await expect(choices.first()).toBeChecked();
  });

  const leaveAt = async (time) => {
    await page.getByTestId("departure").click();
    await page.getByRole("textbox", { name: "Departure time" }).fill(time);
    await page.getByRole("button", { name: "Set time" }).click();
  };
  const minutes = async () => parseInt(await page.getByTestId("route-time").innerText());
  await leaveAt("2099-03-04T03:00");
  await expect(page.getByTestId("route-arrival")).toContainText(/Mar 4, 3:\d\d\sAM/);
  const atNight = await minutes();
  await leaveAt("2099-03-04T18:00");
  await expect(page.getByTestId("route-arrival")).toContainText(/Mar 4, 6:\d\d\sPM/);
  expect(await minutes()).toBeGreaterThan(atNight);

  await page.getByRole("button", { name: "Steps" }).click();
  await expect(page.getByRole("listitem").nth(1)).toContainText(/Turn|Keep/);
});

test("a long press drops a pin, and with no position the preview starts from a labelled point", async ({
  driver,
  page,
}) => {
  await driver.install({ position: null });
  await waitUntilDrawn(page, "home");
  await page.mouse.move(120, 200);
  await page.mouse.down();
  await expect(page).toHaveURL(/destination\?.*source=pin/);
  await page.mouse.up();
  await openPreview(driver);
  await expect(page.getByTestId("start-point")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start" })).toBeDisabled();

  await page.getByRole("button", { name: "Simulate drive" }).click();
  await page.getByRole("button", { name: "Simulation speed 1×" }).click();
  await expect(page.getByRole("button", { name: "Simulation speed 2×" })).toBeVisible();
});

test("a place far from any road says so", async ({ driver, page }) => {
  await driver.install({ path: destinationPath({ lat: -25.9, lon: -47.5 }) });
  await page.getByRole("button", { name: "Drive" }).click();
  await expect(page.getByTestId("route-error")).toContainText("There is no road near this place");
});
