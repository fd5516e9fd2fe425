export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const METRES_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function isOnEarth({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function containsPoint(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function metresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Flat-earth distance: within 0.1% up to 500 km at Brazil's latitudes, and cheap enough for hot loops. */
export function spanM(fromLat: number, fromLon: number, toLat: number, toLon: number): number {
  const northM = (toLat - fromLat) * METRES_PER_DEGREE;
  const eastM = (toLon - fromLon) * metresPerDegreeLon((fromLat + toLat) / 2);
  return Math.sqrt(northM * northM + eastM * eastM);
}

export function distanceM(from: LatLon, to: LatLon): number {
  return spanM(from.lat, from.lon, to.lat, to.lon);
}

/** Clockwise from north, in [0, 360). */
export function spanBearingDeg(fromLat: number, fromLon: number, toLat: number, toLon: number): number {
  const east = (toLon - fromLon) * Math.cos(((fromLat + toLat) / 2) * RADIANS_PER_DEGREE);
  return (Math.atan2(east, toLat - fromLat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function bearingDeg(from: LatLon, to: LatLon): number {
  return spanBearingDeg(from.lat, from.lon, to.lat, to.lon);
}

/** The short way round from one bearing to another, in [-180, 180); positive is to the right. */
export function turnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

export function movePoint(from: LatLon, towardsDeg: number, byM: number): LatLon {
  const radians = towardsDeg * RADIANS_PER_DEGREE;
  return {
    lat: from.lat + (byM * Math.cos(radians)) / METRES_PER_DEGREE,
    lon: from.lon + (byM * Math.sin(radians)) / metresPerDegreeLon(from.lat),
  };
}
