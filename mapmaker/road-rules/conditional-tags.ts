import { readWeekMask, WEEK_MIN, type WeekMask } from "./week-mask";

/** A family car, in tonnes and metres. */
export const CAR_SIZE = { weight: 1.8, axleload: 1, length: 4.6, width: 1.8, height: 1.7 };

export interface TimedValue {
  value: string;
  during: WeekMask;
}

/** `value @ (condition)` or `value @ condition`. Only brackets let a condition hold a semicolon. */
const CLAUSE = /([^@;()]+)@\s*(?:\(([^)]*)\)|([^;]*))/g;
const SIZE_TEST = /^(?:max)?(weight|axleload|length|width|height)\w*\s*([<>])=?\s*([\d.]+)/;

function minutesThatMeet(term: string): WeekMask {
  const sizeTest = SIZE_TEST.exec(term);
  if (!sizeTest) return readWeekMask(term);
  const isLarger = CAR_SIZE[sizeTest[1] as keyof typeof CAR_SIZE] > Number(sizeTest[3]);
  return new Uint8Array(WEEK_MIN).fill(isLarger === (sizeTest[2] === ">") ? 1 : 0);
}

/**
 * The clauses of a `*:conditional` tag that hold for a car at some time of the week; later ones win.
 * A condition on weather, dates or other vehicles never holds.
 */
export function readTimedValues(tag: string | undefined): TimedValue[] {
  if (!tag) return [];
  return [...tag.matchAll(CLAUSE)]
    .map(([, value, bracketed, bare]) => ({
      value: value.trim(),
      during: (bracketed ?? bare)
        .split(/\band\b/i)
        .map((term) => minutesThatMeet(term.trim()))
        .reduce((all, term) => all.map((holds, minute) => holds & term[minute])),
    }))
    .filter(({ during }) => during.includes(1));
}

/** Sets the minutes of `during` in `mask` to `holds`. */
export function overwriteDuring(mask: WeekMask, during: WeekMask, holds: boolean): void {
  for (let minute = 0; minute < WEEK_MIN; minute++) if (during[minute]) mask[minute] = holds ? 1 : 0;
}
