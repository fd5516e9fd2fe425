import { expect, it } from "vitest";
import { readTurnRules } from "./turn-rules";

const from = { type: "way", ref: 1, role: "from" };
const via = { type: "node", ref: 2, role: "via" };
const to = { type: "way", ref: 3, role: "to" };
const read = (tags, members = [from, via, to]) =>
  readTurnRules({ id: 1, tags: { type: "restriction", ...tags }, members });

it.each([
  [{ restriction: "no_left_turn" }, { kind: "no", isUturn: false, during: undefined }],
  [
    { restriction: "only_u_turn", except: "psv;bicycle" },
    { kind: "only", isUturn: true },
  ],
  [{ "restriction:motorcar": "no_right_turn" }, { kind: "no" }],
  [{ "restriction:conditional": "no_left_turn @ (Mo 07:00-09:00)" }, { during: [[420, 540]] }],
  [{ restriction: "no_left_turn", "restriction:conditional": "none @ (Sa-Su)" }, { during: [[0, 7200]] }],
  [
    { restriction: "no_left_turn", day_on: "Monday", day_off: "Monday", hour_on: "7", hour_off: "09:00" },
    { during: [[420, 540]] },
  ],
])("%j binds cars", (tags, rule) => {
  expect(read(tags)).toMatchObject([{ fromWayId: 1, via: { nodeId: 2 }, toWayId: 3, ...rule }]);
});

it.each([
  { type: "route" },
  { restriction: "no_left_turn", except: "bus; motorcar" },
  { "restriction:hgv": "no_left_turn" },
  { type: "restriction:bus", restriction: "no_left_turn" },
  { "restriction:conditional": "no_left_turn @ (Mo-Fr 08:00-20:00; Sa 08:00-14:00 AND maxlength >9)" },
])("%j does not bind cars", (tags) => expect(read(tags)).toEqual([]));

it("bans every way into a no_entry", () => {
  const rules = read({ restriction: "no_entry" }, [from, { ...from, ref: 4 }, via, to]);
  expect(rules.map((rule) => rule.fromWayId)).toEqual([1, 4]);
});

it("names what is wrong with a broken relation", () => {
  expect(read({ restriction: "no_left_turn" }, [from, to]).broken).toMatch(/incomplete/);
  expect(read({ restriction: "proibido" }).broken).toMatch(/no known kind/);
  expect(read({ restriction: "only_left_turn" }, [from, via, to, { ...to, ref: 4 }]).broken).toMatch(
    /contradictory/,
  );
});
