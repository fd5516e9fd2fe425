import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { distanceM, movePoint, turnAngleDeg } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import { AUTO_RECENTER_MS, createCameraRig, SWING_MS } from "./camera-rig";
import { createCarFollower } from "./car-follower";
import { PHONE, progressAt, routeOfLegs } from "./testing/drive";

const route = routeOfLegs([
  [340, 1000],
  [20, 1000],
]);
const view = { viewport: PHONE, is3d: true, isNorthUp: false };

function startDrive(reducesMotion = false) {
  const rig = createCameraRig({ recentersItself: true, reducesMotion });
  const follower = createCarFollower(rig);
  const moves = [];
  let timeS = 0;
  let progress = progressAt(route, 0, 0, 0);
  const update = (newView = view) => follower.update(route, progress, newView, Date.now());
  update();
  rig.connect((move) => moves.push(move));
  const fix = (alongM, speedMps, changes = {}) => {
    vi.advanceTimersByTime(1000);
    progress = { ...progressAt(route, alongM, speedMps, ++timeS), ...changes };
    update();
    return moves.at(-1);
  };
  return { rig, follower, moves, fix, update };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("following a drive", () => {
  it("sends one linear glide per fix, to where the car will be at the next", () => {
    const { moves, fix, rig, follower } = startDrive();
    fix(10, 10);
    const move = fix(20, 10);
    expect(moves).toHaveLength(3);
    expect(move).toMatchObject({ easing: "linear", durationMs: 1050 });
    expect(distanceM(move.pose.center, pointAlong(route.line, 30))).toBeLessThan(0.1);
    expect(rig.getState().pinnedAt).toEqual(move.pose.focus);
    expect(follower.getState().fadedToM).toBeCloseTo(25);
  });

  it("turns the short way through north, in steps", () => {
    const { fix } = startDrive();
    const bearings = Array.from({ length: 20 }, (_, i) => fix(950 + 5 * i, 5).pose.bearingDeg);
    const steps = bearings.slice(1).map((bearing, i) => turnAngleDeg(bearings[i], bearing));
    expect(Math.max(...steps)).toBeLessThan(25);
    expect(steps.reduce((sum, step) => sum + Math.abs(step), 0)).toBeCloseTo(40, 0);
  });

  it("holds still at a red light, whatever the fixes do", () => {
    const { moves, fix } = startDrive();
    fix(100, 6);
    const sent = moves.length;
    for (const [alongM, headingDeg] of [
      [103, 0],
      [99, 170],
      [108, 260],
    ])
      fix(alongM, 0.3, { headingDeg });
    expect(moves).toHaveLength(sent);
  });

  it("never slides back when the car brakes", () => {
    const { fix } = startDrive();
    const aimed = fix(100, 20).pose.center;
    expect(fix(108, 2).pose.center).toEqual(aimed);
  });

  it("follows the fixes themselves off the route, and leaves the fade where the car left", () => {
    const { fix, follower } = startDrive();
    fix(100, 10);
    const { fadedToM } = follower.getState();
    const position = movePoint(pointAlong(route.line, 100), 90, 60);
    const { pose } = fix(100, 10, { isOnRoute: false, position, headingDeg: 90 });
    expect(pose.bearingDeg).toBe(90);
    expect(distanceM(pose.center, position)).toBeCloseTo(10, 0);
    expect(follower.getState().fadedToM).toBe(fadedToM);
  });
});

describe("who has the camera", () => {
  it("lets go at a drag, and comes back 15 s after the last touch", () => {
    const { rig, moves, fix, update } = startDrive();
    rig.setMode("free");
    const sent = moves.length;
    for (let s = 1; s <= 10; s++) fix(10 * s, 10);
    rig.setMode("free");
    vi.advanceTimersByTime(AUTO_RECENTER_MS - 1);
    expect(moves).toHaveLength(sent);
    expect(rig.getState()).toMatchObject({ mode: "free", pinnedAt: undefined });

    vi.advanceTimersByTime(1);
    update();
    expect(moves.at(-1)).toMatchObject({ easing: "ease", durationMs: SWING_MS });
    expect(rig.getState().pinnedAt).toBeUndefined();
    vi.advanceTimersByTime(SWING_MS);
    expect(rig.getState().pinnedAt).toBeDefined();
  });

  it("tilts in one swing that keeps the car pinned", () => {
    const { rig, moves, update } = startDrive();
    update({ ...view, is3d: false });
    expect(moves.at(-1)).toMatchObject({ easing: "ease", pose: { pitchDeg: 0 } });
    expect(rig.getState().pinnedAt).toBeDefined();
  });

  it("jumps instead under reduced motion", () => {
    const { moves, update } = startDrive(true);
    update({ ...view, is3d: false });
    expect(moves.at(-1).durationMs).toBe(0);
  });

  it("shows the whole route flat and north up, and stays there as the car moves", () => {
    const { rig, moves, fix, update } = startDrive();
    rig.setMode("overview");
    update();
    vi.advanceTimersByTime(SWING_MS);
    const sent = moves.length;
    expect(fix(10, 10).pose).toMatchObject({ pitchDeg: 0, bearingDeg: 0 });
    expect(moves).toHaveLength(sent);
  });

  it("closes in on the destination and fades the whole route, after an arrival by another road", () => {
    const { rig, follower, fix, update } = startDrive();
    fix(500, 10);
    fix(500, 2, { isOnRoute: false, position: movePoint(route.destination, 0, 20) });
    rig.setMode("overview");
    update({ ...view, hasArrived: true });
    expect(distanceM(rig.pose().center, route.destination)).toBeLessThan(20);
    expect(rig.pose().zoom).toBe(18);
    expect(follower.getState().fadedToM).toBeCloseTo(2000, -1);
  });
});
