import polylabel from "polylabel";
import { boxAround, type Path } from "../tile-feature";
import { ringContains, signedArea, simplified } from "./paths";

/** Checking each of a coast's thousands of islands against its whole length would take minutes. */
const MAX_CHECKED_HOLES = 200;

/** Gives each hole to the smallest outer ring around it. A polygon is its outer ring, then its holes. */
export function nestRings(outers: Path[], holes: Path[]): Path[][] {
  const polygons = outers
    .map((ring) => ({ rings: [ring], box: boxAround([ring]), area: Math.abs(signedArea(ring)) }))
    .sort((a, b) => a.area - b.area);
  for (const hole of holes) {
    const { left, top, right, bottom } = boxAround([hole]);
    const around = polygons.filter(
      ({ box }) => box.left <= left && box.top <= top && box.right >= right && box.bottom >= bottom,
    );
    // A hole may touch its outer ring, so a second point gets a say.
    const holds = ({ rings }: (typeof polygons)[number]) =>
      [0, (hole.length >> 2) << 1].some((i) => ringContains(rings[0], hole[i], hole[i + 1]));
    const isObvious = around.length === 1 && holes.length > MAX_CHECKED_HOLES;
    (isObvious ? around[0] : around.find(holds))?.rings.push(hole);
  }
  return polygons.map(({ rings }) => rings);
}

/** The spot furthest from the polygon's edges. */
export function labelPoint(rings: Path[]): Path {
  const { left, top, right, bottom } = boxAround([rings[0]]);
  const precision = Math.max(1, Math.max(right - left, bottom - top) / 50);
  const pairs = rings.map((ring) => {
    const rough = simplified(ring, precision);
    return Array.from({ length: rough.length / 2 }, (_, i): [number, number] => [
      rough[2 * i],
      rough[2 * i + 1],
    ]);
  });
  const [x, y] = polylabel(pairs, precision);
  return [Math.round(x), Math.round(y)];
}
