import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { compileAsciiMap } from "../../../mapmaker/testing";
import { distanceM, movePoint } from "../geo/coordinates";
import { lineThrough, projectOnLine } from "../geo/measured-line";
import { openPlaceIndex } from "./place-index";

const NAMES = { abc: "Rua da Curva", dxe: "Rua Velha", fxg: "Rua Cruzada" };
const house = (street, number) => ({ "addr:street": street, "addr:housenumber": number });

let map, index, roadNames;

/** The road graph's part: each drawn way under its present name. */
function roadsNear(point, radiusM) {
  return Object.entries(roadNames)
    .map(([letters, name]) => ({
      ...projectOnLine(lineThrough([...letters].map(map.at)), point),
      road: { name },
    }))
    .filter(({ offsetM }) => offsetM <= radiusM)
    .sort((a, b) => a.offsetM - b.offsetM);
}

function change(type, letters, name, publishedDate = "2027-01-05") {
  const coordinates = [...letters].map(map.at).map(({ lat, lon }) => [lon, lat]);
  return { id: name, publishedDate, type, geometry: { type: "LineString", coordinates }, attrs: { name } };
}

const names = (text) =>
  index
    .search({ text })
    .filter((result) => !result.isPartialMatch)
    .map(({ name }) => name);

beforeAll(async () => {
  map = await compileAsciiMap({
    gridM: 15,
    map: `
      1
      a-------------b
                    |         f
                    |     3   |
                    |   d-----x-----e
                    |         |
                    |         g
                    |
                    |         4
                    |       p---q       m---n
                    c2`,
    ways: {
      ...Object.fromEntries(
        Object.entries(NAMES).map(([letters, name]) => [letters, { highway: "residential", name }]),
      ),
      pq: { highway: "pedestrian", name: "Calçadão" },
    },
    nodes: {
      1: house("Rua da Curva", "2"),
      2: house("Rua da Curva", "402"),
      3: house("Rua Velha", "10"),
      4: house("Calçadão", "7"),
    },
    only: ["search"],
  });
});

beforeEach(() => {
  roadNames = { ...NAMES };
  index = openPlaceIndex(map.database, roadsNear);
});

it("keeps an interpolated number on its street round a bend", () => {
  const [result] = index.search({ text: "rua da curva 202" });
  expect(result.isApproximate).toBe(true);
  expect(roadsNear(result, 1)[0].road.name).toBe("Rua da Curva");
});

describe("the address of a pin", () => {
  it("is the house that it stands on, also in a street without cars", () => {
    expect(index.nearestAddress(map.at("3"))).toEqual(expect.not.objectContaining({ isApproximate: true }));
    expect(index.nearestAddress(map.at("3")).name).toBe("Rua Velha, 10");
    expect(index.nearestAddress(map.at("4")).name).toBe("Calçadão, 7");
  });

  it("is near a house a little way along the street", () => {
    expect(index.nearestAddress(movePoint(map.at("a"), 90, 40))).toMatchObject({
      name: "Rua da Curva, 2",
      isApproximate: true,
    });
  });

  it("is the street where no house is near, and nothing far from everything", () => {
    expect(index.nearestAddress(map.at("b"))).toMatchObject({ kind: "street", name: "Rua da Curva" });
    expect(index.nearestAddress({ lat: -10, lon: -50 })).toBeUndefined();
  });
});

describe("daily changes", () => {
  it("rename a street, which keeps its houses and still answers to its old name", () => {
    roadNames.dxe = "Rua Marielle Franco";
    index.setChanges([
      change("name", "dxe", "Rua Marielle Franco"),
      change("name", "dxe", "Rua Errada", "2027-01-01"),
    ]);
    const [result] = index.search({ text: "marielle franco 10" });
    expect(result.name).toBe("Rua Marielle Franco, 10");
    expect(distanceM(result, map.at("3"))).toBeLessThan(2);
    expect(names("rua velha")).toEqual(["Rua Marielle Franco"]);
    expect(names("rua errada")).toEqual([]);
    expect(names("rua cruzada")).toEqual(["Rua Cruzada"]);
    expect(index.nearestAddress(map.at("3")).name).toBe("Rua Marielle Franco, 10");
  });

  it("add a street, until they are replaced", () => {
    index.setChanges([change("newRoad", "mn", "Avenida Nova")]);
    expect(names("av nov")).toEqual(["Avenida Nova"]);
    index.setChanges([]);
    expect(names("av nov")).toEqual([]);
  });
});
