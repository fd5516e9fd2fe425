import { isOnEarth, type LatLon } from "../geo/coordinates";

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DEGREES = String.raw`(${DECIMAL})\s*°?(?:\s*(${DECIMAL})\s*'(?:\s*(${DECIMAL})\s*")?)?`;
// O and L are Portuguese for west and east.
const SUFFIXED = new RegExp(
  String.raw`(?:^|[^\w.,])-?${DEGREES}\s*([NS])[\s,;/]*-?${DEGREES}\s*([EWOL])\b`,
  "i",
);
const PREFIXED = new RegExp(String.raw`\b([NS])\s*${DEGREES}[\s,;/]*([EWOL])\s*${DEGREES}`, "i");
const SIGNED_DEGREES = new RegExp(String.raw`(-?)(?=\d+°)${DEGREES}[\s,;/]+(-?)(?=\d+°)${DEGREES}`);
const PAIR = /(?:^|[^\w.,-])([-+]?\d{1,2}[.,](\d+))°?(?:\s*[,;/]\s*|\s+)([-+]?\d{1,3}[.,](\d+))(?!\d)°?/;
/** Inside other text, fewer decimals are more likely prices or times. */
const EMBEDDED_DECIMALS = 4;

const toNumber = (text: string | undefined): number => Number((text ?? "0").replace(",", "."));

function angle([degrees, minutes, seconds]: string[], side: string): number {
  if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return NaN;
  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return /[-SWO]/i.test(side) ? -size : size;
}

function readDegrees(text: string): LatLon | undefined {
  const after = SUFFIXED.exec(text);
  // "Rua 20 S 15 L" is an address: a real position has a degree sign or decimals.
  if (after && /°|\d[.,]\d/.test(after[0])) {
    return { lat: angle(after.slice(1), after[4]), lon: angle(after.slice(5), after[8]) };
  }
  const before = PREFIXED.exec(text) ?? SIGNED_DEGREES.exec(text);
  if (!before || !/'|[.,]\d{2}/.test(before[0])) return undefined;
  return { lat: angle(before.slice(2), before[1]), lon: angle(before.slice(6), before[5]) };
}

function readPair(text: string): LatLon | undefined {
  const pair = PAIR.exec(text);
  if (!pair) return undefined;
  const standsAlone = !/\w/.test(text.replace(pair[0], ""));
  if (!standsAlone && Math.min(pair[2].length, pair[4].length) < EMBEDDED_DECIMALS) return undefined;
  return { lat: toNumber(pair[1]), lon: toNumber(pair[3]) };
}

/** Finds latitude and longitude in text: decimal, with points or commas, or in degrees, minutes and seconds. */
export function findCoordinates(rawText: string): LatLon | undefined {
  const text = rawText
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\b(?:lat(?:itude)?|lo?ng?(?:itude)?)\b\s*[:=]?/gi, " ")
    .replace(/\s+/g, " ");
  const point = readDegrees(text) ?? readPair(text);
  return point && isOnEarth(point) ? point : undefined;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
