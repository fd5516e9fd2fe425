import fc from "fast-check";
import { expect, it } from "vitest";
import { isDuring } from "@/lib/map-package/week-time";
import { readTimedValues } from "./conditional-tags";
import { readWeekMask, spansOf, WEEK_MIN } from "./week-mask";

const DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const clock = (minute) => `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, "0")}`;

it("covers the written hours and no others, past midnight and the week's end too", () => {
  fc.assert(
    fc.property(fc.nat(6), fc.nat(1439), fc.integer({ min: 1, max: 1439 }), (day, fromMin, lengthMin) => {
      const spans = spansOf(
        readWeekMask(`${DAYS[day]} ${clock(fromMin)}-${clock((fromMin + lengthMin) % 1440)}`),
      );
      const holdsAfter = (minutes) =>
        isDuring(spans, ((day * 1440 + fromMin + minutes + WEEK_MIN) % WEEK_MIN) * 60);
      expect([-1, 0, lengthMin - 1, lengthMin].map(holdsAfter)).toEqual([false, true, true, false]);
    }),
    { seed: 1 },
  );
});

it("reads any jumble of the syntax to spans within the week", () => {
  const piece = fc.constantFrom(
    ...DAYS,
    ..."no @ ( ) ; , - PH AND off 07:00 99:99 24:00 weight>3".split(" "),
    " ",
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: "max" }), (pieces) =>
      readTimedValues(`no @ (${pieces.join("")})`)
        .flatMap(({ during }) => spansOf(during))
        .every(([fromMin, untilMin]) => fromMin >= 0 && fromMin < untilMin && untilMin <= WEEK_MIN),
    ),
    { seed: 1, numRuns: 500 },
  );
});
