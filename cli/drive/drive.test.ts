import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, it } from "vitest";

import { noisyDrives } from "../../bench/guidance/noisy-drives";
import { judgeRealDrive } from "../../bench/guidance/real-drives";
import { compiledExtract, describeWithShared, sharedPath } from "../../mapmaker/testing";
import { openEngineFile } from "../support/open-engine";
import { readTrack } from "./read-track";

const curitiba = () => compiledExtract("curitiba-centro", ["roads", "search"]);

async function drive(...flags) {
  const command = ["bin/turnbyturn.mjs", "drive", "--json", "--map", (await curitiba()).file, ...flags];
  const { stdout } = await promisify(execFile)(process.execPath, command);
  return stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

const spoken = (events) => events.map(({ text }) => text ?? "").join(" ");

describeWithShared("turnbyturn drive", () => {
  const trip = ["--from", "-25.4380,-49.2830", "--to", "-25.4240,-49.2610", "--depart", "2027-01-06T12:00"];

  it("drives a route by itself with no reroute, and speaks street names unless told not to", async () => {
    const events = await drive(...trip);
    expect(events[0]).toMatchObject({ timeS: 0, event: "route", polyline: expect.any(Array) });
    expect(events.at(-1)).toMatchObject({ event: "summary", state: "arrived", rerouteCount: 0 });
    expect(spoken(events)).toMatch(/Em 300 metros, .* na (Rua|Avenida) /);
    expect(spoken(await drive(...trip, "--no-street-names"))).not.toMatch(/Rua|Avenida/);
  });

  it("replays a track, with a route after each reroute", async () => {
    const track = sharedPath("traces", "curitiba-centro-2.csv");
    const { lat, lon } = (await readTrack(track)).at(-1);
    const events = await drive("--track", track, "--to", `${lat},${lon}`);
    const count = (name) => events.filter(({ event }) => event === name).length;
    expect(events.at(-1)).toMatchObject({ state: "arrived", rerouteCount: count("rerouting") });
    expect(count("route")).toBe(count("rerouting") + 1);
  });
});

describeWithShared("a sample of the guidance benchmark", () => {
  it.each([1, 2, 3, 4])(
    "guides real drive %i with no needless reroute and no missed departure",
    async (number) => {
      const fixes = await readTrack(sharedPath("traces", `curitiba-centro-${number}.csv`));
      const verdict = await judgeRealDrive(await openEngineFile((await curitiba()).file), fixes);
      expect(verdict).toMatchObject({ hasArrived: true, needlessAtS: [], missedAtS: [] });
    },
  );

  it.each(["noisy", "wrong", "cameras"])("finds no fault in 20 simulated drives: %s", async (scenario) => {
    let marks = 0;
    for await (const judged of noisyDrives({ extract: "curitiba-centro", seed: 0, scenario }, 20)) {
      expect(judged.faults, `trip ${judged.tripIndex}`).toEqual([]);
      marks += judged.marks;
    }
    expect(marks).toBeGreaterThan(50);
  });
});
