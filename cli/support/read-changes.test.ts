import { expect, it } from "vitest";
import { fileOf } from "../testing/run-command";
import { readChanges } from "./read-changes";

const renaming = {
  id: "c1",
  publishedDate: "2027-01-05",
  type: "name",
  geometry: { type: "Point", coordinates: [-49.27, -25.43] },
  attrs: { name: "Rua São João" },
};
const read = (fields) => readChanges(fileOf(JSON.stringify([{ ...renaming, ...fields }])));

it("tidies a name with line breaks, loose accents and half an emoji", async () => {
  const name = " Rua\r\nSão\tJoão \ud83d".normalize("NFD");
  expect(await read({ attrs: { name } })).toEqual([renaming]);
});

it.each([
  ["id: has a character that cannot be stored", { id: "a\0" }],
  ["geometry: expected [lon, lat]", { geometry: { type: "Point", coordinates: [-25.43, -49.27] } }],
  ["geometry", { geometry: null }],
])("refuses a change with its field: %s", (message, fields) =>
  expect(read(fields)).rejects.toThrow(`change 1, ${message}`),
);
