import { expect, it } from "vitest";
import { checkDetails } from "./review-details";

const line = [-49.27, -49.28].map((lon) => ({ lat: -25.43, lon }));
const swapped = line.map(({ lat, lon }) => ({ lat: lon, lon: lat }));

it.each([
  ["roadClosed", { oneWay: true }],
  ["turnRestriction", { restriction: "only" }],
  ["name", { name: "Rua Certa" }],
  ["speedLimit", { limitKmh: 40, oneWay: undefined }],
  ["newRoad", { name: "Rua Nova", limitKmh: 40, roadClass: "tertiary", oneWay: true, unpaved: true }],
])("takes all that a %s report may have", (type, attrs) =>
  expect(() => checkDetails(type, { line, attrs })).not.toThrow(),
);

it.each([
  ["speedLimit", "needs --limit", { attrs: {} }],
  ["turnRestriction", "needs --line", { attrs: {} }],
  ["roadClosed", "needs --line", { attrs: { oneWay: true } }],
  ["roadClosed", "cannot take --name", { attrs: { name: "Rua Certa" } }],
  ["speedLimit", "cannot take --one-way", { line, attrs: { limitKmh: 40, oneWay: true } }],
  ["newRoad", "two points or more", { line: line.slice(1), attrs: {} }],
  ["newRoad", "look swapped", { line: swapped, attrs: {} }],
])("refuses a %s report's details: %s", (type, message, details) =>
  expect(() => checkDetails(type, details)).toThrow(message),
);
