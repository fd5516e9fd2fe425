import { writeFileSync } from "node:fs";
import fc from "fast-check";
import { expect, it } from "vitest";
import { isOnEarth } from "@/lib/geo/coordinates";
import { pointsOf } from "@/lib/geo/geojson";
import { readMeasuredSpeeds } from "../../mapmaker/speed-model/measured-speeds";
import { readImport } from "../../server/operator/read-import";
import { parseTrack } from "../drive/read-track";
import { tripsIn } from "../route/trip-line";
import { fileOf } from "../testing/run-command";
import { parseAvoid, parseIsoTime, parseLatLon } from "./option-parsers";
import { readChanges } from "./read-changes";

const file = fileOf("");
const MARKS = ["", "\0", "\n", "1e999", "é", "😀", ...`-+.,;:"<>[]{}/& 09TZ`];
const isFix = (fix) => isOnEarth(fix) && Number.isFinite(fix.timeMs);
const liesOnEarth = ({ geometry }) => pointsOf(geometry).every(isOnEarth);

function written(text) {
  writeFileSync(file, text);
  return file;
}

/** The sample with a few characters replaced or added, and sometimes cut off. */
function damaged(sample) {
  const place = fc.noBias(fc.nat(sample.length));
  const edits = fc.array(fc.tuple(place, fc.nat(2), fc.constantFrom(...MARKS)), {
    minLength: 1,
    maxLength: 3,
  });
  const edited = (text, [at, dropped, mark]) => text.slice(0, at) + mark + text.slice(at + dropped);
  return fc
    .tuple(edits, fc.option(place, { nil: undefined, freq: 2 }))
    .map(([list, end]) => list.reduce(edited, sample).slice(0, end));
}

/** Each reader tells whether what it read is sound. */
const READERS = {
  "a CSV track": [
    "time;lat;lon;speed_kmh\n17/09/2019 07:41:39;-25,44;-49,27;36\n17/09/2019 07:41:40;-25,45;-49,27;",
    (text) => parseTrack(file, text).every(isFix),
  ],
  "a GPX track": [
    '<gpx><trkpt lat="-25.44" lon="-49.27"><time>2019-09-17T10:41:39Z</time><speed>9</speed></trkpt></gpx>',
    (text) => parseTrack(file, text).every(isFix),
  ],
  "a batch": [
    '{"from":[-25.4,-49.2],"to":[-25.5,-49.3]}\n{"from":[1,2],"to":[3,4]}',
    (text) => [...tripsIn(text)].every((trip) => trip.error || [trip.from, trip.to].every(isOnEarth)),
  ],
  "map changes": [
    '[{"id":"c","publishedDate":"2027-01-05","type":"roadClosed","geometry":{"type":"Point","coordinates":[-49.2,-25.4]}}]',
    async (text) => (await readChanges(written(text))).every(liesOnEarth),
  ],
  places: [
    'nome;lat;lon;endereço\nPastel do Zé;-25,43;-49,27;"Rua XV; 100"\nBar;-3,7;-38,5;',
    async (text) =>
      (await readImport("places", written(text))).every(
        (place) => isOnEarth(place) && /^\P{Cc}+$/u.test(place.name),
      ),
  ],
  cameras: [
    "lat,lon,heading,limit_kmh\n-25.43,-49.27,90°,60 km/h\n-3.7,-38.5,,",
    async (text) =>
      (await readImport("cameras", written(text))).every(
        ({ heading = 0, limitKmh = 5, ...camera }) =>
          isOnEarth(camera) && heading >= 0 && heading < 360 && limitKmh >= 5 && limitKmh <= 160,
      ),
  ],
  incidents: [
    '{"features":[{"geometry":{"type":"MultiPoint","coordinates":[[-49.2,-25.4]]},"properties":{"delay_s":"60","validUntil":"2027-01-06 18:00-03"}}]}',
    async (text) =>
      (await readImport("incidents", written(text))).every(
        (incident) => liesOnEarth(incident) && incident.delayS >= 1 && Number.isFinite(+incident.validUntil),
      ),
  ],
  "measured speeds": [
    "way_id,weekday,time,until,speed_kmh\n7,Mon-Fri,07:00,9h30,12.5\n7,sáb,5 pm,,40",
    async (text) =>
      (await readMeasuredSpeeds(written(text)))
        .kmhByBin(7, true)
        ?.every((kmh) => Number.isNaN(kmh) || (kmh >= 1 && kmh <= 160)) ?? true,
  ],
  "a point": ["-25.43, -49.27", (text) => isOnEarth(parseLatLon(text))],
  "a departure": ["2027-01-06T08:00:00-03:00", (text) => Number.isFinite(parseIsoTime(text).clockMs)],
  "roads to avoid": [
    "tolls,unpaved",
    (text) => parseAvoid(text).every((word) => /^(tolls|unpaved)$/.test(word)),
  ],
};

it.each(Object.keys(READERS))("reads %s with damage soundly, or says what is wrong", async (kind) => {
  const [sample, isSound] = READERS[kind];
  expect(await isSound(sample)).toBe(true);
  const property = fc.asyncProperty(damaged(sample), async (text) => {
    try {
      return await isSound(text);
    } catch (error) {
      return error.code === "commander.invalidArgument" || error.message.startsWith(file);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});
