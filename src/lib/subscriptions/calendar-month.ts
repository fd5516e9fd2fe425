import { utc } from "@date-fns/utc";
import { addMonths } from "date-fns/addMonths";

const BRASILIA_OFFSET_MS = -3 * 3_600_000;

/** By the calendar in Brasília, wherever the code runs: 31 January runs to the end of February. */
export function oneMonthAfter(timeMs: number): Date {
  return new Date(addMonths(timeMs + BRASILIA_OFFSET_MS, 1, { in: utc }).getTime() - BRASILIA_OFFSET_MS);
}
