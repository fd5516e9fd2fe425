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

/** One line of a batch. A bad line is an error value, so that the batch goes on. */
export function parseTripLine(text: string, line: number): Trip | TripError {
  const json = parseJson(text);
  const [from, to] = [pointOf(json?.from), pointOf(json?.to)];
  if (!from || !to) {
    return { error: { code: "badTrip", message: `line ${line} is not {"from":[lat,lon],"to":[lat,lon]}` } };
  }
  if (!isOnEarth(from) || !isOnEarth(to)) {
    return { error: { code: "badCoordinates", message: `line ${line} has a point that is not on Earth` } };
  }
  return { from, to };
}
