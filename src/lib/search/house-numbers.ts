import { bearingDeg, distanceM, type LatLon, movePoint } from "../geo/coordinates";
import type { House } from "./house-list";

export interface HouseSpot extends LatLon {
  areaId: number;
  isExact: boolean;
  /** How far the number is from the nearest one on the map. */
  numbersAway: number;
}

/** A neighbour on the same side is better than one across the road, unless it is this many numbers further. */
const OTHER_SIDE_NUMBERS = 30;
/** Beyond the last mapped number, a street's course is a guess. */
const MAX_EXTRAPOLATION_M = 400;
const MIN_BASELINE_NUMBERS = 40;

function nearestNumbered(houses: readonly House[], number: number): House | undefined {
  const gap = (house: House): number =>
    Math.abs(house.number - number) + ((house.number - number) % 2 === 0 ? 0 : OTHER_SIDE_NUMBERS);
  return houses.reduce<House | undefined>(
    (best, house) => (best && gap(best) <= gap(house) ? best : house),
    undefined,
  );
}

/** Brazilian numbers count metres from the start of the street, so they go on in proportion. */
function extrapolate(houses: readonly House[], last: House, number: number): LatLon {
  const inner = houses.filter((house) => Math.abs(house.number - last.number) >= MIN_BASELINE_NUMBERS);
  const base = nearestNumbered(inner, last.number);
  if (!base) return last;
  const metresPerNumber = Math.min(2, distanceM(base, last) / Math.abs(base.number - last.number));
  const onwardM = Math.min(MAX_EXTRAPOLATION_M, metresPerNumber * Math.abs(number - last.number));
  return movePoint(last, bearingDeg(base, last), onwardM);
}

/** Undefined when the street has no numbers at all. */
export function locateHouse(houses: readonly House[], number: number, letter: string): HouseSpot | undefined {
  const same = houses.filter((house) => house.number === number);
  const exact = same.find((house) => house.letter === letter);
  const twin: House | undefined = exact ?? same[0];
  if (twin) return { lat: twin.lat, lon: twin.lon, areaId: twin.areaId, isExact: !!exact, numbersAway: 0 };

  const below = nearestNumbered(
    houses.filter((house) => house.number < number),
    number,
  );
  const above = nearestNumbered(
    houses.filter((house) => house.number > number),
    number,
  );
  const nearest = nearestNumbered(houses, number);
  if (!nearest) return undefined;
  let spot: LatLon;
  if (below && above) {
    const share = (number - below.number) / (above.number - below.number);
    spot = {
      lat: below.lat + share * (above.lat - below.lat),
      lon: below.lon + share * (above.lon - below.lon),
    };
  } else {
    spot = extrapolate(houses, nearest, number);
  }
  const numbersAway = Math.abs(nearest.number - number);
  return { lat: spot.lat, lon: spot.lon, areaId: nearest.areaId, isExact: false, numbersAway };
}
