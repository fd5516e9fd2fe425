import type { Database } from "better-sqlite3";
import { prefixTerm } from "@/lib/search/index-format";

/** FTS5 merges this many entries for "prefix*" in well under a millisecond. */
const COMMON_ENTRY_COUNT = 4000;
/** Up to this many words can be asked for one by one. */
const MAX_LISTED_WORDS = 12;

/**
 * For "mar*" FTS5 would first merge every Maria and Marechal in the country. So each common start of a
 * word gets an expression that it can skip through: the list of its words, or a term of its own.
 */
export class CommonPrefixes {
  private readonly entryCounts = new Map<string, number>();
  private readonly withOwnTerm = new Set<string>();

  count(terms: readonly string[], entryCount: number): void {
    for (const term of terms) {
      if (!term.startsWith("_")) this.entryCounts.set(term, (this.entryCounts.get(term) ?? 0) + entryCount);
    }
  }

  /** Call it once, after all the counting. */
  write(output: Database): void {
    const insert = output.prepare("INSERT INTO search_prefixes VALUES (?, ?)");
    const divide = (words: readonly string[], length: number): void => {
      const byPrefix = new Map<string, string[]>();
      for (const word of words) {
        if (word.length < length) continue;
        const prefix = word.slice(0, length);
        if (!byPrefix.get(prefix)?.push(word)) byPrefix.set(prefix, [word]);
      }
      for (const [prefix, group] of byPrefix) {
        if (group.reduce((sum, word) => sum + this.entryCounts.get(word)!, 0) < COMMON_ENTRY_COUNT) continue;
        const isListed = group.length <= MAX_LISTED_WORDS;
        if (!isListed) this.withOwnTerm.add(prefix);
        insert.run(prefix, isListed ? group.join(" OR ") : prefixTerm(prefix));
        divide(group, length + 1);
      }
    };
    divide([...this.entryCounts.keys()], 1);
    this.entryCounts.clear();
  }

  /** The prefix terms that an entry with these terms must hold too. */
  termsFor(terms: readonly string[]): string[] {
    const added: string[] = [];
    for (const term of terms) {
      for (let length = 1; length <= term.length && this.withOwnTerm.has(term.slice(0, length)); length++) {
        added.push(prefixTerm(term.slice(0, length)));
      }
    }
    return added;
  }
}
