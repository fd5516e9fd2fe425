import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseTrack } from "./read-track";

const START_MS = Date.parse("2019-09-17T10:41:39Z");
const csvAt = (time) => `time;lat;lon\n${time};-25,44;-49,27\n`;
const gpx = (points) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><metadata><time>2001-01-01T00:00:00Z</time></metadata><trk><trkseg>${points}</trkseg></trk></gpx>`;

describe("a CSV track", () => {
  it("is read with its optional columns, in order of time, without seconds that have no fix", () => {
    const text = `Viagem de terça
Time,Latitude,Longitude,Speed (km/h),heading_deg,accuracy_m
2019-09-17T07:41:41-03:00,-25.45,-49.28,,-1,
2019-09-17T07:41:40-03:00,,,,,
2019-09-17T07:41:39-03:00,-25.44,-49.27,36,337.8,8
2019-09-17T07:41:38-03:00,0,0,0,0,0`;
    expect(parseTrack("t.csv", text)).toEqual([
      { timeMs: START_MS, lat: -25.44, lon: -49.27, speedMps: 10, headingDeg: 337.8, accuracyM: 8 },
      { timeMs: START_MS + 2000, lat: -25.45, lon: -49.28 },
    ]);
  });

  it("takes a column of nothing but zeros for one that was not measured", () => {
    const text = "time,lat,lon,speed_kmh,heading\n0,-25.44,-49.27,0,0\n1,-25.44,-49.2701,36,0";
    expect(parseTrack("t.csv", text).map((fix) => [fix.speedMps, fix.headingDeg])).toEqual([
      [0, undefined],
      [10, undefined],
    ]);
  });

  it.each([
    "2019-09-17T10:41:39.000Z",
    "2019-09-17 07:41:39",
    "2019-09-17 10:41:39 UTC",
    "2019/09/17 07:41:39-0300",
    "17/09/2019 07:41:39",
    "17.09.19 7:41:39",
    "9/17/2019 7:41:39 AM",
    "17-set-2019 07:41:39",
    "Sep 17, 2019 07:41:39",
    "1568716899",
    "1568716899000",
    "43725,32059028",
  ])("reads the time %s", (time) => {
    expect(parseTrack("t.csv", csvAt(time))[0].timeMs).toBe(START_MS);
  });

  it("starts now when it has only times of day, and goes on past midnight", () => {
    const text = "time,lat,lon\n23:59:59,-25.44,-49.27\n00:00:01,-25.44,-49.27";
    expect(parseTrack("t.csv", text, undefined, START_MS).map(({ timeMs }) => timeMs - START_MS)).toEqual([
      0, 2000,
    ]);
  });

  it("asks which comes first when day and month could be either", () => {
    expect(() => parseTrack("t.csv", csvAt("01/02/2024 08:00:00"))).toThrow(/line 2.*--date-order/);
    expect(parseTrack("t.csv", csvAt("01/02/2024 08:00:00"), "dmy")[0].timeMs).toBe(
      Date.parse("2024-02-01T11:00:00Z"),
    );
  });

  it.each([
    [csvAt("ontem"), /line 2: "ontem" is not a time/],
    [csvAt("30/02/2024 08:00:00"), /is not a time/],
    ["time,lat,lon\n1,-254.4,-49.27", /line 2: -254.4,-49.27 is not a latitude/],
    ["time,lat,lon\n", /no track points/],
    [`time,lat,lon\n${"17/09/2019 07:41,-25.4,-49.2\n".repeat(30)}`, /lost their seconds/],
  ])("names the fault in %j", (text, message) => {
    expect(() => parseTrack("t.csv", text)).toThrow(message);
  });
});

describe("a GPX track", () => {
  const point = `<trkpt lon="-49.27" lat="-25.44"><time>2019-09-17T10:41:39Z</time><extensions><tpx:speed>10</tpx:speed><tpx:course>90</tpx:course></extensions></trkpt>`;

  it("is read with the speed and course of a logger's extensions", () => {
    expect(parseTrack("t.gpx", gpx(point))).toEqual([
      { timeMs: START_MS, lat: -25.44, lon: -49.27, speedMps: 10, headingDeg: 90 },
    ]);
  });

  it("is refused when it is cut off, has no times or is other XML", () => {
    expect(() => parseTrack("t.kml", "<kml/>")).toThrow(/begins with <kml>, not <gpx>/);
    expect(() => parseTrack("t.gpx", gpx(point).slice(0, -30))).toThrow(/cut off/);
    expect(() => parseTrack("t.gpx", gpx(`<trkpt lat="-25" lon="-49"/>`))).toThrow(/has no time/);
  });
});

it("gives a finite time or names the line, whatever the time cell holds", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9:/. TZAPM+-]{1,26}$/), (time) => {
      try {
        return Number.isFinite(parseTrack("t.csv", csvAt(time))[0].timeMs);
      } catch (error) {
        return /^t\.csv, line 2/.test(error.message);
      }
    }),
    { seed: 7 },
  );
});
