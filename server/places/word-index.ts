import Flatbush from "flatbush";
import type { LatLon } from "@/lib/geo/coordinates";
import type { OnlinePlace } from "@/types/api";

const SMALL_WORDS = new Set(["", "da", "das", "de", "do", "dos", "e"]);
const KEY_CHARS = 3;

function wordsOf(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9\s,;/-]/g, "")
    .split(/[\s,;/-]+/)
    .filter((word) => !SMALL_WORDS.has(word));
}

/** A degree of longitude against one of latitude, within a tenth anywhere in Brazil. */
const EAST_SCALE = 0.92;

interface Entry {
  place: OnlinePlace;
  /** A space before each word and after the last. */
  words: string;
}

/** The places that have a word with one start. */
interface Shelf {
  entries: Entry[];
  /** Built at the first search. */
  tree?: Flatbush;
}

function treeOf(entries: readonly Entry[]): Flatbush {
  const tree = new Flatbush(entries.length);
  for (const { place } of entries) tree.add(place.lon * EAST_SCALE, place.lat);
  tree.finish();
  return tree;
}

/** Finds places by the starts of their words, in any order. A typed word under three letters must be whole. */
export class WordIndex {
  private readonly shelves = new Map<string, Shelf>();

  /** All places are added before the first search. */
  add(place: OnlinePlace): void {
    const words = wordsOf(`${place.name} ${place.address}`);
    const entry = { place, words: ["", ...words, ""].join(" ") };
    for (const start of new Set(words.map((word) => word.slice(0, KEY_CHARS)))) {
      const shelf = this.shelves.get(start);
      if (shelf) shelf.entries.push(entry);
      else this.shelves.set(start, { entries: [entry] });
    }
  }

  nearest(text: string, { lat, lon }: LatLon, limit: number): OnlinePlace[] {
    const typed = wordsOf(text);
    const shelves = typed.map((word): Shelf => this.shelves.get(word.slice(0, KEY_CHARS)) ?? { entries: [] });
    const [smallest] = shelves.sort((a, b) => a.entries.length - b.entries.length);
    if (!smallest?.entries.length) return [];

    const { entries } = smallest;
    const needles = typed.map((word) => (word.length < KEY_CHARS ? ` ${word} ` : ` ${word}`));
    const hasEveryWord = (i: number) => needles.every((needle) => entries[i].words.includes(needle));
    smallest.tree ??= treeOf(entries);
    return smallest.tree
      .neighbors(lon * EAST_SCALE, lat, limit, Infinity, hasEveryWord)
      .map((i) => entries[i].place);
  }
}
