import { isOnEarth, type LatLon } from "@/lib/geo/coordinates";

export interface Trip {
  from: LatLon;
  to: LatLon;
}

export interface TripError {
  error: { code: string; message: string };
}

function pointOf(pair: unknown): LatLon | undefined {
  if (!Array.isArray(pair) || pair.length !== 2 || pair.some((value) => typeof value !== "number"))
    return undefined;
  return { lat: pair[0], lon: pair[1] };
}

function parseJson(text: string): { from?: unknown; to?: unknown } | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const LONGEST_LINE_CHARS = 1_000_000;
const MOST_LINES_BEFORE_A_TRIP = 1000;

function parseTripLine(text: string, line: number): Trip | TripError {
  const json = text.length > LONGEST_LINE_CHARS ? undefined : parseJson(text);
  const [from, to] = [pointOf(json?.from), pointOf(json?.to)];
  if (!from || !to) {
    return { error: { code: "badTrip", message: `line ${line} is not {"from":[lat,lon],"to":[lat,lon]}` } };
  }
  if (!isOnEarth(from) || !isOnEarth(to)) {
    return { error: { code: "badCoordinates", message: `line ${line} has a point that is not on Earth` } };
  }
  return { from, to };
}

/** One value for each line of a batch that is not blank. A bad line is an error value, so that the batch goes on. */
export function* tripsIn(batch: string): Generator<Trip | TripError> {
  let line = 0;
  for (const [, text] of batch.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    line++;
    if (text.trim()) yield parseTripLine(text, line);
  }
}

/** False for another kind of file, which would otherwise print an error for each of its lines. */
export function startsWithTrips(batch: string): boolean {
  let badLines = 0;
  for (const trip of tripsIn(batch)) {
    if (!("error" in trip) || trip.error.code !== "badTrip") return true;
    if (++badLines === MOST_LINES_BEFORE_A_TRIP) break;
  }
  return false;
}
