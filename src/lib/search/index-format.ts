import type { LatLon } from "../geo/coordinates";
import { CATEGORIES, type Category } from "./categories";
import { foldSpelling } from "./letters";
import { isNumeric, splitName, type Word } from "./words";

// What the compiler and the phone must agree on. docs/search.md describes the tables.

export type EntryKind = "street" | "place" | "town" | "district" | Category;

/** Packages store the position. */
export const ENTRY_KINDS: readonly EntryKind[] = ["street", "place", "town", "district", ...CATEGORIES];

export function isCategory(kind: EntryKind): kind is Category {
  return ENTRY_KINDS.indexOf(kind) > ENTRY_KINDS.indexOf("district");
}

/** Coordinates are stored as whole numbers of about a metre. */
export const UNITS_PER_DEGREE = 100_000;
export const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

/** Between the names of one entry; the first is the one shown. */
export const NAME_SEPARATOR = ";";

/** Each entry holds the term of its cell in both grids. */
export const FINE_CELL_DEG = 0.03;
export const COARSE_CELL_DEG = 0.5;

// A term that is not a word starts with an underscore, so no typed text can match it.
export const streetTypeTerm = (streetType: number): string => `_t${streetType}`;
export const kindTerm = (kind: EntryKind): string => `_k${ENTRY_KINDS.indexOf(kind)}`;
export const wordCountTerm = (count: number): string => `_n${count}`;
export const prefixTerm = (letters: string): string => `_p${letters}`;

/** The cell that holds the point, or one a few rows and columns from it. */
export function cellTerm({ lat, lon }: LatLon, cellDeg: number, rowsNorth = 0, columnsEast = 0): string {
  const row = Math.floor((lat + 180) / cellDeg) + rowsNorth;
  const column = Math.floor((lon + 360) / cellDeg) + columnsEast;
  return `_${cellDeg === FINE_CELL_DEG ? "f" : "c"}${row.toString(36)}_${column.toString(36)}`;
}

/** A half-typed "XV" or "Dr" starts the word as it is written, not its key. */
export function spellingsOf({ key, plain }: Word): string[] {
  return key === plain || isNumeric(plain) ? [key] : [key, foldSpelling(plain)];
}

/** The terms that find an entry by its names and kind. */
export function labelTerms(names: string, kind: EntryKind): string[] {
  const terms = new Set(isCategory(kind) ? [kindTerm(kind)] : []);
  for (const name of names.split(NAME_SEPARATOR)) {
    const { streetType, words } = splitName(name);
    if (streetType >= 0) terms.add(streetTypeTerm(streetType));
    terms.add(wordCountTerm(words.length));
    for (const spelling of words.flatMap(spellingsOf)) terms.add(spelling);
  }
  return [...terms];
}
