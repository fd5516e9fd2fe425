import { expect, it } from "vitest";
import { drawn, oneWay, road, street } from "../testing/drawn-routes";

it("calls a slip lane the turn that it is", async () => {
  const { said } = await drawn({
    map: `
        a-----b-----c-----d
                 1
                   2
                    e



                    f`,
    ways: {
      abcd: oneWay("primary", "Avenida Brasil"),
      cef: oneWay("secondary", "Rua Um"),
      b12e: oneWay("primary_link", "Acesso à Rua Um"),
    },
  });
  expect(said("af")).toEqual(["Vire à direita na Rua Um."]);
});

const staggered = (gridM, onward) =>
  drawn({
    gridM,
    map: `
                  n



                  c---------d

        a---------b



                  s`,
    ways: { ab: street("Rua Um"), sbcn: road("secondary", "Avenida Brasil"), cd: street(onward) },
  });

it("drives straight across a crossing that is a few metres out of line", async () => {
  expect((await staggered(4, "Rua Um")).said("ad")).toEqual([]);
  expect((await staggered(4, "Rua Dois")).said("ad")).toEqual(["Siga em frente pela Rua Dois."]);
});

it("gives both turns when the streets are really apart", async () => {
  expect((await staggered(20, "Rua Um")).said("ad")).toEqual([
    "Vire à esquerda na Avenida Brasil.",
    "Vire à direita na Rua Um.",
  ]);
});

it("gives one left turn where two divided roads cross", async () => {
  const [brasil, chile] = [oneWay("primary", "Avenida Brasil"), oneWay("primary", "Avenida Chile")];
  const { said } = await drawn({
    map: `
                i l


        h-------g-f-------e

        a-------b-c-------d


                j k`,
    ways: { abcd: brasil, efgh: brasil, igbj: chile, kcfl: chile },
  });
  expect([said("al"), said("ad")]).toEqual([["Vire à esquerda na Avenida Chile."], []]);
});

it("gives one turn along the side of a triangle where country roads meet", async () => {
  const { said } = await drawn({
    map: `
        w-----c---d-----e


                b


                a`,
    ways: { ab: street("Estrada Um"), bc: street(), bd: street(), wcde: road("tertiary", "Estrada Dois") },
  });
  expect([...said("aw"), ...said("ae")]).toEqual([
    "Vire à esquerda na Estrada Dois.",
    "Vire à direita na Estrada Dois.",
  ]);
});
