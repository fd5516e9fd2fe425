import type { FeatureCollection } from "geojson";
import { type CameraPose, type Corner, type ScreenPoint, toScreen, type Viewport } from "../camera/pose";
import type { LatLon } from "../geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong } from "../geo/measured-line";
import { collect, pointShape } from "./geojson";
import type { OverlayLayer } from "./overlay-slots";
import { clearingLayer } from "./route-layers";

/** A label with one corner on a point of the map. */
export interface RouteFlag {
  text: string;
  point: LatLon;
  corner: Corner;
}

export interface FlagScene {
  /** All start at one point. */
  lines: readonly MeasuredLine[];
  destination: LatLon;
  pose: CameraPose;
  viewport: Viewport;
  fontSize: number;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const CORNERS: Corner[] = ["bottom-left", "bottom-right", "top-left", "top-right"];
const SAMPLES = 80;
const CREDIT_POINTS = 16;
/** Further from the other lines than this, a flag is no easier to tell apart. */
const PLAIN_APART_POINTS = 40;

function boxAt({ x, y }: ScreenPoint, corner: Corner, text: string, fontSize: number): Box {
  const [width, height] = [0.56 * fontSize * text.length + 26, 1.3 * fontSize + 16];
  const left = corner.endsWith("left") ? x : x - width;
  const top = corner.startsWith("top") ? y : y - height;
  return { left, top, right: left + width, bottom: top + height };
}

function sharedArea(a: Box, b: Box): number {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return Math.max(0, width) * Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));
}

const isInside = ({ x, y }: ScreenPoint, box: Box): boolean =>
  x > box.left + 3 && x < box.right - 3 && y > box.top + 3 && y < box.bottom - 3;

/**
 * A flag on each line that has a text, and one at the start if it has. Each keeps off the cards, the
 * markers, the other flags and the lines, and stands where its own line runs apart from the others.
 */
export function placeFlags(
  { lines, destination, pose, viewport, fontSize }: FlagScene,
  lineTexts: readonly string[],
  startText?: string,
): { onLines: RouteFlag[]; atStart?: RouteFlag } {
  const { width, height, covered } = viewport;
  const locate = (point: LatLon) => ({ point, ...(toScreen(pose, height, point) as ScreenPoint) });
  const samples = lines.map((line) =>
    Array.from({ length: SAMPLES + 1 }, (_, i) =>
      locate(pointAlong(line, (lineLengthM(line) * i) / SAMPLES)),
    ),
  );
  const everySample = samples.flat();
  const [start, pin] = [samples[0][0], locate(destination)];
  const clear = {
    left: covered.left,
    top: covered.top,
    right: width - covered.right,
    bottom: height - covered.bottom - CREDIT_POINTS,
  };
  const taken: Box[] = [{ left: pin.x - 20, top: pin.y - 50, right: pin.x + 20, bottom: pin.y }];

  function plant(
    text: string,
    spots: typeof everySample,
    appeal: (spot: ScreenPoint, index: number) => number,
  ): RouteFlag {
    const tries = spots.flatMap((spot, index) => {
      const spotAppeal = appeal(spot, index);
      return CORNERS.map((corner) => {
        const box = boxAt(spot, corner, text, fontSize);
        const offMap = sharedArea(box, box) - sharedArea(box, clear);
        const hidden = taken.reduce((sum, other) => sum + sharedArea(box, other), offMap);
        const crossings = everySample.filter((sample) => isInside(sample, box)).length;
        return { box, flag: { text, point: spot.point, corner }, score: spotAppeal - hidden - crossings };
      });
    });
    const best = tries.reduce((a, b) => (b.score > a.score ? b : a));
    taken.push(best.box);
    return best.flag;
  }

  const atStart = startText === undefined ? undefined : plant(startText, [start], () => 0);
  taken.push({ left: start.x - 14, top: start.y - 14, right: start.x + 14, bottom: start.y + 14 });
  const onLines = lineTexts.map((text, own) => {
    const others = samples.filter((_, index) => index !== own).flat();
    const spots = samples[own].filter((_, index) => index % 2 === 0).slice(2, -2);
    return plant(text, spots, ({ x, y }, index) => {
      const apart = Math.min(
        PLAIN_APART_POINTS,
        ...others.map((other) => Math.hypot(other.x - x, other.y - y)),
      );
      return 12 * Math.sqrt(apart) - Math.abs(index - spots.length / 2) / 4;
    });
  });
  return { onLines, atStart };
}

/** Invisible twins of the flags and the markers, which the map's own labels step aside from. */
export function flagClearingShapes(
  flags: readonly RouteFlag[],
  start: LatLon,
  pin: LatLon,
  fontSize: number,
): FeatureCollection {
  return collect([
    pointShape(start, { text: "O", anchor: "center", size: 16 }),
    pointShape(pin, { text: "W", anchor: "bottom", size: 38 }),
    ...flags.map(({ point, text, corner }) =>
      pointShape(point, { text, anchor: corner, size: fontSize + 10 }),
    ),
  ]);
}

export function flagClearingLayers(source: string): OverlayLayer[] {
  return [
    clearingLayer(source, {
      layout: {
        "text-field": ["get", "text"],
        "text-anchor": ["get", "anchor"],
        "text-size": ["get", "size"],
        "text-max-width": 30,
      },
    }),
  ];
}
