import { describe, expect, it } from "vitest";
import { avenue, ban, drawnRoads, street } from "../testing/drawn-roads";

describe("turn restrictions", () => {
  const block = (relations, origin = undefined) =>
    drawnRoads({
      map: `
        d---e
        |   |
        |   |
        a---b---c
            |
            s`,
      ways: { sb: street, be: street, ed: street, da: street, ab: street, bc: street },
      relations,
      origin,
    });

  it("turns where nothing bans it", async () => {
    expect((await block([])).path("s", "a")).toBe("sba");
  });

  it("keeps a no_left_turn, from its own road only", async () => {
    const roads = await block([ban("sb", "b", "ab", { restriction: "no_left_turn" })]);
    expect(roads.path("s", "a")).toBe("sbeda");
    expect(roads.path("c", "a")).toBe("cba");
  });

  it("keeps an only_straight_on", async () => {
    const roads = await block([ban("sb", "b", "be", { restriction: "only_straight_on" })]);
    expect(roads.path("s", "c")).toBe("sbedabc");
  });

  it.each([
    ["that excepts cars", { restriction: "no_left_turn", except: "bus;motorcar" }],
    ["for lorries", { "restriction:hgv": "no_left_turn" }],
  ])("ignores a ban %s", async (_, tags) => {
    expect((await block([ban("sb", "b", "ab", tags)])).path("s", "a")).toBe("sba");
  });

  it("keeps a timed ban by the local clock at the junction, when the car gets there", async () => {
    const manaus = { lat: -3.1, lon: -60.02 };
    const timed = { "restriction:conditional": "no_left_turn @ (Mo-Fr 07:00-09:00)" };
    const roads = await block([ban("sb", "b", "ab", timed)], manaus);
    const leaving = (time) => roads.path("s", "a", { departAt: `${time}-04:00` });
    expect(leaving("2027-01-06T06:30")).toBe("sba");
    expect(leaving("2027-01-06T06:59:55")).toBe("sbeda");
    expect(leaving("2027-01-06T08:30")).toBe("sbeda");
    expect(leaving("2027-01-06T08:59:55")).toBe("sba");
    expect(leaving("2027-01-09T08:30")).toBe("sba");
  });

  it("skips and counts a broken relation", async () => {
    const roads = await block([ban("sb", "b", "gone", { restriction: "only_right_turn" })]);
    expect(roads.path("s", "a")).toBe("sba");
    expect(Object.entries(roads.skipped)).toEqual([[expect.stringMatching(/restriction/), 1]]);
  });

  const dividedAvenue = (relations) =>
    drawnRoads({
      map: `
            n
            |
        h---g---f
            |   |
        a---b---c
            |
            s`,
      ways: {
        ab: { ...avenue, oneway: "yes" },
        bcfg: { ...avenue, oneway: "yes" },
        gh: { ...avenue, oneway: "yes" },
        sb: street,
        bg: street,
        gn: street,
      },
      relations,
    });

  it("keeps a ban via a way, for cars from its first road only", async () => {
    const roads = await dividedAvenue([ban("ab", "bg", "gh", { restriction: "no_u_turn" })]);
    expect(roads.path("a", "h")).toBe("abcfgh");
    expect(roads.path("a", "n")).toBe("abgn");
    expect(roads.path("s", "h")).toBe("sbgh");
  });

  it("keeps an only_* via a way", async () => {
    const roads = await dividedAvenue([ban("ab", "bg", "gn", { restriction: "only_left_turn" })]);
    expect(roads.path("a", "h")).not.toBe("abgh");
    expect(roads.path("a", "n")).toBe("abgn");
  });
});

describe("U-turns", () => {
  const crossing = (relations) =>
    drawnRoads({
      map: `
        a---b-c
            | |
            s x
              |
              y`,
      ways: { sb: street, ab: street, bc: street, cxy: street },
      relations: [ban("sb", "b", "ab", { restriction: "no_left_turn" }), ...relations],
    });

  it("goes round the block before turning back to dodge a ban", async () => {
    const roads = await drawnRoads({
      map: `
          d-e
          | |
        z-a-b-c-f
            | |
            s g`,
      ways: { sb: street, za: street, ab: street, bcf: street, cg: street, beda: street },
      relations: [ban("sb", "b", "ab", { restriction: "no_left_turn" })],
    });
    expect(roads.path("s", "z")).toBe("sbedaz");
  });

  it("turns back at a dead end when there is no other way", async () => {
    expect((await crossing([])).path("s", "a")).toBe("sbcxyxcba");
  });

  it("never turns back where a sign forbids it", async () => {
    const roads = await drawnRoads({
      map: `
        a---b---c-------d
                |
                e`,
      ways: { abc: avenue, cd: avenue, ce: { ...street, oneway: "-1" } },
      relations: [ban("abc", "c", "abc", { restriction: "no_u_turn" })],
    });
    expect(roads.path("b", "a", { headingDeg: 90 })).not.toBe("bcba");
  });
});
