import { splitWords } from "./words";

/** Searches a short list, such as contacts or recents: each typed word must be, or start, a word of the item. */
export function listFilter<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (typed: string) => Item[] {
  let haystacks: string[] | undefined;
  return (typed) => {
    if (typed === "") return [...items];
    haystacks ??= items.map((item) =>
      splitWords(textOf(item))
        .map(({ plain, key }) => ` ${plain} ${key} `)
        .join(""),
    );
    const words = splitWords(typed);
    const fits = (haystack: string): boolean =>
      words.length > 0 &&
      words.every(({ plain, key }) => haystack.includes(` ${plain}`) || haystack.includes(` ${key} `));
    return items.filter((_, i) => fits(haystacks![i]));
  };
}
