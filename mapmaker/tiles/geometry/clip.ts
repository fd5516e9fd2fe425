import { AREA, featureOf, POINT, type Box, type Path, type TileFeature } from "../tile-feature";
import { isClosed } from "./paths";

/** Keeps what lies between two values of x (axis 0) or y (axis 1). A ring stays one ring; a line may split. */
function clipToBand(path: Path, axis: number, low: number, high: number, isRing: boolean): Path[] {
  const pieces: Path[] = [];
  let piece: Path = [];
  const addCrossing = (i: number, edge: number) => {
    const share = (edge - path[i + axis]) / (path[i + 2 + axis] - path[i + axis]);
    const other = path[i + 1 - axis] + share * (path[i + 3 - axis] - path[i + 1 - axis]);
    if (axis === 0) piece.push(edge, other);
    else piece.push(other, edge);
  };
  for (let i = 0; i < path.length; i += 2) {
    const here = path[i + axis];
    if (here >= low && here <= high) piece.push(path[i], path[i + 1]);
    if (i + 2 === path.length) break;
    const next = path[i + 2 + axis];
    if (here < low && next > low) addCrossing(i, low);
    else if (here > high && next < high) addCrossing(i, high);
    if (here > low && next < low) addCrossing(i, low);
    else if (here < high && next > high) addCrossing(i, high);
    if (!isRing && (next < low || next > high) && piece.length > 0) {
      if (piece.length >= 4) pieces.push(piece);
      piece = [];
    }
  }
  if (isRing && piece.length > 0 && !isClosed(piece)) piece.push(piece[0], piece[1]);
  if (piece.length >= (isRing ? 8 : 4)) pieces.push(piece);
  return pieces;
}

/** The part of a feature within `margin` of a box. Points get no margin, so that each is in one tile. */
export function clipFeature(feature: TileFeature, box: Box, margin: number): TileFeature | undefined {
  const { traits } = feature;
  if (traits.shape === POINT) {
    const { left: x, top: y } = feature;
    return x >= box.left && x < box.right && y >= box.top && y < box.bottom ? feature : undefined;
  }
  const left = box.left - margin;
  const top = box.top - margin;
  const right = box.right + margin;
  const bottom = box.bottom + margin;
  if (feature.left > right || feature.right < left || feature.top > bottom || feature.bottom < top) return;
  const crossesX = feature.left < left || feature.right > right;
  const crossesY = feature.top < top || feature.bottom > bottom;
  if (!crossesX && !crossesY) return feature;

  const isRing = traits.shape === AREA;
  const paths: Path[] = [];
  for (const path of feature.paths) {
    for (const piece of crossesX ? clipToBand(path, 0, left, right, isRing) : [path]) {
      for (const part of crossesY ? clipToBand(piece, 1, top, bottom, isRing) : [piece]) paths.push(part);
    }
    // Holes mean nothing without their outer ring.
    if (isRing && paths.length === 0) return;
  }
  return paths.length > 0 ? featureOf(traits, paths) : undefined;
}
