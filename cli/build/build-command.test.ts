import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { expect, it } from "vitest";
import { expectOneLineFailure, fileOf, runCommand, startCommand } from "../testing/run-command";

const STREET = `<osm><node id="1" lat="-25.43" lon="-49.27"/><node id="2" lat="-25.43" lon="-49.26"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way></osm>`;

async function overOldPackage(source, build) {
  const out = fileOf("the old map", "map.mbtiles");
  await build(["build", fileOf(source), "--out", out]);
  expect(readdirSync(dirname(out))).toEqual(["map.mbtiles"]);
  expect(readFileSync(out, "utf8")).toBe("the old map");
}

it("keeps the old package when a source is cut off", () =>
  overOldPackage(STREET.slice(0, -20), (args) => expectOneLineFailure(runCommand(args), /input is cut off/)));

it("keeps the old package when memory runs out", () =>
  overOldPackage(STREET, (args) =>
    expectOneLineFailure(runCommand([...args, "--json"], ["--max-old-space-size=16"]), /ran out of memory/),
  ));

it("keeps the old package on Ctrl-C", () =>
  overOldPackage(STREET, async (args) => {
    const child = startCommand(args);
    child.stderr.once("data", () => child.kill("SIGINT"));
    expect((await once(child, "exit"))[0]).toBe(130);
  }));
