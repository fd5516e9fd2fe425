import { describe, expect, it } from "vitest";
import { BINS_PER_DAY, BINS_PER_WEEK } from "../map-package/week-time";
import { drawnRoute } from "./testing/drawn-route";
import { TestDrive } from "./testing/test-drive";

describe("progress", () => {
  it("gives what is left, and the limit of the road under the car", () => {
    const route = drawnRoute([{ to: [0, 1000] }, { to: [0, 3000], speedLimitKmh: 90 }]);
    const drive = new TestDrive(route).to([0, 500]);
    expect(drive.trip.progress).toMatchObject({
      speedLimitKmh: 50,
      remainingM: expect.closeTo(2500, 0),
      remainingS: expect.closeTo(145, 0),
    });
    expect(drive.to([0, 1100]).trip.progress.speedLimitKmh).toBe(90);
  });

  it("follows the profiles when a delay pushes a long route into the rush hour", () => {
    const profile = new Float32Array(BINS_PER_WEEK).fill(1).fill(2, 2 * BINS_PER_DAY + 13 * 4);
    const route = drawnRoute(
      Array.from({ length: 200 }, (_, index) => ({ to: [0, 100 * (index + 1)], profile })),
    );
    const drive = new TestDrive(route).stand(10);
    expect(drive.trip.progress.remainingS).toBeCloseTo(1800, -1);
    expect(drive.stand(3620).trip.progress.remainingS).toBeCloseTo(3600, -1);
  });
});
