import fc from "fast-check";
import { expect, it } from "vitest";
import { boundsAround, fitBounds } from "../camera/fit-camera";
import { toScreen } from "../camera/pose";
import { ORIGIN } from "../camera/testing/drive";
import { movePoint } from "../geo/coordinates";
import { lineThrough, projectOnLine } from "../geo/measured-line";
import { placeFlags } from "./route-flags";

const SMALL = { width: 360, height: 640, covered: { top: 70, right: 0, bottom: 280, left: 0 } };

/** Routes that share their first third, and then bow out to the side by these shares of their length. */
function flagsOn(bearingDeg, lengthM, bows) {
  const destination = movePoint(ORIGIN, bearingDeg, lengthM);
  const lines = bows.map((bow) => {
    const apex = movePoint(movePoint(ORIGIN, bearingDeg, lengthM * 0.66), bearingDeg + 90, bow * lengthM);
    return lineThrough([ORIGIN, movePoint(ORIGIN, bearingDeg, lengthM / 3), apex, destination]);
  });
  const pose = fitBounds(boundsAround(lines, []), SMALL);
  const { onLines } = placeFlags(
    { lines, destination, pose, viewport: SMALL, fontSize: 14 },
    bows.map(() => "13 min"),
  );
  return { lines, onLines, locate: (point) => toScreen(pose, SMALL.height, point) };
}

it("keeps three flags apart and clear of the cards on a small phone, however close the routes run", () => {
  const bow = fc.double({ min: -0.3, max: 0.3, noNaN: true });
  const routes = [fc.nat(359), fc.integer({ min: 500, max: 1_000_000 }), fc.tuple(bow, bow, bow)];
  fc.assert(
    fc.property(...routes, (bearingDeg, lengthM, bows) => {
      const { onLines, locate } = flagsOn(bearingDeg, lengthM, bows);
      const centers = onLines.map(({ point, corner }) => ({
        x: locate(point).x + (corner.endsWith("left") ? 35 : -35),
        y: locate(point).y + (corner.startsWith("top") ? 17 : -17),
      }));
      centers.forEach(({ x, y }, index) => {
        expect(Math.min(x - 32, 360 - x - 32, y - 84, 346 - y)).toBeGreaterThanOrEqual(0);
        for (const other of centers.slice(index + 1)) {
          expect(Math.abs(other.x - x) > 64 || Math.abs(other.y - y) > 28).toBe(true);
        }
      });
    }),
    { seed: 5, numRuns: 40 },
  );
});

it("puts each flag where its route runs alone", () => {
  const { lines, onLines } = flagsOn(90, 5000, [0.2, -0.2]);
  expect(projectOnLine(lines[1], onLines[0].point).offsetM).toBeGreaterThan(500);
  expect(projectOnLine(lines[0], onLines[1].point).offsetM).toBeGreaterThan(500);
});
