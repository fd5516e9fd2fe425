import { type Bounds, distanceM, type LatLon, METRES_PER_DEGREE } from "@/lib/geo/coordinates";
import type { House } from "@/lib/search/house-list";
import { type EntryKind, NAME_SEPARATOR } from "@/lib/search/index-format";
import type { PostcodeSpot } from "@/lib/search/index-reader";
import type { AreaMap } from "./area-map";
import { boxAround, centreOf, gapM, growBox } from "./boxes";
import type { NameGroup } from "./feature-spill";

export interface NewEntry extends LatLon {
  kind: EntryKind;
  names: string;
  street: string;
  areaId: number;
  houses: House[];
  postcodes: Omit<PostcodeSpot, "entryId">[];
}

type Feature = NameGroup[number];

interface Street {
  streetType: number;
  bounds: Bounds;
  features: Feature[];
}

/** A street goes on past a square, a railway or a stretch with no name. */
const STREET_GAP_M = 350;
/** An address may give the wrong street type, but only for a street that is close by. */
const OTHER_TYPE_GAP_M = 80;
/** A shop is often mapped twice, as a point and as its building. */
const SAME_PLACE_M = 60;
const MAX_NAMES = 6;

function grow(box: Bounds, { south, west, north, east }: Bounds): void {
  growBox(box, south, west);
  growBox(box, north, east);
}

/** Adds the feature to the streets of its type that it touches, which it joins into one. */
function joinStreet(streets: Street[], feature: Feature): void {
  const bounds = feature.way?.bounds ?? boxAround(feature, 0);
  const touched = streets.filter(
    (street) => street.streetType === feature.streetType && gapM(street.bounds, bounds) < STREET_GAP_M,
  );
  const home: Street | undefined =
    touched.shift() ??
    (feature.house && streets.find((street) => gapM(street.bounds, bounds) < OTHER_TYPE_GAP_M));
  if (!home)
    return void streets.push({ streetType: feature.streetType, bounds: { ...bounds }, features: [feature] });
  home.features.push(feature);
  grow(home.bounds, bounds);
  for (const other of touched) {
    home.features = home.features.concat(other.features);
    grow(home.bounds, other.bounds);
    streets.splice(streets.indexOf(other), 1);
  }
}

/** The middle of a long way near the middle of the street: a spot on the street itself, clear of its junctions. */
function middleOf({ bounds, features }: Street): Feature {
  const centre = centreOf(bounds);
  const cost = (feature: Feature): number =>
    (distanceM(feature, centre) + 200) / Math.min(100, feature.way?.weightM ?? 0.01);
  return features.reduce((best, feature) => (cost(feature) < cost(best) ? feature : best));
}

function streetEntry(street: Street, townId: number, areas: AreaMap): NewEntry {
  const middle = middleOf(street);
  const otherNames = street.features.flatMap(({ names }) =>
    names === middle.names ? [] : names.split(NAME_SEPARATOR).slice(1),
  );
  const houses = new Map<string, House>();
  const byCep = new Map<number, LatLon[]>();
  for (const { house, cep, lat, lon } of street.features) {
    if (cep) byCep.set(cep, [...(byCep.get(cep) ?? []), { lat, lon }]);
    if (!house || houses.has(house.number + house.letter)) continue;
    houses.set(house.number + house.letter, {
      ...house,
      lat,
      lon,
      areaId: areas.areaIdAt({ lat, lon }, townId),
    });
  }
  return {
    kind: "street",
    names: [...new Set([...middle.names.split(NAME_SEPARATOR), ...otherNames])]
      .slice(0, MAX_NAMES)
      .join(NAME_SEPARATOR),
    street: "",
    lat: middle.lat,
    lon: middle.lon,
    areaId: areas.areaIdAt(middle, townId),
    houses: [...houses.values()].sort((a, b) => a.number - b.number),
    postcodes: [...byCep].map(([cep, points]) => {
      const median = points.sort((a, b) => a.lat + a.lon - b.lat - b.lon)[points.length >> 1];
      return { ...median, cep, uses: points.length, areaId: areas.areaIdAt(median, townId) };
    }),
  };
}

function placeEntries(places: Feature[], townId: number, areas: AreaMap): NewEntry[] {
  const entries: NewEntry[] = [];
  places.sort((a, b) => a.lat - b.lat);
  for (const { kind, names, street = "", lat, lon, cep, areaId } of places) {
    let twin: NewEntry | undefined;
    for (
      let i = entries.length - 1;
      i >= 0 && (lat - entries[i].lat) * METRES_PER_DEGREE < SAME_PLACE_M;
      i--
    ) {
      if (!areaId && entries[i].kind === kind && distanceM(entries[i], { lat, lon }) < SAME_PLACE_M)
        twin = entries[i];
    }
    if (twin) {
      twin.street ||= street;
      continue;
    }
    const spot = { lat, lon, areaId: areaId ?? areas.areaIdAt({ lat, lon }, townId) };
    entries.push({
      kind,
      names,
      street,
      ...spot,
      houses: [],
      postcodes: cep ? [{ ...spot, cep, uses: 1 }] : [],
    });
  }
  return entries;
}

/** One entry for each street and place of one name. A street ends at its town's border, as its numbers do. */
export function mergeFeatures(group: NameGroup, areas: AreaMap): NewEntry[] {
  const byTown = new Map<number, Feature[]>();
  for (const feature of group) {
    const townId = areas.townAt(feature)?.id ?? 0;
    const features = byTown.get(townId);
    if (features) features.push(feature);
    else byTown.set(townId, [feature]);
  }
  return [...byTown].flatMap(([townId, features]) => {
    const streets: Street[] = [];
    for (const feature of features) if (feature.way) joinStreet(streets, feature);
    for (const feature of features) if (feature.house) joinStreet(streets, feature);
    const places = features.filter(({ kind }) => kind !== "street");
    return [
      ...streets.map((street) => streetEntry(street, townId, areas)),
      ...placeEntries(places, townId, areas),
    ];
  });
}
