import type { Tags } from "../osm/osm-elements";
import { oval, TownPlan, type Spot } from "./town-plan";
import { BLOCK_M, BLOCKS_OUT, drawRoads, EAST_WEST_STREETS, EDGE_M, RIVER_EAST_M } from "./town-roads";

const SAMPLE_TOWN_NAME = "Vila Palmeira";

/** Open country in Paraná: the town is made up. */
const ORIGIN = { lat: -25.33, lon: -50.29 };
const SETBACK_M = 13;
const LOTS_PER_BLOCK = 4;

/** What fills a whole block, keyed by the column and row of its south-west corner. */
const GROUNDS: Record<string, Tags | undefined> = {
  "0 0": { leisure: "park", name: "Praça da Matriz" },
  "2 2": { leisure: "stadium", name: "Estádio Municipal" },
  "-3 1": { amenity: "school", name: "Escola Monteiro Lobato" },
  "1 -3": { amenity: "hospital", name: "Hospital Santa Casa" },
};

/** What stands in a block's first lot. */
const PLACES: Record<string, Tags | undefined> = {
  "0 1": { amenity: "place_of_worship", name: "Igreja Matriz" },
  "-1 0": { amenity: "townhall", name: "Prefeitura" },
  "1 0": { amenity: "pharmacy", name: "Farmácia Central" },
  "3 0": { amenity: "fuel", name: "Posto da Ponte" },
  "0 -4": { amenity: "fuel", name: "Posto do Trevo" },
  "-2 -1": { shop: "supermarket", name: "Supermercado Pinheiro" },
  "0 -1": { shop: "bakery", name: "Padaria Pão Quente" },
  "1 -1": { tourism: "hotel", name: "Hotel Araucária" },
  "-2 2": { amenity: "restaurant", name: "Churrascaria do Gaúcho" },
  "-1 -3": { amenity: "bus_station", name: "Rodoviária" },
};

/** Two rows of buildings, facing the streets south and north. Numbers count metres along the street, as in Brazil. */
function drawBlock(plan: TownPlan, column: number, row: number): void {
  const [west, south] = [column * BLOCK_M + SETBACK_M, row * BLOCK_M + SETBACK_M];
  const sideM = BLOCK_M - 2 * SETBACK_M;
  const grounds = GROUNDS[`${column} ${row}`];
  if (grounds) return plan.rectangle([west, south], [west + sideM, south + sideM], grounds);

  const lotM = sideM / LOTS_PER_BLOCK;
  const tallestLevels = Math.max(2, Math.round(12 - 4 * Math.hypot(column + 0.5, row + 0.5)));
  for (let lot = 0; lot < 2 * LOTS_PER_BLOCK; lot++) {
    const side = lot % 2;
    const left = west + (lot >> 1) * lotM;
    // Irregular, but the same in every run.
    const variation = Math.abs(Math.sin(column * 12.9 + row * 78.2 + lot * 2.1));
    const depthM = 16 + 18 * variation;
    const bottom = side ? south + sideM - depthM : south;
    plan.rectangle([left + 2, bottom], [left + lotM - 2, bottom + depthM], {
      building: "yes",
      "building:levels": String(Math.ceil(tallestLevels * variation ** 2) || 1),
      "addr:street": EAST_WEST_STREETS[row + BLOCKS_OUT + side],
      "addr:housenumber": String(10 * Math.round((left + EDGE_M) / 10) + 5 * side),
      "addr:city": SAMPLE_TOWN_NAME,
      ...(lot === 0 && PLACES[`${column} ${row}`]),
    });
  }
}

function drawLandscape(plan: TownPlan): void {
  const course = Array.from({ length: 81 }, (_, i) => 2000 - 50 * i);
  // It meanders, but passes straight under both bridges.
  const bank = (asideM: number) =>
    course.map((northM): Spot => [
      RIVER_EAST_M + asideM + 70 * Math.sin((Math.PI * northM) / 500) ** 3,
      northM,
    ]);
  const shore = [...bank(-18), ...bank(18).reverse()];
  plan.line(bank(0), { waterway: "river", name: "Rio das Palmeiras" });
  plan.line([...shore, shore[0]], { natural: "water", water: "river" });
  plan.rectangle([-EDGE_M - 20, -EDGE_M - 20], [EDGE_M + 20, EDGE_M + 20], { landuse: "residential" });
  plan.line(oval([290, 720], 250, 190), { leisure: "park", name: "Parque das Águas" });
  plan.line(oval([310, 740], 120, 70), { natural: "water", name: "Lago Azul" });
  plan.line(oval([-950, 300], 380, 620), { natural: "wood" });
  plan.point([1410, 520], { tourism: "viewpoint", name: "Mirante da Serra" });
  plan.point([10, 10], { place: "town", name: SAMPLE_TOWN_NAME, population: "9400" });
  plan.point([-60, -170], { place: "suburb", name: "Centro" });
  plan.point([-300, 410], { place: "suburb", name: "Jardim dos Ipês" });
}

/** Writes a small made-up town as an .osm.pbf file, for trying the app with no map data at hand. */
export function writeSampleTown(file: string): void {
  const plan = new TownPlan(ORIGIN);
  drawRoads(plan);
  drawLandscape(plan);
  for (let column = -BLOCKS_OUT; column < BLOCKS_OUT; column++) {
    for (let row = -BLOCKS_OUT; row < BLOCKS_OUT; row++) drawBlock(plan, column, row);
  }
  plan.save(file);
}
