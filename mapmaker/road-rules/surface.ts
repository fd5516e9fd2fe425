import type { Tags } from "../osm/osm-elements";

export interface Surface {
  isUnpaved: boolean;
  capKmh?: number;
}

const PAVED: Surface = { isUnpaved: false };
const UNPAVED: Surface = { isUnpaved: true, capKmh: 40 };

/** The Portuguese words are not OSM's own, but Brazilian mappers use them. */
const SURFACE_KINDS: [values: string, Surface][] = [
  ["asphalt paved concrete chipseal metal asfalto concreto", PAVED],
  ["paving_stones bricks concrete:plates concrete:lanes bloquete", { isUnpaved: false, capKmh: 40 }],
  [
    "sett cobblestone unhewn_cobblestone stone wood paralelepípedo paralelepipedo calçamento",
    { isUnpaved: false, capKmh: 30 },
  ],
  ["unpaved compacted fine_gravel gravel pebblestone laterite saibro cascalho piçarra", UNPAVED],
  ["dirt earth ground soil clay terra", { isUnpaved: true, capKmh: 35 }],
  ["sand mud grass grass_paver rock woodchips dirt/sand areia", { isUnpaved: true, capKmh: 20 }],
];
const SURFACES = new Map(
  SURFACE_KINDS.flatMap(([values, surface]) => values.split(" ").map((value) => [value, surface] as const)),
);

const SMOOTHNESS_CAP_KMH = new Map([
  ["bad", 40],
  ["very_bad", 20],
  ["horrible", 10],
  ["very_horrible", 5],
]);

function surfaceNamed(tag: string): Surface | undefined {
  const first = tag.split(";")[0].trim().toLowerCase();
  return SURFACES.get(first) ?? SURFACES.get(first.split(":")[0]);
}

export function readSurface(tags: Tags): Surface {
  const isDirtTrack = tags.tracktype ? tags.tracktype !== "grade1" : tags.highway === "track";
  const surface = (tags.surface && surfaceNamed(tags.surface)) || (isDirtTrack ? UNPAVED : PAVED);
  const roughCapKmh = SMOOTHNESS_CAP_KMH.get(tags.smoothness ?? "");
  return roughCapKmh ? { ...surface, capKmh: Math.min(roughCapKmh, surface.capKmh ?? Infinity) } : surface;
}
