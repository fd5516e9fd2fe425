import { createRequire } from "node:module";
import type * as MaterialIcons from "@mdi/js";
import { MAP_COLORS, POI_DISC_COLORS } from "@/lib/map-style/map-colors";
import { ALERT_ICONS, POI_GROUP_BY_KIND, type PoiKind } from "@/lib/map-style/tile-schema";

/** SVG content in a box of whole points. */
export interface Icon {
  name: string;
  width: number;
  height: number;
  svg: string;
}

type SymbolName = keyof typeof MaterialIcons;

const SYMBOL_BY_POI: Record<PoiKind, SymbolName> = {
  fuel: "mdiGasStation",
  charging: "mdiEvStation",
  parking: "mdiParking",
  repair: "mdiWrench",
  toll: "mdiBoomGate",
  airport: "mdiAirplane",
  bus: "mdiBus",
  train: "mdiTrain",
  hotel: "mdiBed",
  hospital: "mdiHospital",
  pharmacy: "mdiPill",
  mall: "mdiShopping",
  market: "mdiCart",
  restaurant: "mdiSilverwareForkKnife",
  cafe: "mdiCoffee",
  park: "mdiTree",
  beach: "mdiBeach",
  stadium: "mdiSoccer",
  museum: "mdiPalette",
  theatre: "mdiDramaMasks",
  sight: "mdiStar",
  school: "mdiSchool",
  worship: "mdiHandsPray",
  police: "mdiPoliceBadge",
  government: "mdiBank",
  bank: "mdiCurrencyUsd",
};

function disc(name: string, size: number, color: string, symbol: SymbolName): Icon {
  // Loaded here and as CommonJS: importing its 7,000 names would slow the start of every command.
  const symbols = createRequire(import.meta.url)("@mdi/js") as typeof MaterialIcons;
  const middle = size / 2;
  const symbolSize = 0.58 * size;
  const corner = middle - symbolSize / 2;
  const svg = `<circle cx="${middle}" cy="${middle}" r="${middle - 1}" fill="${color}" stroke="#fff" stroke-width="${size / 16}"/>
    <path transform="translate(${corner} ${corner}) scale(${symbolSize / 24})" fill="#fff" d="${symbols[symbol]}"/>`;
  return { name, width: size, height: size, svg };
}

function shield(name: string, outline: string): Icon {
  const svg = `<path d="${outline}" fill="#fff" stroke="#4a5260" stroke-width="1.1" stroke-linejoin="round"/>`;
  return { name, width: 30, height: 30, svg };
}

function arrow(scheme: keyof typeof MAP_COLORS): Icon {
  const svg = `<path d="M1 4.2h9V1.5L16 5l-6 3.5V5.8H1z" fill="${MAP_COLORS[scheme].arrow}"/>`;
  return { name: `one-way-${scheme}`, width: 17, height: 10, svg };
}

export function mapIcons(): Icon[] {
  const kinds = Object.keys(SYMBOL_BY_POI) as PoiKind[];
  return [
    ...kinds.map((kind) => disc(kind, 22, POI_DISC_COLORS[POI_GROUP_BY_KIND[kind]], SYMBOL_BY_POI[kind])),
    disc(ALERT_ICONS.speedCamera, 28, "#1e3a6e", "mdiCamera"),
    disc(ALERT_ICONS.roadClosed, 28, "#c62828", "mdiMinusThick"),
    // After the road signs: a crest for federal highways, a plain plate for the states'.
    shield(
      "shield-federal",
      "M15 1Q10 4 4.5 2L1.5 6Q3.5 10 2 16 1 26 15 29 29 26 28 16 26.5 10 28.5 6L25.5 2Q20 4 15 1z",
    ),
    shield("shield-state", "M8 3h14l6 6v15q0 3-3 3H5q-3 0-3-3V9z"),
    arrow("day"),
    arrow("night"),
  ];
}
