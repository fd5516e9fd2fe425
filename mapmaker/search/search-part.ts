import type { Bounds, LatLon } from "@/lib/geo/coordinates";
import { lineLengthM, measureLine, pointAlong } from "@/lib/geo/measured-line";
import type { OsmWay, Tags } from "../osm/osm-elements";
import type { BuildContext, PackagePart } from "../package-part";
import { AreaMap, type Settlement, settlementOf } from "./area-map";
import { BoundaryCollector } from "./boundaries";
import { centreOf, emptyBox, growBox } from "./boxes";
import { FeatureSpill } from "./feature-spill";
import { cepOf, houseNumbersOf, namesOf, placeOf, splitValues, streetWeight } from "./search-tags";
import { writeIndex } from "./write-index";

interface Shape {
  lats: number[];
  lons: number[];
  bounds: Bounds;
}

function isDestination(tags: Tags): boolean {
  return tags["addr:housenumber"] !== undefined || placeOf(tags) !== undefined;
}

function isNamedStreet(tags: Tags): boolean {
  return (tags.name ?? tags.ref) !== undefined && streetWeight(tags) > 0;
}

/** The part of a way that the file has. */
function shapeOf(way: OsmWay): Shape | undefined {
  const lats = way.lats.filter(Number.isFinite);
  const lons = way.lons.filter(Number.isFinite);
  if (lats.length === 0) return undefined;
  const bounds = emptyBox();
  for (let i = 0; i < lats.length; i++) growBox(bounds, lats[i], lons[i]);
  return { lats, lons, bounds };
}

/** Streets, house numbers, CEPs, places, towns and neighbourhoods. docs/search.md describes the tables. */
export function createSearchPart(context: BuildContext): PackagePart {
  const spill = new FeatureSpill(context.scratchDir);
  const boundaries = new BoundaryCollector();
  const settlements: Settlement[] = [];
  const addressTowns = new Map<string, LatLon & { count: number }>();
  /** A mall or campus drawn as a multipolygon, by the first way of its outline. */
  const outlinedPlaces = new Map<number, Tags>();

  function addDestination(tags: Tags, { lat, lon }: LatLon): void {
    const cep = cepOf(tags);
    const [streetName] = splitValues(tags["addr:street"] ?? tags["addr:place"]);
    const houses = streetName ? houseNumbersOf(tags) : [];
    for (const house of houses) spill.add({ kind: "street", names: streetName, lat, lon, cep, house });
    const place = placeOf(tags);
    if (place) {
      const street = houses.length > 0 ? `${streetName}, ${houses[0].number}${houses[0].letter}` : streetName;
      spill.add({ ...place, lat, lon, cep: houses.length > 0 ? null : cep, street });
    }
    noteTown(tags, { lat, lon });
  }

  function noteTown(tags: Tags, point: LatLon): void {
    const name = tags["addr:city"];
    if (!name) return;
    const town = addressTowns.get(name) ?? { ...point, count: 0 };
    town.count++;
    addressTowns.set(name, town);
  }

  function addStreet(tags: Tags, { lats, lons, bounds }: Shape): void {
    if (lats.length < 2) return;
    const line = measureLine(lats, lons);
    const { lat, lon } = pointAlong(line, lineLengthM(line) / 2);
    const way = { bounds, weightM: 1 + lineLengthM(line) * streetWeight(tags) };
    const names = namesOf(tags);
    if (names) spill.add({ kind: "street", names, lat, lon, cep: cepOf(tags), way });
    for (const ref of splitValues(tags.ref))
      spill.add({ kind: "street", names: ref, lat, lon, cep: null, way });
    noteTown(tags, { lat, lon });
  }

  return {
    relation(relation) {
      boundaries.relation(relation);
      const outline = relation.members.find(({ type, role }) => type === "way" && role === "outer");
      if (outline && relation.tags.type === "multipolygon" && isDestination(relation.tags)) {
        outlinedPlaces.set(outline.ref, relation.tags);
      }
    },

    wantsWay: (id, tags) =>
      isNamedStreet(tags) || isDestination(tags) || boundaries.wantsWay(id) || outlinedPlaces.has(id),

    node(node) {
      const settlement = settlementOf(node.tags, node);
      if (settlement) settlements.push(settlement);
      else addDestination(node.tags, node);
    },

    way(way) {
      boundaries.way(way);
      const shape = shapeOf(way);
      if (!shape) return;
      if (isNamedStreet(way.tags)) addStreet(way.tags, shape);
      else addDestination(way.tags, centreOf(shape.bounds));
      const outlined = outlinedPlaces.get(way.id);
      if (outlined) addDestination(outlined, centreOf(shape.bounds));
    },

    write() {
      const named = [...addressTowns].sort(([, a], [, b]) => b.count - a.count);
      const lastResorts = named.flatMap(([name, point]) => settlementOf({ name }, point, "town") ?? []);
      const areas = new AreaMap(boundaries.closedBoundaries(), settlements, lastResorts);
      for (const { id, townId, names, lat, lon } of areas.areas) {
        spill.add({ kind: id === townId ? "town" : "district", names, lat, lon, cep: null, areaId: id });
      }
      writeIndex(context, spill, areas);
      spill.database.close();
    },
  };
}
