import { expect, it } from "vitest";
import { maneuverPrompt } from "../prompts";
import { drawn, oneWay, PORTUGUESE, road, street } from "../testing/drawn-routes";
import { narrowedByNext } from "./lane-advice";

const CROSSROADS = `
                      n


        a------s------b-------------c


               t      d`;

const crossroads = (turnLanes, extraWays = {}) =>
  drawn({
    map: CROSSROADS,
    ways: {
      asb: oneWay("primary", "Avenida Brasil", turnLanes && { "turn:lanes": turnLanes }),
      bc: oneWay("primary", "Avenida Brasil"),
      nbd: street("Rua Um"),
      st: street("Rua Dois"),
      ...extraWays,
    },
  });

it("lights every valid lane and no other", async () => {
  const { lanes, steps } = await crossroads("left|left;through||through;right");
  expect([lanes("an"), lanes("ad")]).toEqual([["xx.."], ["...x"]]);
  const [maneuver] = steps("an");
  expect(maneuver.lanes[1]).toEqual({ directions: ["left", "through"], recommended: true, taken: "left" });
  expect(maneuverPrompt({ maneuver, distanceM: 300 }, PORTUGUESE)).toBe(
    "Em 300 metros, use as duas faixas da esquerda para virar à esquerda na Rua Um.",
  );
});

it("shows no diagram without data, or without a valid lane", async () => {
  expect((await crossroads(undefined)).lanes("an")).toEqual([undefined]);
  expect((await crossroads("through|through;right")).lanes("an")).toEqual([undefined]);
});

it("keeps a way's arrows for its end, not for a side street on the way", async () => {
  expect((await crossroads("left|through|right")).lanes("at")).toEqual([undefined]);
});

it("reads each direction of a two-way road", async () => {
  const { lanes } = await drawn({
    map: `
        n             m


        a-------------b


        s             t`,
    ways: {
      ab: road("primary", "Avenida Brasil", {
        "turn:lanes:forward": "left|right|right",
        "turn:lanes:backward": "left|right",
      }),
      nas: street("Rua Um"),
      mbt: street("Rua Dois"),
    },
  });
  expect([lanes("am"), lanes("at"), lanes("bs"), lanes("bn")]).toEqual([["x.."], [".xx"], ["x."], [".x"]]);
});

it("narrows the lanes to those that suit a turn just after", async () => {
  const { lanes } = await drawn({
    map: `
                      n

              w-------x-------e



        a-------------b-------c`,
    ways: {
      ab: oneWay("primary", "Avenida Brasil", { "turn:lanes": "left|left|through" }),
      bc: oneWay("primary", "Avenida Brasil"),
      bxn: oneWay("secondary", "Rua Um"),
      wxe: street("Rua Dois"),
    },
  });
  expect(["an", "aw", "ae"].map((trip) => lanes(trip)[0])).toEqual(["xx.", "x..", ".x."]);
});

it("does not narrow a fork's lanes to the side of its other prong", () => {
  const lanes = [1, 2, 3, 4].map(() => ({ directions: ["through"], recommended: true }));
  const next = { type: "turnLeft", side: "left", atDistanceM: 100, approachKmh: 50 };
  expect(narrowedByNext({ type: "keep", side: "right", endDistanceM: 0, lanes }, next)).toEqual(lanes);
});

it("carries the arrows across the near side of a divided road", async () => {
  const chile = oneWay("primary", "Avenida Chile");
  const { lanes } = await drawn({
    map: `
                  i l


        a---------b-c-------d


                  j k`,
    ways: {
      ab: oneWay("primary", "Rua Um", { "turn:lanes": "left|through|through;right" }),
      bcd: oneWay("primary", "Rua Um"),
      ibj: chile,
      kcl: chile,
    },
  });
  expect(lanes("al")).toEqual(["x.."]);
});

it("lights an exit's lanes, and never one that is about to end", async () => {
  const { lanes } = await drawn({
    gridM: 50,
    map: `
        a-----b---------c
                   d`,
    ways: {
      ab: road("motorway", undefined, {
        "turn:lanes": "merge_to_right|through|through;slight_right|slight_right",
      }),
      bc: road("motorway"),
      bd: oneWay("motorway_link"),
    },
  });
  expect(lanes("ad")).toEqual(["..xx"]);
});
