import Flatbush from "flatbush";
import type { LatLon } from "@/lib/geo/coordinates";
import type { OnlinePlace } from "@/types/api";

const SMALL_WORDS = new Set(["", "da", "das", "de", "do", "dos", "e"]);
const KEY_CHARS = 3;
/** As many as a small integer holds. */
const START_BITS = 30;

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
  /** Stands for this start, and for any others that happen to share it. */
  bit: number;
  entries: Entry[];
  /** For each entry, the bits of all its starts. They rule most entries out unread: reading one misses the CPU's cache. */
  bitsByEntry: number[];
  /** Built at the first search. */
  tree?: Flatbush;
}

const bitsOf = (shelves: readonly Shelf[]) => shelves.reduce((bits, { bit }) => bits | bit, 0);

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
    const shelves = [...new Set(words.map((word) => this.shelfOf(word) ?? this.addShelf(word)))];
    const bits = bitsOf(shelves);
    for (const shelf of shelves) {
      shelf.entries.push(entry);
      shelf.bitsByEntry.push(bits);
    }
  }

  nearest(text: string, { lat, lon }: LatLon, limit: number): OnlinePlace[] {
    const typed = wordsOf(text);
    const shelves = typed.flatMap((word) => this.shelfOf(word) ?? []);
    const [smallest] = shelves.sort((a, b) => a.entries.length - b.entries.length);
    if (!smallest || shelves.length < typed.length) return [];

    const { entries, bitsByEntry } = smallest;
    const typedBits = bitsOf(shelves);
    const needles = typed.map((word) => (word.length < KEY_CHARS ? ` ${word} ` : ` ${word}`));
    const hasEveryWord = (i: number) =>
      (bitsByEntry[i] & typedBits) === typedBits &&
      needles.every((needle) => entries[i].words.includes(needle));
    smallest.tree ??= treeOf(entries);
    return smallest.tree
      .neighbors(lon * EAST_SCALE, lat, limit, Infinity, hasEveryWord)
      .map((i) => entries[i].place);
  }

  private shelfOf(word: string): Shelf | undefined {
    return this.shelves.get(word.slice(0, KEY_CHARS));
  }

  private addShelf(word: string): Shelf {
    const shelf = { bit: 1 << (this.shelves.size % START_BITS), entries: [], bitsByEntry: [] };
    this.shelves.set(word.slice(0, KEY_CHARS), shelf);
    return shelf;
  }
}
