import { expect, it } from "vitest";
import { drawn, oneWay, road, street } from "../testing/drawn-routes";

const roundabout = (east = street("Rua Leste")) =>
  drawn({
    map: `
                  n


                  c
                2   1
        w-----d       b-----e
                3   4
                  a    p


                  s`,
    ways: {
      a4b1c2d3a: road("tertiary", "Rotatória", { junction: "roundabout" }),
      sa: street("Rua Sul"),
      eb: east,
      cn: street("Rua Norte"),
      dw: street("Largo Oeste"),
      "4p": road("service", undefined, { service: "driveway" }),
    },
  });

it("counts a roundabout's exits, but not driveways", async () => {
  const { said, steps } = await roundabout();
  expect(["se", "sn", "sw"].flatMap((trip) => said(trip))).toEqual([
    "Na rotatória, pegue a primeira saída para a Rua Leste.",
    "Na rotatória, pegue a segunda saída para a Rua Norte.",
    "Na rotatória, pegue a terceira saída para o Largo Oeste.",
  ]);
  const [left] = steps("sw");
  expect(left.turnAngleDeg).toBeCloseTo(-90, 0);
  expect(left.atDistanceM).toBeCloseTo(30, 0);
  expect(left.endDistanceM).toBeGreaterThan(140);
});

it("does not count a road that only enters", async () => {
  const { steps } = await roundabout(oneWay("residential", "Rua Leste"));
  expect(steps("sw")).toMatchObject([{ type: "roundabout", exitNumber: 2 }]);
});

it("points out the exit itself when the route starts inside", async () => {
  const { steps } = await roundabout();
  expect(steps("1w")).toMatchObject([{ startsInside: true, spoken: "Saia da rotatória pelo Largo Oeste." }]);
  expect(steps("1w")[0].atDistanceM).toBeGreaterThan(50);
});

it("gives no exit when the route ends inside", async () => {
  expect((await roundabout()).said("s2")).toEqual(["Entre na rotatória."]);
});

it("counts the arms of a mini roundabout", async () => {
  const { steps } = await drawn({
    map: `
              n


        w-----m-----e


              s`,
    ways: { smn: street("Rua Um"), wme: street("Rua Dois") },
    nodes: { m: { highway: "mini_roundabout" } },
  });
  expect(["se", "sn", "sw"].flatMap((trip) => steps(trip).map(({ exitNumber }) => exitNumber))).toEqual([
    1, 2, 3,
  ]);
});

it("is silent on a highway through the middle of a ring, and counts that highway as one exit", async () => {
  const { said, steps } = await drawn({
    map: `
                  n


                  c
                2   1
        w-----d-------b-----e
                3   4
                  a


                  s`,
    ways: {
      a4b1c2d3a: road("tertiary", undefined, { junction: "roundabout" }),
      wdbe: road("trunk", undefined, { ref: "BR-293" }),
      sa: street("Rua Sul"),
      cn: street("Rua Norte"),
    },
  });
  expect(said("we")).toEqual([]);
  expect(steps("sn")).toMatchObject([{ type: "roundabout", exitNumber: 2 }]);
});
