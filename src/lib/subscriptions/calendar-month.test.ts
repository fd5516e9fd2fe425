import { expect, it } from "vitest";
import { oneMonthAfter } from "./calendar-month";

it.each([
  ["2027-01-06T10:00-03:00", "2027-02-06T10:00-03:00"],
  ["2027-01-31T10:00-03:00", "2027-02-28T10:00-03:00"],
  ["2028-01-31T10:00-03:00", "2028-02-29T10:00-03:00"],
  ["2027-02-28T23:00-03:00", "2027-03-28T23:00-03:00"],
  ["2027-03-30T23:00-03:00", "2027-04-30T23:00-03:00"],
  ["2027-12-31T23:59-03:00", "2028-01-31T23:59-03:00"],
])("a month from %s ends at %s", (start, end) => {
  expect(oneMonthAfter(Date.parse(start))).toEqual(new Date(end));
});
