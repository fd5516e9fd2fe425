import type { Tags } from "../osm/osm-elements";
import { bend, oval, type Spot, type TownPlan } from "./town-plan";

export const BLOCK_M = 120;
/** Blocks on each side of the two avenues, which cross at the origin. */
export const BLOCKS_OUT = 4;
export const EDGE_M = BLOCK_M * BLOCKS_OUT;
export const RIVER_EAST_M = 700;

/** South to north. */
export const EAST_WEST_STREETS = [
  "Rua das Araucárias",
  "Rua São João",
  "Rua Tiradentes",
  "Rua XV de Novembro",
  "Avenida Brasil",
  "Rua Sete de Setembro",
  "Rua Castro Alves",
  "Rua da Conceição",
  "Rua dos Ipês",
];
/** West to east. */
const NORTH_SOUTH_STREETS = [
  "Rua do Pinhão",
  "Rua Anita Garibaldi",
  "Rua Rui Barbosa",
  "Rua Dom Pedro II",
  "Avenida Santos Dumont",
  "Rua Marechal Deodoro",
  "Rua Machado de Assis",
  "Rua das Flores",
  "Rua Beira-Rio",
];

const AVENUE = { highway: "primary", maxspeed: "50", lanes: "4", surface: "asphalt" };
const HIGHWAY = {
  highway: "motorway",
  ref: "BR-499",
  name: "Rodovia das Palmeiras",
  maxspeed: "100",
  lanes: "2",
};
const RAMP = { highway: "motorway_link", oneway: "yes", maxspeed: "60" };

/** The streets beside each avenue are a one-way pair. */
function streetTags(name: string, blocksFromAvenue: number): Tags {
  if (Math.abs(blocksFromAvenue) === 1) {
    return { highway: "tertiary", name, maxspeed: "40", oneway: blocksFromAvenue < 0 ? "yes" : "-1" };
  }
  return { highway: "residential", name, surface: name === "Rua do Pinhão" ? "dirt" : "asphalt" };
}

function drawGrid(plan: TownPlan): void {
  const offsets = EAST_WEST_STREETS.map((_, i) => (i - BLOCKS_OUT) * BLOCK_M);
  const axes: [string[], (along: number, across: number) => Spot][] = [
    [EAST_WEST_STREETS, (along, across) => [along, across]],
    [NORTH_SOUTH_STREETS, (along, across) => [across, along]],
  ];
  const approaches = axes.map(([names, spot]) => {
    names.forEach((name, i) => {
      if (i !== BLOCKS_OUT)
        plan.line(
          offsets.map((along) => spot(along, offsets[i])),
          streetTags(name, i - BLOCKS_OUT),
        );
    });
    // Each avenue is split so that the last block before the crossing can carry turn lanes.
    const avenue = { ...AVENUE, name: names[BLOCKS_OUT] };
    return [-1, 1].map((side) => {
      plan.line(
        offsets.filter((along) => along * side > 0).map((along) => spot(along, 0)),
        avenue,
      );
      const lanes = { lanes: "5", "lanes:forward": "3", "turn:lanes:forward": "left|through|right" };
      return plan.line([spot(side * BLOCK_M, 0), [0, 0]], { ...avenue, ...lanes });
    });
  });
  const crossing = plan.point([0, 0], { highway: "traffic_signals" });
  plan.relation({ type: "restriction", restriction: "no_u_turn" }, [
    { type: "way", ref: approaches[0][0], role: "from" },
    { type: "node", ref: crossing, role: "via" },
    { type: "way", ref: approaches[0][0], role: "to" },
  ]);
  plan.point([3 * BLOCK_M, 0], { highway: "speed_camera", maxspeed: "50" });
  plan.point([-2 * BLOCK_M, 2 * BLOCK_M], { traffic_calming: "hump" });
}

/** South of town: a roundabout, then an interchange where the avenue bridges the highway. */
function drawInterchange(plan: TownPlan): void {
  const avenue = { ...AVENUE, name: NORTH_SOUTH_STREETS[BLOCKS_OUT] };
  plan.line(oval([0, -660], 25, 25), { highway: "primary", junction: "roundabout" });
  plan.line(
    [
      [0, -EDGE_M],
      [0, -635],
    ],
    avenue,
  );
  plan.line(bend([25, -660], [EDGE_M, -660], [EDGE_M, -EDGE_M]), {
    highway: "tertiary",
    name: "Avenida do Contorno",
  });
  plan.line(bend([-25, -660], [-EDGE_M, -660], [-EDGE_M, -EDGE_M]), {
    highway: "tertiary",
    name: "Avenida dos Tropeiros",
  });
  plan.line(
    [
      [0, -685],
      [0, -900],
      [0, -960],
    ],
    avenue,
  );
  plan.line(
    [
      [0, -960],
      [0, -1040],
    ],
    { ...avenue, bridge: "yes", layer: "1" },
  );
  plan.line(
    [
      [0, -1040],
      [0, -1100],
    ],
    avenue,
  );

  // Eastbound keeps to the south, and westbound to the north.
  for (const heading of [1, -1]) {
    const at = (alongM: number, outM = 0): Spot => [heading * alongM, -1000 - heading * (12 + outM)];
    const riverAlongM = heading * RIVER_EAST_M;
    const cuts = [-2200, -900, -450, 450, 2200, riverAlongM - 40, riverAlongM + 40].sort((a, b) => a - b);
    cuts.slice(1).forEach((to, i) => {
      const lanes = to === -450 && { lanes: "3", "turn:lanes": "through|through|slight_right" };
      plan.line([at(cuts[i]), at(to)], {
        ...HIGHWAY,
        ...lanes,
        bridge: to === riverAlongM + 40 ? "yes" : undefined,
      });
    });
    plan.point(at(-450), { highway: "motorway_junction", ref: "112" });
    plan.line(bend(at(-450), at(-200, 88), at(0, 88)), { ...RAMP, destination: "Vila Palmeira;Centro" });
    plan.line(bend(at(0, 88), at(200, 88), at(450)), { ...RAMP, "destination:ref": HIGHWAY.ref });
    // A retorno at each end, so that every road leads everywhere.
    plan.line(bend(at(2200), at(2280, -12), at(2200, -24)), { ...RAMP, maxspeed: "30" });
  }
}

function drawOutskirts(plan: TownPlan): void {
  const avenue = { ...AVENUE, name: EAST_WEST_STREETS[BLOCKS_OUT] };
  const [westBank, eastBank]: Spot[] = [
    [RIVER_EAST_M - 50, 0],
    [RIVER_EAST_M + 50, 0],
  ];
  plan.line([[EDGE_M, 0], westBank], avenue);
  plan.line([westBank, eastBank], { ...avenue, bridge: "yes", layer: "1" });
  plan.line(bend(eastBank, [1200, 0], [1400, 500]), {
    highway: "secondary",
    name: "Estrada do Mirante",
    maxspeed: "60",
  });
  plan.line(bend([0, EDGE_M], [0, 1000], [-700, 1200]), {
    highway: "unclassified",
    name: "Estrada da Colônia",
    surface: "gravel",
  });
}

export function drawRoads(plan: TownPlan): void {
  drawGrid(plan);
  drawInterchange(plan);
  drawOutskirts(plan);
}
