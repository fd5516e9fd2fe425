import { once } from "node:events";
import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap } from "../../mapmaker/testing";
import { expectOneLineFailure, fileOf, runCommand, startCommand } from "../testing/run-command";

let town;
beforeAll(async () => {
  town = await compileAsciiMap({
    gridM: 200,
    map: `
      s-a-----b
        |     |
        |     |
        |     |
        c-----d
              t`,
    ways: {
      sab: { highway: "primary", name: "Avenida Norte", toll: "yes" },
      bdt: { highway: "primary", name: "Rua Leste" },
      acd: { highway: "primary", name: "Rua Sul" },
    },
    nodes: { c: { highway: "traffic_signals" } },
  });
});

const pair = (letter) => [town.at(letter).lat, town.at(letter).lon];
const routeArgs = (...args) => ["route", "--map", town.file, ...args];
const route = (...args) => runCommand(routeArgs(...args));
const trip = (...args) => route("--from", pair("s").join(), "--to", pair("t").join(), ...args);
const tripLine = () => JSON.stringify({ from: pair("s"), to: pair("t") });

it("prints directions for people, in Portuguese unless told", async () => {
  expect((await trip()).stdout).toMatch(/^Rota: 2,6 km .*pedágio\n.*Avenida Norte\n/);
  expect((await trip("--lang", "en")).stdout).toMatch(/^Route: 2.6 km /);
});

it("prints the route as JSON, leaving by the local clock", async () => {
  const { elapsedMs, routes } = JSON.parse((await trip("--json", "--depart", "2027-01-06T08:00")).stdout);
  expect(elapsedMs).toBeGreaterThan(0);
  expect(routes).toMatchObject([
    { trafficDelayS: 0, isAlternative: false, departAt: "2027-01-06T11:00:00.000Z" },
  ]);
  expect(routes[0].polyline[0][0]).toBeCloseTo(town.at("s").lat, 4);
  expect(routes[0].maneuvers[0]).toMatchObject({
    type: "depart",
    atDistanceM: 0,
    spoken: expect.stringContaining("Avenida Norte"),
  });
  expect(routes[0].maneuvers.at(-1)).toMatchObject({ type: "arrive", atDistanceM: routes[0].distanceM });
});

it("offers the other road as an alternative, to avoid tolls, and round a closure", async () => {
  const geometry = { type: "LineString", coordinates: [pair("a").reverse(), pair("b").reverse()] };
  const changes = fileOf(
    JSON.stringify([{ id: "c1", publishedDate: "2027-01-05", type: "roadClosed", geometry, attrs: {} }]),
  );
  expect((await trip()).stdout).not.toContain("Rua Sul");
  expect((await trip("--alternatives")).stdout).toMatch(/Alternativa: .*Rua Sul/);
  expect((await trip("--avoid", "tolls")).stdout).toContain("Rua Sul");
  expect((await trip("--changes", changes)).stdout).toContain("Rua Sul");
});

it("answers each line of a batch in order, and goes on after a bad one", async () => {
  const lines = [tripLine(), "", "oops", JSON.stringify({ from: pair("s"), to: [0, 0] }), tripLine()];
  const { stdout, status } = await route("--batch", fileOf(`\ufeff${lines.join("\r\n")}`));
  const results = stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(results.map((result) => result.error?.code ?? result.routes.length)).toEqual([
    1,
    "badTrip",
    "destinationFarFromRoad",
    1,
  ]);
  expect(status).toBe(0);
});

// Routing the whole batch would take minutes.
it("ends at once, and quietly, when its reader leaves", async () => {
  const child = startCommand(routeArgs("--batch", fileOf(`${tripLine()}\n`.repeat(200_000))));
  child.stdout.once("data", () => child.stdout.destroy());
  const [errors, [status]] = await Promise.all([child.stderr.toArray(), once(child, "exit")]);
  expect([errors.join(""), status]).toEqual(["", 0]);
});

it.each([
  ["no destination", () => route("--from", "-25.43,-49.27"), /needs --from and --to/],
  ["a point at sea", () => trip("--to", "0,0"), /road|map/],
  ["a file that is no package", () => trip("--map", fileOf("hello")), /not a turnbyturn map package/],
  ["a missing batch", () => route("--batch", "gone.jsonl"), /gone.jsonl: no such file/],
  ["a bad change", () => trip("--changes", fileOf('[{"type":"flood"}]')), /change 1, type/],
])("fails in one line on %s", (_, run, cause) => expectOneLineFailure(run(), cause));
