import { CATEGORIES, type Category, CATEGORY_TERMS } from "@/lib/search/categories";
import { type EntryKind, NAME_SEPARATOR } from "@/lib/search/index-format";
import type { Tags } from "../osm/osm-elements";

const CATEGORY_BY_TAG = new Map(
  CATEGORIES.flatMap((category) =>
    CATEGORY_TERMS[category].tags.split(" ").map((tag) => [tag, category] as const),
  ),
);
/** A driver looks for these by kind, so they are worth finding without a name. */
const USEFUL_UNNAMED = new Set<EntryKind>([
  "fuel",
  "charging",
  "parking",
  "pharmacy",
  "hospital",
  "police",
  "atm",
  "tyres",
]);

const ANY = /./;
/** The keys that make a named thing a destination, with the values that count. */
const PLACE_KEYS = new Map(
  Object.entries({
    amenity: ANY,
    shop: ANY,
    tourism: ANY,
    leisure: ANY,
    office: ANY,
    craft: ANY,
    healthcare: ANY,
    historic: ANY,
    aeroway: /^(aerodrome|terminal)$/,
    railway: /^station$/,
    natural: /^(beach|peak|cave_entrance)$/,
    waterway: /^waterfall$/,
    highway: /^(services|rest_area)$/,
    place: /^(square|locality|farm|isolated_dwelling|island)$/,
    landuse: /^(residential|commercial|retail|industrial|cemetery|military)$/,
    man_made: /^(works|lighthouse|pier)$/,
    building: ANY,
  }),
);

const STREET_WEIGHTS = new Map([
  ...["motorway", "trunk", "primary", "secondary", "tertiary"].map((highway) => [highway, 1] as const),
  ...["unclassified", "residential", "living_street", "road"].map((highway) => [highway, 1] as const),
  ...["service", "track", "pedestrian"].map((highway) => [highway, 0.3] as const),
]);
const LINK_WEIGHT = 0.1;
const OTHER_NAME_KEYS = [
  "name:pt",
  "short_name",
  "alt_name",
  "loc_name",
  "official_name",
  "old_name",
  "brand",
  "iata",
];
/** What mappers call a slip road, which nobody searches for. */
const NOT_A_NAME = /^(retorno|acesso|rotat[oó]ria|al[cç]a de acesso|(rua )?sem (nome|denomina[cç][aã]o))$/i;
const MAX_NAME_LENGTH = 120;

function tidyName(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, MAX_NAME_LENGTH);
}

export function splitValues(text: string | undefined): string[] {
  return text ? text.split(";").map(tidyName).filter(Boolean) : [];
}

/** The name, then the others that it goes by; "" when it has none. */
export function namesOf(tags: Tags): string {
  const names = splitValues(tags.name ?? tags.brand).filter((name) => !NOT_A_NAME.test(name));
  if (names.length === 0) return "";
  for (const key of OTHER_NAME_KEYS) if (tags[key]) names.push(...splitValues(tags[key]));
  return [...new Set(names)].join(NAME_SEPARATOR);
}

/** How well a metre of this way stands for its street; 0 when it is no street. */
export function streetWeight({ highway, area }: Tags): number {
  if (!highway || area === "yes") return 0;
  return STREET_WEIGHTS.get(highway) ?? (highway.endsWith("_link") ? LINK_WEIGHT : 0);
}

/** A place's kind and names, or undefined for what is no destination. */
export function placeOf(tags: Tags): { kind: EntryKind; names: string } | undefined {
  let isPlace = tags.highway === "pedestrian" && tags.area === "yes";
  let category: Category | undefined;
  for (const key in tags) {
    const value = tags[key] ?? "";
    if (!PLACE_KEYS.get(key)?.test(value)) continue;
    isPlace = true;
    category ??= CATEGORY_BY_TAG.get(`${key}=${value}`);
  }
  if (!isPlace) return undefined;
  const names = namesOf(tags);
  // Plots of land are often named by a code such as "G3L6".
  if (tags.landuse && !/\p{L}{3}/u.test(names)) return undefined;
  // Most aerodromes are farm strips; "aeroporto" means one with flights.
  if (tags.aeroway === "aerodrome" && !tags.iata) category = undefined;
  if (names) return { kind: category ?? "place", names };
  const isOpenToAll = tags.access === undefined || tags.access === "yes";
  if (!category || !USEFUL_UNNAMED.has(category) || !isOpenToAll) return undefined;
  return { kind: category, names: CATEGORY_TERMS[category].phrases.split(",")[0] };
}

/** "977 B" gives 977B, "529;477" both numbers, "860, loja 4" only 860, and "s/n" none. */
export function houseNumbersOf(tags: Tags): { number: number; letter: string }[] {
  return splitValues(tags["addr:housenumber"]).flatMap((text) => {
    const parts = /^(\d{1,5})(?:[ -]?([a-z])\b|\b)/i.exec(text.replace(/^(\d{1,2})\.(\d{3})\b/, "$1$2"));
    return parts ? [{ number: Number(parts[1]), letter: parts[2]?.toUpperCase() ?? "" }] : [];
  });
}

export function cepOf(tags: Tags): number | null {
  const digits = (tags["addr:postcode"] ?? tags.postal_code)?.split(";")[0].replace(/\D/g, "");
  return digits?.length === 8 ? Number(digits) : null;
}
