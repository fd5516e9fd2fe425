import { METRES_PER_DEGREE, metresPerDegreeLon } from "@/lib/geo/coordinates";
import type { Road, RoadClass } from "@/lib/map-package/road";

export interface Surroundings {
  /** 0 in open country, 1 in a grid of streets. Looks about 1 km around. */
  builtUp: number;
  /** 0 in a village, 1 in a metropolis. Looks about 8 km around. */
  citySize: number;
}

const BLOCK_BITS = 5;
const BLOCK_MASK = (1 << BLOCK_BITS) - 1;

/** Road length on a sparse grid. Both adding and reading interpolate, so density has no steps. */
class LengthGrid {
  private readonly blocks = new Map<number, Float32Array>();

  constructor(private readonly cellDeg: number) {}

  /** Adds `addedM` around the point, and returns the length that was in a cell there. */
  private visit(lat: number, lon: number, addedM: number): number {
    const y = (lat + 90) / this.cellDeg;
    const x = (lon + 180) / this.cellDeg;
    let lengthM = 0;
    for (let corner = 0; corner < 4; corner++) {
      const row = Math.floor(y) + (corner >> 1);
      const column = Math.floor(x) + (corner & 1);
      const key = ((row >> BLOCK_BITS) << 15) | (column >> BLOCK_BITS);
      let block = this.blocks.get(key);
      if (!block) this.blocks.set(key, (block = new Float32Array(1 << (2 * BLOCK_BITS))));
      const cell = ((row & BLOCK_MASK) << BLOCK_BITS) | (column & BLOCK_MASK);
      const weight = (1 - Math.abs(y - row)) * (1 - Math.abs(x - column));
      lengthM += weight * block[cell];
      block[cell] += weight * addedM;
    }
    return lengthM;
  }

  add(lat: number, lon: number, lengthM: number): void {
    this.visit(lat, lon, lengthM);
  }

  kmPerKm2(lat: number, lon: number): number {
    const cellM2 = this.cellDeg ** 2 * METRES_PER_DEGREE * metresPerDegreeLon(lat);
    return (1000 * this.visit(lat, lon, 0)) / cellM2;
  }
}

/** Mapped too unevenly to tell a town from the country. */
const UNCOUNTED_CLASSES = new Set<RoadClass>(["service", "track", "ferry"]);
/** A long stretch without a junction is no sign of a town. */
const LONGEST_BLOCK_M = 300;

const shareBetween = (value: number, low: number, high: number) =>
  Math.min(1, Math.max(0, (value - low) / (high - low)));

/** Tells town from country by how much street there is. Add every road before asking. */
export class RoadDensity {
  private readonly neighbourhood = new LengthGrid(0.008);
  private readonly region = new LengthGrid(0.06);

  add(lat: number, lon: number, lengthM: number, road: Road): void {
    if (UNCOUNTED_CLASSES.has(road.roadClass)) return;
    const countedM = Math.min(lengthM, LONGEST_BLOCK_M);
    this.neighbourhood.add(lat, lon, countedM);
    this.region.add(lat, lon, countedM);
  }

  surroundingsAt(lat: number, lon: number): Surroundings {
    return {
      builtUp: shareBetween(this.neighbourhood.kmPerKm2(lat, lon), 2, 10),
      citySize: shareBetween(Math.log(this.region.kmPerKm2(lat, lon)), Math.log(0.4), Math.log(6)),
    };
  }
}
