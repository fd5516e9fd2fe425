import { describe, expect, it } from "vitest";
import { FERRY_WAIT_S } from "../delays";
import { drawnRoads, street } from "../testing/drawn-roads";

describe("a balsa", () => {
  it("takes its duration and a wait, and is a step of its own", async () => {
    const roads = await drawnRoads({
      map: "s-a~~~~~x~~~~~b-t",
      ways: { sa: street, axb: { route: "ferry", duration: "00:20" }, bt: street },
    });
    const route = roads.route("s", "t");
    expect(route.durationS - 20 * 60 - FERRY_WAIT_S).toBeGreaterThan(0);
    expect(route.durationS - 20 * 60 - FERRY_WAIT_S).toBeLessThan(120);
    expect(route.maneuvers.filter((maneuver) => maneuver.type === "ferry")).toHaveLength(1);
    expect(route.hasFerry).toBe(true);
  });
});

describe.each([
  ["unpaved roads", { surface: "compacted" }, { avoidUnpaved: true }, (route) => route.unpavedM > 0],
  ["tolls", { toll: "yes" }, { avoidTolls: true }, (route) => route.hasTolls],
])("avoiding %s", (_, avoided, option, hasSome) => {
  const road = { highway: "tertiary" };

  it("drives 10 km to avoid 4 km", async () => {
    const roads = await drawnRoads({
      gridM: 1000,
      map: `
        sa---bt
         |   |
         |   |
         c---d`,
      ways: { sa: road, ab: { ...road, ...avoided }, bt: road, acdb: road },
    });
    expect([roads.path("s", "t"), roads.path("s", "t", option)]).toEqual(["sabt", "sacdbt"]);
    expect(hasSome(roads.route("s", "t", option))).toBe(false);
  });

  it("does not drive 30 km to avoid 200 m, and says that some is left", async () => {
    const roads = await drawnRoads({
      gridM: 200,
      map: `sa${"-".repeat(75)}c\ntb${"-".repeat(75)}d`,
      ways: { sa: road, ab: { ...road, ...avoided }, bt: road, acdb: road },
    });
    expect(roads.path("s", "t", option)).toBe("sabt");
    expect(hasSome(roads.route("s", "t", option))).toBe(true);
  });
});
