import { clipFeature } from "../geometry/clip";
import { joinLines } from "../geometry/join-lines";
import { isClosed, ringOfBox, signedArea } from "../geometry/paths";
import { nestRings } from "../geometry/polygons";
import { featureOf, LINE, type Box, type Path, type Traits } from "../tile-feature";

const SHORE: Traits = { layer: "water", shape: LINE, minZoom: 0, properties: {} };

/** The point of the frame nearest to (x, y), and how far round the frame it is, clockwise, from 0 to 4. */
function nearestOnFrame({ left, top, right, bottom }: Box, x: number, y: number) {
  const across = (x - left) / (right - left);
  const down = (y - top) / (bottom - top);
  return [
    { gap: y - top, point: [x, top], round: across },
    { gap: right - x, point: [right, y], round: 1 + down },
    { gap: bottom - y, point: [x, bottom], round: 3 - across },
    { gap: x - left, point: [left, y], round: 4 - down },
  ].reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

/**
 * The sea within `frame`, from coastline ways, which have the water on their right. Where the coast
 * stops, it is carried across a gap to its next stretch if that is near, or else straight out to the frame.
 */
export function seaPolygons(coastlines: Path[], frame: Box, maxGap: number): Path[][] {
  const chains = joinLines(coastlines, { keepsDirection: true }).flatMap(
    (chain) => clipFeature(featureOf(SHORE, [chain]), frame, 0)?.paths ?? [],
  );
  const stretches = joinLines(chains, { keepsDirection: true });
  const islands = stretches.filter((ring) => isClosed(ring) && signedArea(ring) < 0);
  const seas = stretches.filter((ring) => isClosed(ring) && signedArea(ring) > 0);
  const corners = ringOfBox(frame);
  const unused = new Set(
    stretches
      .filter((path) => !isClosed(path))
      .map((path) => ({ path, entry: nearestOnFrame(frame, path[0], path[1]) })),
  );

  for (const first of unused) {
    const ring: Path = [];
    let stretch = first;
    do {
      for (const value of stretch.path) ring.push(value);
      const [x, y] = ring.slice(-2);
      const exit = nearestOnFrame(frame, x, y);
      const gapTo = ({ path }: typeof first) => Math.hypot(path[0] - x, path[1] - y);
      const walkTo = ({ entry }: typeof first) => (entry.round - exit.round + 4) % 4;
      stretch = [...unused].reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
      if (gapTo(stretch) > Math.min(maxGap, exit.gap)) {
        stretch = [...unused].reduce((a, b) => (walkTo(b) < walkTo(a) ? b : a));
        ring.push(...exit.point);
        for (let corner = Math.floor(exit.round) + 1; corner < exit.round + walkTo(stretch); corner++) {
          ring.push(corners[2 * (corner % 4)], corners[2 * (corner % 4) + 1]);
        }
        ring.push(...stretch.entry.point);
      }
      unused.delete(stretch);
    } while (stretch !== first);
    ring.push(ring[0], ring[1]);
    (signedArea(ring) > 0 ? seas : islands).push(ring);
  }
  return nestRings(seas.length > 0 || islands.length === 0 ? seas : [corners], islands);
}
