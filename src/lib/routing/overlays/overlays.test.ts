import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap } from "../../../../mapmaker/testing";
import { finishWork } from "../../map-package/work";
import { Router } from "../router";

const NIGHT_MS = Date.parse("2027-01-06T03:00-03:00");
let town;

beforeAll(async () => {
  town = await compileAsciiMap({
    gridM: 100,
    map: `
      s-a---m---b-t
        |       |
        |       |
        c---n---d
                |
                e`,
    ways: {
      sambt: { highway: "secondary", name: "Norte", maxspeed: "60" },
      acnd: { highway: "secondary", name: "Sul", maxspeed: "60" },
      bde: { highway: "secondary", name: "Leste", maxspeed: "60" },
    },
    only: ["roads"],
  });
});

const position = (letter) => [town.at(letter).lon, town.at(letter).lat];
const change = (type, letters, attrs = {}, publishedDate = "2027-01-05") => ({
  id: type + letters,
  publishedDate,
  type,
  attrs,
  geometry:
    letters.length > 1
      ? { type: "LineString", coordinates: [...letters].map(position) }
      : { type: "Point", coordinates: position(letters) },
});

function drive(trip, changes = [], incidents = []) {
  const router = new Router(town.database);
  finishWork(router.setOverlays({ changes, incidents }));
  const path = finishWork(
    router.fastest({ from: town.at(trip[0]), to: town.at(trip[1]), departAtMs: NIGHT_MS }),
  );
  const names = path.segments.map(({ road }) => road.name).filter((name, i, all) => name !== all[i - 1]);
  return { ...path, roads: names.join(" ") };
}

it("goes round a closure, given as a line or as a point, until it is lifted", () => {
  expect(drive("st").roads).toBe("Norte");
  expect(drive("st", [change("roadClosed", "ab")]).roads).toBe("Norte Sul Leste Norte");
  expect(drive("at", [change("roadClosed", "ab")]).roads).toBe("Sul Leste Norte");
  expect(drive("ts", [change("roadClosed", "m")]).roads).toBe("Norte Leste Sul Norte");
  expect(drive("ts", [change("roadClosed", "ab", { oneWay: true })]).roads).toBe("Norte");
  const lifted = change("roadClosed", "ab", { reopened: true }, "2027-01-06");
  expect(drive("st", [lifted, change("roadClosed", "ab")]).roads).toBe("Norte");
});

it("says so when closures leave no way through", () => {
  expect(() => drive("st", [change("roadClosed", "m"), change("roadClosed", "n")])).toThrow("no open road");
});

it("obeys a new turn ban, and drops it when the turn is allowed again", () => {
  const ban = change("turnRestriction", "mbd");
  expect(drive("me").roads).toBe("Norte Leste");
  expect(drive("me", [ban]).distanceM).toBeGreaterThan(drive("me").distanceM + 300);
  const allowed = change("turnRestriction", "mbd", { restriction: "allow" }, "2027-01-06");
  expect(drive("me", [ban, allowed]).distanceM).toBe(drive("me").distanceM);
});

it("uses a corrected name and limit", () => {
  expect(drive("st", [change("name", "ab", { name: "Nova" })]).roads).toBe("Norte Nova Norte");
  const slowed = drive("ab", [change("speedLimit", "ab", { limitKmh: 50 })]);
  expect(slowed.segments[0].road.speedLimitKmh).toBe(50);
  expect(slowed.durationS).toBeGreaterThan(drive("ab").durationS);
  expect(drive("st", [change("speedLimit", "ab", { limitKmh: 10 })]).roads).toContain("Sul");
});

it("takes a new road that joins two others in mid-block, and leaves them whole", () => {
  const link = change("newRoad", "mn", { name: "Travessa", oneWay: true });
  expect(drive("mn", [link]).roads).toBe("Travessa");
  expect(drive("mn", [link]).distanceM).toBeCloseTo(300, -1);
  expect(drive("nm", [link]).roads).not.toContain("Travessa");
  expect(drive("st", [link]).distanceM).toBeCloseTo(drive("st").distanceM, -1);
  expect(drive("ts", [link]).distanceM).toBeCloseTo(drive("ts").distanceM, -1);
  expect(drive("se", [change("newRoad", "ae", { name: "Diagonal", limitKmh: 80 })]).roads).toContain(
    "Diagonal",
  );
});

it("adds a jam's delay while it lasts, in its own direction, and goes round a long one", () => {
  const segmentIds = new Router(town.database).segmentsAlong([town.at("a"), town.at("b")]);
  const jam = (delayS, validUntil = "2027-01-06T12:00:00Z") => [{ id: "j", segmentIds, delayS, validUntil }];
  expect(drive("st", [], jam(20)).trafficDelayS).toBeCloseTo(20);
  expect(drive("st", [], jam(20)).durationS).toBeCloseTo(drive("st").durationS + 20, 0);
  expect(drive("ts", [], jam(20)).trafficDelayS).toBe(0);
  expect(drive("st", [], jam(600, "2027-01-06T05:00:00Z")).trafficDelayS).toBe(0);
  expect(drive("st", [], jam(600)).roads).toContain("Sul");
});
