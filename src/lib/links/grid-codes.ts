import { decode, expand } from "pluscodes";
import type { LatLon } from "../geo/coordinates";

const PLUS_CODE = /(?:^|[^\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2,3})(?![\w+])/i;
const FULL_CODE_SEPARATOR_AT = 8;

/** A plus code, and the words after it, which name the town of a short one: "HPCH+2F Centro, Curitiba". */
export function findPlusCode(text: string): { code: string; isFull: boolean; locality: string } | undefined {
  const found = PLUS_CODE.exec(text);
  // Digits alone are a sum or a phone number.
  if (!found || !/[a-z]/i.test(found[1])) return undefined;
  const [locality] = text.slice(found.index + found[0].length).split("\n");
  const code = found[1].toUpperCase();
  return {
    code,
    isFull: code.indexOf("+") === FULL_CODE_SEPARATOR_AT,
    locality: locality.replace(/^[\s,-]+/, "").trim(),
  };
}

/** A short code needs a point within about 50 km. */
export function plusCodePoint(code: string, near?: LatLon): LatLon | undefined {
  const fullCode = near ? expand(code, { latitude: near.lat, longitude: near.lon }) : code;
  const area = fullCode && decode(fullCode);
  return area ? { lat: area.latitude, lon: area.longitude } : undefined;
}

/** Both codes below halve longitude and latitude in turn, one bit at a time. */
function halvedPoint(code: string, alphabet: string): LatLon {
  const middles = [0, 0];
  const steps = [90, 45];
  let axis = 0;
  for (const letter of code) {
    for (let bit = alphabet.length / 2; bit >= 1; bit /= 2, axis = 1 - axis) {
      middles[axis] += alphabet.indexOf(letter) & bit ? steps[axis] : -steps[axis];
      steps[axis] /= 2;
    }
  }
  return { lat: middles[1], lon: middles[0] };
}

/** As in waze.com/ul/h6gkzwgjzn. */
export function geohashPoint(code: string): LatLon {
  return halvedPoint(code, "0123456789bcdefghjkmnpqrstuvwxyz");
}

/** As in osm.org/go/0EEQjE. */
export function osmShortCodePoint(code: string): LatLon {
  return halvedPoint(
    code.replace(/@/g, "~"),
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~",
  );
}
