import { expect, it } from "vitest";
import { drawn, road, street } from "./testing/drawn-routes";

it("sets off by the compass and arrives on the destination's side", async () => {
  const { route } = await drawn({
    map: `
                  l
        a-------------m-----b
                  r






                  f`,
    ways: { amb: street("Rua Um") },
  });
  expect(route("al").maneuvers).toMatchObject([
    { type: "depart", atDistanceM: 0, spoken: "Siga para o leste pela Rua Um." },
    { type: "arrive", side: "left", walkM: undefined, spoken: "Seu destino fica à esquerda." },
  ]);
  expect(["ar", "am", "af"].map((trip) => route(trip).maneuvers[1])).toMatchObject([
    { side: "right" },
    { side: undefined },
    { side: "right", walkM: 80 },
  ]);
  expect(route("aa").maneuvers.map(({ type }) => type)).toEqual(["depart", "arrive"]);
});

it("gives no turn for a start or an end right at a junction", async () => {
  const { said } = await drawn({
    map: `
              n


        w-----x-----e


              s`,
    ways: { sxn: street("Rua Um"), wxe: street("Rua Dois") },
  });
  expect(["xn", "xe", "xs", "xw", "nx", "ex", "sx", "wx"].flatMap((trip) => said(trip))).toEqual([]);
});

it("gives a balsa a step of its own, and sums up the route", async () => {
  const { route, said } = await drawn({
    gridM: 100,
    map: "a---b---c---d---e---------f",
    ways: {
      ab: street("Rua do Porto", { surface: "dirt" }),
      bc: { route: "ferry", motorcar: "yes", name: "Balsa Guaratuba" },
      cd: { route: "ferry", motorcar: "yes", name: "Balsa Guaratuba" },
      de: street("Rua Um"),
      ef: road("primary", "Rodovia do Mar", { ref: "PR-412", toll: "yes" }),
    },
  });
  expect(said("af")).toEqual(["Pegue a balsa Guaratuba."]);
  expect(route("af")).toMatchObject({ viaName: "Rodovia do Mar", hasFerry: true, hasTolls: true });
  expect(route("af").unpavedM).toBeCloseTo(400, -1);
});

it("knows a long route by its road number, which outlasts the names", async () => {
  const { route } = await drawn({
    gridM: 2000,
    map: "a------b------c--------d",
    ways: {
      ab: road("trunk", "Rodovia do Café", { ref: "BR-376" }),
      bc: road("trunk", "Contorno Sul", { ref: "BR-376" }),
      cd: road("primary", "Estrada Velha"),
    },
  });
  expect(route("ad").viaName).toBe("BR-376");
});
