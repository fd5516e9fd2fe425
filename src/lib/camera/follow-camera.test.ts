import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { movePoint } from "../geo/coordinates";
import { daylightAt } from "./daylight";
import { boundsAround, fitAroundControls, fitBounds } from "./fit-camera";
import { followCar, PITCH_3D_DEG } from "./follow-camera";
import { isInClear, paddingFor, toScreen } from "./pose";
import { ORIGIN, PHONE, routeOfLegs } from "./testing/drive";

const flat = { viewport: PHONE, is3d: false, isNorthUp: false };
const tilted = { ...flat, is3d: true };
const car = (speedKmh, headingDeg = 30) => ({
  position: ORIGIN,
  headingDeg,
  speedMps: speedKmh / 3.6,
  timeMs: 0,
});
const ahead = (distanceM, bearing = 30) => ({ point: movePoint(ORIGIN, bearing, distanceM), distanceM });

describe("the camera behind the car", () => {
  it("is heading up with the car low, pitched only in 3D", () => {
    expect(followCar(car(40), undefined, flat)).toMatchObject({ bearingDeg: 30, pitchDeg: 0 });
    const pose = followCar(car(40), undefined, tilted);
    expect(pose).toMatchObject({ bearingDeg: 30, pitchDeg: PITCH_3D_DEG, center: ORIGIN });
    expect(pose.focus.y).toBeGreaterThan(PHONE.height * 0.66);
    expect(isInClear(pose, PHONE, ORIGIN, 60)).toBe(true);
  });

  it("puts north up and the car nearer the middle on request", () => {
    const pose = followCar(car(40), undefined, { ...flat, isNorthUp: true });
    expect(pose.bearingDeg).toBe(0);
    expect(pose.focus.y).toBeLessThan(PHONE.height * 0.6);
  });

  it("zooms out with speed, and in before a maneuver", () => {
    const zoom = (speedKmh, maneuver) => followCar(car(speedKmh), maneuver, tilted).zoom;
    expect(zoom(110, undefined)).toBeLessThan(zoom(70, undefined));
    expect(zoom(70, undefined)).toBeLessThan(zoom(30, undefined));
    expect(zoom(40, ahead(40))).toBeGreaterThan(zoom(40, ahead(5000)) + 0.5);
    expect(zoom(110, ahead(120))).toBeGreaterThan(zoom(110, ahead(5000)) + 0.5);
  });

  it("keeps a maneuver up to 300 m ahead clear of the cards", () => {
    const cases = [
      fc.integer({ min: 0, max: 300 }),
      fc.integer({ min: 0, max: 120 }),
      fc.integer({ min: -15, max: 15 }),
      fc.boolean(),
    ];
    fc.assert(
      fc.property(...cases, (distanceM, speedKmh, offDeg, is3d) => {
        const maneuver = ahead(distanceM, 30 + offDeg);
        return isInClear(followCar(car(speedKmh), maneuver, { ...flat, is3d }), PHONE, maneuver.point, 40);
      }),
      { seed: 5 },
    );
  });

  it("backs off to show the way out of a wide roundabout", () => {
    const exit = movePoint(ahead(70).point, 300, 110);
    const shows = (maneuver) => isInClear(followCar(car(40), maneuver, flat), PHONE, exit, 40);
    expect([shows(ahead(70)), shows({ ...ahead(70), wayOut: [exit] })]).toEqual([false, true]);
  });

  it("changes the zoom gradually", () => {
    expect(followCar(car(110), undefined, flat, { zoom: 17, elapsedS: 1 }).zoom).toBeCloseTo(16.6);
  });
});

describe("framing", () => {
  it("pads the map so that its center is the focus", () => {
    expect(paddingFor({ x: 600, y: 100 }, { width: 800, height: 400 })).toEqual({
      top: 0,
      right: 0,
      bottom: 200,
      left: 400,
    });
  });

  it("shrinks what is far in 3D", () => {
    const pose = followCar(car(40), undefined, tilted);
    const rise = (distanceM) => pose.focus.y - toScreen(pose, PHONE.height, ahead(distanceM).point).y;
    expect(rise(800)).toBeLessThan(2 * rise(400));
    expect(toScreen(pose, PHONE.height, ahead(5000, 210).point)).toBeUndefined();
  });

  it.each([0, 90])("keeps an overview of a route at %i° off the controls in the corners", (bearing) => {
    const { line, destination } = routeOfLegs([
      [bearing, 5000],
      [bearing + 90, 1500],
    ]);
    const pose = fitAroundControls(boundsAround([line], []), PHONE, {
      width: 60,
      height: 180,
      rowHeight: 50,
    });
    for (const { x, y } of [ORIGIN, destination].map((point) => toScreen(pose, PHONE.height, point))) {
      expect((x > 90 && x < 300) || y < 744 - 210).toBe(true);
    }
  });

  it("fits any route clear of the cards", () => {
    const leg = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 100_000 }));
    fc.assert(
      fc.property(fc.array(leg, { minLength: 1, maxLength: 4 }), (legs) => {
        const { line } = routeOfLegs(legs, 20_000);
        const pose = fitBounds(boundsAround([line], []), PHONE);
        return Array.from(line.lats).every((lat, i) =>
          isInClear(pose, PHONE, { lat, lon: line.lons[i] }, 30),
        );
      }),
      { seed: 5 },
    );
  });
});

it("follows the sun where the car is", () => {
  const timeMs = Date.parse("2027-01-06T21:45:00Z");
  expect(daylightAt({ lat: -3.73, lon: -38.52 }, timeMs)).toBe("night");
  expect(daylightAt(ORIGIN, timeMs)).toBe("day");
  expect(daylightAt(ORIGIN, Date.parse("2027-06-21T21:45:00Z"))).toBe("night");
});
