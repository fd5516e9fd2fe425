import { MAX_TEXT_LENGTH } from "@/lib/links/locate-text";
import { isMapLink } from "@/lib/links/map-links";
import { takeSharedText } from "./sharing";

function destinationFor(text: string): string {
  return text ? `/destination?${new URLSearchParams({ text: text.slice(0, MAX_TEXT_LENGTH) })}` : "/";
}

/** The screen for a URL that the system opens the app with. Map links and shared text go to Destination detail. */
export function routeForLink(url: string): string {
  if (/^[\w.]+:\/\/expo-sharing\b/.test(url)) return destinationFor(takeSharedText());
  return isMapLink(url) ? destinationFor(url.replace(/ /g, "%20")) : url;
}
