import { describe, expect, it } from "vitest";
import { readWayRules } from "./way-rules";

const street = (tags) => readWayRules({ highway: "residential", ...tags });
const hours = (spans) => spans?.map((span) => span.map((minute) => minute / 60));

function passage(tags) {
  const rules = street(tags);
  if (!rules) return "none";
  const directions = ["forward", "backward"].filter((direction) => rules[direction].isOpen);
  return `${directions.length === 2 ? "both" : directions[0]}${rules[directions[0]].road.isLocalAccess ? " local" : ""}`;
}

describe("who may drive a way", () => {
  it.each([
    [{}, "both"],
    [{ highway: undefined, building: "yes" }, "none"],
    [{ highway: "footway", access: "yes" }, "none"],
    [{ highway: "construction" }, "none"],
    [{ highway: "constructor" }, "none"],
    [{ highway: "service", area: "yes" }, "none"],
    [{ highway: "pedestrian", motor_vehicle: "destination" }, "both local"],
    [{ highway: "busway" }, "none"],
    [{ oneway: "yes" }, "forward"],
    [{ oneway: "-1" }, "backward"],
    [{ oneway: "reversible" }, "none"],
    [{ oneway: "alternating" }, "both"],
    [{ junction: "roundabout" }, "forward"],
    [{ highway: "motorway" }, "forward"],
    [{ highway: "motorway", oneway: "no" }, "both"],
    [{ oneway: "yes", "oneway:bicycle": "no" }, "forward"],
    [{ "motor_vehicle:forward": "no" }, "backward"],
    [{ access: "no" }, "none"],
    [{ access: "no", bus: "yes" }, "none"],
    [{ access: "no", motor_vehicle: "yes" }, "both"],
    [{ motor_vehicle: "yes", motorcar: "no" }, "none"],
    [{ access: "private" }, "both local"],
    [{ motor_vehicle: "agricultural;destination" }, "both local"],
    [{ access: "unknown" }, "both"],
    [{ hgv: "no" }, "both"],
    [{ highway: "service", service: "parking_aisle", access: "yes" }, "both local"],
    [{ highway: "service", service: "emergency_access" }, "none"],
    [{ maxwidth: "1.2" }, "none"],
    [{ maxheight: "4,5" }, "both"],
    [{ maxheight: "default" }, "both"],
    [{ highway: undefined, route: "ferry" }, "both"],
    [{ highway: undefined, route: "ferry", motor_vehicle: "no" }, "none"],
  ])("%j: %s", (tags, expected) => expect(passage(tags)).toBe(expected));
});

describe("timed rules, in hours since Monday 00:00", () => {
  it.each([
    [{ "access:conditional": "no @ (Su 09:00-18:00)" }, [[153, 162]]],
    [{ "motor_vehicle:conditional": "no @ Tu 12:30 - 13:30" }, [[36.5, 37.5]]],
    [
      { "motor_vehicle:conditional": "no @ (Sa,PH 07:00-20:00; Mo)" },
      [
        [0, 24],
        [127, 140],
      ],
    ],
    [
      { "motor_vehicle:conditional": "no @ (Su 22:00-06:00)" },
      [
        [0, 6],
        [166, 168],
      ],
    ],
    [{ "motor_vehicle:conditional": "no @ (Sa-Su); yes @ (Su)" }, [[120, 144]]],
    [
      { motor_vehicle: "no", "motor_vehicle:conditional": "yes @ (Su, Sa 20:00-24:00)" },
      [
        [0, 140],
        [144, 164],
      ],
    ],
    [{ "access:conditional": "no @ (Su)", motorcar: "yes" }, undefined],
    [{ "access:conditional": "no @ (7:30-19:00 AND weight>7.5)" }, undefined],
    [{ "access:conditional": "no @ (2016 Apr 25 - 2016 Sep 26)" }, undefined],
    [{ "access:conditional": "no @ wet" }, undefined],
  ])("%j shuts it during %j", (tags, expected) => {
    expect(hours(street(tags).forward.closedDuring)).toEqual(expected);
  });

  it("turns a one-way round for the rush hour", () => {
    const { forward, backward } = street({ oneway: "yes", "oneway:conditional": "-1 @ (Mo 06:00-09:00)" });
    expect(hours(forward.closedDuring)).toEqual([[6, 9]]);
    expect(hours(backward.closedDuring)).toEqual([
      [0, 6],
      [9, 168],
    ]);
  });
});

describe("what a way is like", () => {
  it.each([
    [{ maxspeed: "60" }, 60],
    [{ maxspeed: "50 km/h" }, 50],
    [{ maxspeed: "30 mph" }, 48],
    [{ maxspeed: "none" }, undefined],
    [{ maxspeed: "600" }, undefined],
    [{ maxspeed: "60", "maxspeed:forward": "40" }, 40],
    [{ maxspeed: "BR:urban" }, 30],
    [{ maxspeed: "BR:urban", highway: "primary" }, 60],
    [{ maxspeed: "BR:rural", oneway: "yes" }, 110],
    [{ maxspeed: "BR:rural", surface: "dirt" }, 60],
  ])("%j has the limit %s", (tags, kmh) => expect(street(tags).forward.road.speedLimitKmh).toBe(kmh));

  it.each([
    [{ surface: "asphalt" }, false, undefined],
    [{ surface: "Paralelepípedo" }, false, 30],
    [{ surface: "paving_stones:20" }, false, 40],
    [{ surface: "gravel" }, true, 40],
    [{ surface: "sand" }, true, 20],
    [{ highway: "track" }, true, 40],
    [{ surface: "asphalt", smoothness: "very_bad" }, false, 20],
  ])("%j: unpaved is %s, capped at %s", (tags, isUnpaved, surfaceCapKmh) => {
    expect(street(tags)).toMatchObject({ surfaceCapKmh, forward: { road: { isUnpaved } } });
  });

  it("gives each direction its own lanes and signs", () => {
    const tags = {
      lanes: "3",
      "lanes:forward": "2",
      "turn:lanes:forward": "left|through",
      destination: "Centro",
    };
    expect(street(tags).forward.road).toMatchObject({
      laneCount: 2,
      turnLanes: "left|through",
      destination: undefined,
    });
    expect(street(tags).backward.road).toMatchObject({ laneCount: 1, turnLanes: undefined });
    expect(street({ oneway: "-1", lanes: "2", destination: "Centro" }).backward.road).toMatchObject({
      laneCount: 2,
      destination: "Centro",
    });
  });

  it.each([
    ["20", 1200],
    ["01:30", 5400],
    ["00:10:30", 630],
    ["PT1H5M", 3900],
    ["soon", undefined],
  ])("reads the ferry duration %s", (duration, seconds) =>
    expect(readWayRules({ route: "ferry", duration }).ferryDurationS).toBe(seconds),
  );
});
