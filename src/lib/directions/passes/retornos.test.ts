import { expect, it } from "vitest";
import { movePoint } from "../../geo/coordinates";
import { pointAlong } from "../../geo/measured-line";
import { finishWork } from "../../map-package/work";
import { buildRoute } from "../build-route";
import { drawn, PORTUGUESE, oneWay, road, street } from "../testing/drawn-routes";

const avenue = oneWay("primary", "Avenida Brasil");

it("makes one step of a U-turn across a divided road", async () => {
  const { steps, said } = await drawn({
    map: `
                  n


        f---------e------d

        a---------b------c`,
    ways: { abc: avenue, def: avenue, ben: street("Rua Um") },
  });
  expect(steps("af")).toMatchObject([
    { type: "uturn", side: "left", spoken: "Faça o retorno à esquerda na Avenida Brasil." },
  ]);
  expect(said("an")).toEqual(["Vire à esquerda na Rua Um."]);
});

it("makes one step of a retorno lane, and does not take Retorno for a street", async () => {
  const { said } = await drawn({
    map: `
        f-------e-------------d
                      2
                      1
        a-------b-------------c`,
    ways: { abc: avenue, def: avenue, b12e: oneWay("primary_link", "Retorno") },
  });
  expect(said("af")).toEqual(["Faça o retorno à esquerda na Avenida Brasil."]);
});

it("says so when a highway's retorno leaves on the right", async () => {
  const highway = oneWay("trunk", undefined, { ref: "BR-101" });
  const { said } = await drawn({
    map: `
                      4
        f--------e------------d
                        3
        a-------b-------------c
                        2
                     1`,
    ways: { abc: highway, def: highway, b1234e: oneWay("trunk_link") },
  });
  expect(said("af")).toEqual(["Faça o retorno à direita na BR cento e um."]);
});

it("does not call a drive round the block a retorno", async () => {
  const { said } = await drawn({
    map: `
        f---------e------d







        a---------b------c`,
    ways: {
      abc: oneWay("residential", "Rua Um"),
      def: oneWay("residential", "Rua Três"),
      be: street("Rua Dois"),
    },
  });
  expect(said("af")).toEqual(["Vire à esquerda na Rua Dois.", "Vire à esquerda na Rua Três."]);
});

it("tells a car that faces the wrong way to turn back", async () => {
  const { said } = await drawn({
    map: "a-------------------------b----------c",
    ways: { abc: road("tertiary", "Rua Um") },
  });
  expect(said("ba", { headingDeg: 90 })).toEqual(["Faça o retorno na Rua Um."]);
  expect(said("ba", { headingDeg: 270 })).toEqual([]);
});

it("sends a moving car on round the block, by the way that is best from the next corner, rather than back", async () => {
  const { route, said } = await drawn({
    map: `
        h-----i----------j

        a-----b--m--n----c`,
    ways: { abmnc: street("Rua Um"), hij: street("Rua Dois"), ah: street(), bi: street(), cj: street() },
  });
  expect(said("mh", { headingDeg: 90 }).join(" ")).not.toContain("retorno");
  expect(route("mh", { headingDeg: 90 }).distanceM).toBeCloseTo(80 + route("ch").distanceM, -1);
});

it("gives no U-turn for a route that could not start on the car's road", async () => {
  const { route } = await drawn({ map: "a----------b", ways: { ab: street("Rua Um") } });
  const path = route("ba");
  const typesFrom = (awayM) => {
    const from = movePoint(pointAlong(path.line, 0), 0, awayM);
    const options = { ...path, wording: PORTUGUESE, headingDeg: 90, from };
    return finishWork(buildRoute(path, options)).maneuvers.map(({ type }) => type);
  };
  expect([5, 90].map(typesFrom)).toEqual([
    ["depart", "uturn", "arrive"],
    ["depart", "arrive"],
  ]);
});
