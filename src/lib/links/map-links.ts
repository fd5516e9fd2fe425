import { isOnEarth, type LatLon } from "../geo/coordinates";
import { findCoordinates } from "../search/coordinates-text";
import { geohashPoint, osmShortCodePoint } from "./grid-codes";

/** What a link says by itself. A `query` is to be looked up near `viewCentre`, where the sender's map was. */
export interface LinkContent {
  point?: LatLon;
  name?: string;
  query?: string;
  viewCentre?: LatLon;
}

const LINK =
  /\b(?:https?:\/\/|(?:geo|google\.navigation|comgooglemaps|waze|maps):(?=\S)|(?:www\.|maps\.)?(?:google\.com(?:\.br)?|app\.goo\.gl|goo\.gl|apple\.com|waze\.com|openstreetmap\.org|osm\.org)\/)[^\s<>"]+/gi;
const MAP_LINK =
  /^(?:geo:|google\.navigation:|comgooglemaps:|waze:|maps:|(?:https?:\/\/)?(?:[\w-]+\.)*(?:maps\.google\.[a-z.]+|google\.[a-z.]+\/maps|waze\.com|maps\.apple(?:\.com)?|openstreetmap\.org|osm\.org|plus\.codes|goo\.gl|g\.co|g\.page|share\.google)(?:[/?#]|$))/i;
const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const POINT = new RegExp(
  String.raw`^(?:loc:|ll\.|[^@]*@)?\s*(${NUMBER})\s*,\s*(${NUMBER})(?![\d.]*\s*[a-z]{2})`,
  "i",
);

/** The parameters that name the destination, in the order of trust. */
const TARGET_KEYS = ["destination", "daddr", "to", "coordinate", "q", "query", "address"];

export function findLinks(text: string): string[] {
  return (text.match(LINK) ?? []).map((link) =>
    link.replace(link.includes("(") ? /[.,;!?]$/ : /[).,;!?]{1,3}$/, ""),
  );
}

export function isMapLink(link: string): boolean {
  return MAP_LINK.test(link);
}

function pointAt(lat: string | null, lon: string | null): LatLon | undefined {
  const point = { lat: parseFloat(lat ?? ""), lon: parseFloat(lon ?? "") };
  // 0,0 is how a geo: link says that it has no position.
  return isOnEarth(point) && (point.lat !== 0 || point.lon !== 0) ? point : undefined;
}

function pointIn(text: string | null | undefined): LatLon | undefined {
  const pair = POINT.exec(text ?? "");
  return pair ? pointAt(pair[1], pair[2]) : findCoordinates(text ?? "");
}

/** Unlike `decodeURIComponent`, this takes a stray percent sign. */
function decodePart(part: string): string {
  return new URLSearchParams(`part=${part.replace(/&/g, "%26")}`).get("part") ?? "";
}

function lastMatch(text: string, pattern: RegExp): RegExpMatchArray | undefined {
  return [...text.matchAll(pattern)].pop();
}

/** The place of /maps/place/NAME/@…, or the last stop of /maps/dir/A/B/@…. */
function pathTarget(path: string): string | undefined {
  const stops =
    /\/maps\/(?:place|search|dir)\/(.*?)(?:\/?@[-\d]|\/?data=|$)/.exec(path)?.[1] ??
    /plus\.codes\/(.+)/.exec(path)?.[1].replace("+", "%2B");
  const last = stops?.split("/").filter(Boolean).pop();
  return last && decodePart(last);
}

/** A position that marks the place itself, as the middle of the sender's view does not. */
function markedPoint(path: string, params: URLSearchParams): LatLon | undefined {
  const place = lastMatch(path, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g);
  if (place) return pointAt(place[1], place[2]);
  const stop = lastMatch(path, /!1d(-?[\d.]+)!2d(-?[\d.]+)/g);
  if (stop && path.includes("/maps/dir/")) return pointAt(stop[2], stop[1]);
  const geohash = /waze\.com\/ul\/h([0-9b-hjkmnp-z]{6,12})\b/.exec(path);
  if (geohash) return geohashPoint(geohash[1]);
  const lastStop = params.get("route")?.split(";").pop();
  return pointAt(params.get("mlat"), params.get("mlon")) ?? pointIn(lastStop ?? params.get("latlng"));
}

function viewCentreOf(link: string, path: string, params: URLSearchParams): LatLon | undefined {
  const view = /\/@(-?[\d.]+),(-?[\d.]+)/.exec(path) ?? /[#&]map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(link);
  if (view) return pointAt(view[1], view[2]);
  const shortCode = /\.org\/go\/([\w~@]{4,12})/.exec(path);
  if (shortCode) return osmShortCodePoint(shortCode[1]);
  const centre = ["ll", "sll", "center", "near"].map((key) => pointIn(params.get(key))).find(Boolean);
  return centre ?? pointAt(params.get("lat"), params.get("lon"));
}

/** Reads geo:, Google, Apple, Waze and OpenStreetMap links. Empty for one that only its own server can open. */
export function readMapLink(link: string): LinkContent {
  const [path, ...queryParts] = link
    .replace(/^google\.navigation:/i, "?")
    .split("#")[0]
    .split("?");
  const params = new URLSearchParams(queryParts.join("?").replace(/&amp;/g, "&"));
  const given = TARGET_KEYS.map((key) => params.get(key)?.split(" to:").pop()?.trim());
  const targets = [...given, pathTarget(path)].filter(
    (text): text is string => !!text && !/^place(_id:|\.)/.test(text),
  );
  const [target] = targets;
  const words = targets.filter((text) => !pointIn(text));
  const name = params.get("name") ?? /\((.+)\)$/.exec(pointIn(target) ? target : "")?.[1];
  const point = pointIn(target) ?? markedPoint(path, params);
  if (point) return { point, name: name ?? words[0] };

  const query = params.get("address") || words[0];
  // In geo: and Apple links a position is the place, and the text is its label.
  const isGeo = /^geo:/i.test(path);
  const pinned = isGeo
    ? pointIn(decodePart(path.slice(4)))
    : !/google/i.test(path) && pointIn(params.get("ll"));
  if (pinned) return { point: pinned, name: name ?? words[0] };
  const viewCentre = viewCentreOf(link, path, params);
  return query ? { query, name, viewCentre } : { point: viewCentre };
}

/** Any phone opens it: the browser shows the place, and this app reads it offline. */
export function shareLink({ lat, lon }: LatLon): string {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lon.toFixed(6)}&zoom=17`;
}
