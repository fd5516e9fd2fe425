import type { LatLon } from "../geo/coordinates";
import type { TypedHouse } from "./explanation";
import { isCategory } from "./index-format";
import type { Area, Entry, IndexReader } from "./index-reader";
import type { SearchResult } from "./search-result";

/** As Brazilians write it: "Centro, Curitiba - PR". */
export function areaText(area: Area | undefined, ownName = ""): string {
  if (!area) return "";
  const names = [...new Set([area.name, area.townName])].filter((name) => name && name !== ownName);
  return [names.join(", "), area.state].filter(Boolean).join(" - ");
}

export function pointOf({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}

export function describeEntry(reader: IndexReader, entry: Entry): SearchResult {
  const { kind, names, street } = entry;
  const isArea = kind === "town" || kind === "district";
  const area = areaText(reader.area(entry.areaId), isArea ? names[0] : "");
  return {
    kind: kind === "street" ? "street" : isArea ? "town" : "place",
    name: names[0],
    address: [street, area].filter(Boolean).join(" - "),
    ...pointOf(entry),
    ...(isCategory(kind) && { category: kind }),
  };
}

export function describeHouse(
  reader: IndexReader,
  streetName: string,
  house: TypedHouse,
  spot: LatLon & { areaId: number },
  isExact: boolean,
): SearchResult {
  return {
    kind: "address",
    name: `${streetName}, ${house.number}${house.letter}`,
    address: areaText(reader.area(spot.areaId)),
    ...pointOf(spot),
    ...(!isExact && { isApproximate: true }),
  };
}
