import { expect, it } from "vitest";
import { passageOn, readNodeRules } from "./node-rules";
import { readWayRules } from "./way-rules";

const roadOf = (highway) => readWayRules({ highway }).forward.road;

it.each([
  [{ barrier: "bollard" }, "blocked", "blocked"],
  [{ barrier: "bollard", access: "yes" }, "blocked", "blocked"],
  [{ barrier: "gate" }, "localOnly", "open"],
  [{ barrier: "lift_gate", access: "private" }, "localOnly", "localOnly"],
  [{ barrier: "gate", locked: "yes" }, "localOnly", "localOnly"],
  [{ barrier: "gate", access: "yes" }, "open", "open"],
  [{ barrier: "gate", motor_vehicle: "no" }, "blocked", "blocked"],
  [{ barrier: "height_restrictor", maxheight: "1.5" }, "blocked", "blocked"],
  [{ barrier: "toll_booth" }, "open", "open"],
])("%j is %s on a street and %s on a highway", (tags, onStreet, onHighway) => {
  const rules = readNodeRules(tags);
  expect([passageOn(rules, roadOf("residential")), passageOn(rules, roadOf("trunk"))]).toEqual([
    onStreet,
    onHighway,
  ]);
});

it.each([
  [
    { highway: "traffic_signals", "traffic_signals:direction": "backward" },
    { feature: "trafficSignal", faces: "backward" },
  ],
  [{ traffic_calming: "hump" }, { feature: "speedBump" }],
  [{ highway: "motorway_junction", ref: "12A" }, { exitRef: "12A" }],
])("%j means %j", (tags, expected) => expect(readNodeRules(tags)).toMatchObject(expected));

it.each([
  { amenity: "bank", access: "private" },
  { barrier: "kerb" },
  { highway: "crossing" },
  { traffic_calming: "island" },
])("%j means nothing for a car", (tags) => expect(readNodeRules(tags)).toBeUndefined());
