import type { LatLon } from "../geo/coordinates";
import { findCoordinates } from "../search/coordinates-text";
import type { SearchQuery, SearchResult } from "../search/search-result";
import { findPlusCode, plusCodePoint } from "./grid-codes";
import { findLinks, isMapLink, type LinkContent, readMapLink } from "./map-links";
import { addressesIn } from "./message-address";

/** A bare position has no `address`. */
export type FoundPlace = LatLon & { name?: string; address?: string; isApproximate?: boolean };

export type Located =
  | { status: "found"; place: FoundPlace }
  /** `text` is the part that was looked up, for the user to correct. */
  | { status: "notFound"; text: string; suggestions: SearchResult[] }
  /** A short link: only its own server knows where it leads. */
  | { status: "needsNetwork"; link: string }
  | { status: "needsMap" };

export interface Geocoder {
  /** Absent while there is no map. */
  search?(query: SearchQuery): Promise<SearchResult[]>;
  near?: LatLon;
}

/** The rest of a longer text is not read. */
export const MAX_TEXT_LENGTH = 4000;
const MAX_LOOKUPS = 3;
const SUGGESTION_COUNT = 5;

/** Whether the text is a link or a plus code, which the place index does not read. */
export function isLinkOrCode(text: string): boolean {
  return findLinks(text).length > 0 || findPlusCode(text) !== undefined;
}

async function locatePlusCode(text: string, { search, near }: Geocoder): Promise<LatLon | undefined> {
  const found = findPlusCode(text);
  if (!found) return undefined;
  if (found.isFull) return plusCodePoint(found.code);
  if (!found.locality) return near && plusCodePoint(found.code, near);
  // A short code repeats every degree, so with an unknown town it has no answer.
  const results = await search?.({ text: `${found.locality},`, near });
  const locality = results?.find((result) => result.kind === "town" && !result.isPartialMatch);
  return locality && plusCodePoint(found.code, locality);
}

async function locateAddress(texts: readonly string[], { search, near }: Geocoder): Promise<Located> {
  if (!search) return { status: "needsMap" };
  let suggestions: SearchResult[] = [];
  for (const text of texts.slice(0, MAX_LOOKUPS)) {
    // The comma says that the last word is whole.
    const results = await search({ text: `${text},`, near, limit: SUGGESTION_COUNT });
    if (results.length > 0 && !results[0].isPartialMatch) return { status: "found", place: results[0] };
    if (suggestions.length === 0) suggestions = results;
  }
  return { status: "notFound", text: texts[0] ?? "", suggestions };
}

/** Finds the place in a link, a code, coordinates or a message, with no network. It never guesses. */
export async function locateText(fullText: string, geocoder: Geocoder): Promise<Located> {
  const text = fullText.slice(0, MAX_TEXT_LENGTH).trim();
  const links = findLinks(text);
  const contents = links.filter(isMapLink).map(readMapLink);
  const link: LinkContent = contents.find(({ point }) => point) ?? contents.find(({ query }) => query) ?? {};
  if (link.point) return { status: "found", place: { ...link.point, name: link.name } };

  const words = link.query ?? links.reduce((rest, each) => rest.replace(each, "\n"), text).trim();
  const nearby = { ...geocoder, near: link.viewCentre ?? geocoder.near };
  const point = findCoordinates(words) ?? (await locatePlusCode(words, nearby));
  if (point) return { status: "found", place: point };
  if (findPlusCode(words))
    return geocoder.search ? { status: "notFound", text: words, suggestions: [] } : { status: "needsMap" };

  const hasClosedLink = links.length > 0 && !link.query;
  const [firstLink = ""] = [...links.filter(isMapLink), ...links];
  const needsNetwork: Located = {
    status: "needsNetwork",
    link: firstLink.includes(":") ? firstLink : `https://${firstLink}`,
  };
  // Beside a short link, a bare name may be any branch of a chain; only a full address is as good as the link.
  const guesses = addressesIn(words).filter((guess) => !hasClosedLink || /\d/.test(guess));
  if (hasClosedLink && guesses.length === 0) return needsNetwork;
  const located = await locateAddress(guesses, nearby);
  const isLinkTheBetterLead = located.status !== "found" && hasClosedLink && links.some(isMapLink);
  return isLinkTheBetterLead ? needsNetwork : located;
}
