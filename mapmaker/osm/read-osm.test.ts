import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync, inflateSync } from "node:zlib";
import fc from "fast-check";
import { PbfReader, PbfWriter } from "pbf";
import { describe, expect, it } from "vitest";
import { writeSampleTown } from "../sample-town/sample-town";
import { describeWithShared, extractPath, temporaryFolder } from "../testing";
import { readOsm } from "./read-osm";

const folder = temporaryFolder();

async function readPaths(paths, wantsWay = (_id, _tags) => true) {
  const got = { order: [], relations: [], nodes: [], ways: [], skipped: [], wayNodeCount: -1 };
  const note = (kind, element) => {
    if (got.order.at(-1) !== kind) got.order.push(kind);
    got[kind].push(element);
  };
  const consumer = {
    relation: (relation) => note("relations", relation),
    wantsWay,
    begin: (count) => (got.wayNodeCount = count),
    node: (node, nodeIndex) => note("nodes", { ...node, nodeIndex }),
    way: (way) => note("ways", way),
  };
  const sources = paths.map((path) => ({ path, name: "the file" }));
  await readOsm(sources, [consumer], {
    scratchDir: folder,
    skip: (why) => got.skipped.push(why),
    progress() {},
  });
  return got;
}

function saved(content, name = "input") {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const read = (content, wantsWay?) => readPaths([saved(content)], wantsWay);

const UNSORTED_XML = `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <way id="-7"><nd ref="12000000001"/><nd ref="-1"/><nd ref="404"/><tag k="name" v="Pão &amp; Cia"/></way>
  <node id="12000000001" lat="-25.4300001" lon="-49.27"><tag k="barrier" v="gate"/></node>
  <relation id="3"><member type="way" ref="-7" role="from"/><tag k="type" v="restriction"/></relation>
  <way id="8"><nd ref="5"/><nd ref="6"/><tag k="unwanted" v="yes"/></way>
  <node id="-1" lat="0" lon="0"/>
  <node id="5" lat="1" lon="2"><tag k="shop" v="bakery"/></node>
</osm>`;

writeSampleTown(join(folder, "town.osm.pbf"));
const townPbf = readFileSync(join(folder, "town.osm.pbf"));

describe("reading", () => {
  it("puts an unsorted file with negative and huge ids in the promised order", async () => {
    const got = await read(UNSORTED_XML, (_id, tags) => !tags.unwanted);
    expect(got.order).toEqual(["relations", "nodes", "ways"]);
    expect(got.relations[0].members).toEqual([{ type: "way", ref: -7, role: "from" }]);
    expect(got.wayNodeCount).toBe(3);
    expect(got.nodes.map(({ id, nodeIndex }) => [id, nodeIndex])).toEqual([
      [12000000001, 2],
      [5, -1],
    ]);
    expect(got.ways).toEqual([
      {
        id: -7,
        tags: { name: "Pão & Cia" },
        nodeIds: [12000000001, -1, 404],
        nodeIndexes: [2, 0, 1],
        lats: [-25.4300001, 0, NaN],
        lons: [-49.27, 0, NaN],
      },
    ]);
  });

  it("gives an element once when sources overlap, and completes a way from another source", async () => {
    const extra = UNSORTED_XML.replace("</osm>", '<node id="404" lat="3" lon="4"/></osm>');
    const got = await readPaths([saved(UNSORTED_XML, "a"), saved(extra, "b")]);
    expect([got.relations.length, got.nodes.length, got.ways.length]).toEqual([1, 2, 2]);
    expect(got.ways[0].lats[2]).toBe(3);
  });

  it.each([
    ["a byte order mark and CRLF", Buffer.from(`\ufeff${UNSORTED_XML.replaceAll("\n", "\r\n")}`)],
    ["blank lines first", Buffer.from(`\n\n${UNSORTED_XML}`)],
    ["UTF-16", Buffer.from(`\ufeff${UNSORTED_XML}`, "utf16le")],
    ["Latin-1, declared", Buffer.from(UNSORTED_XML.replace("UTF-8", "ISO-8859-1"), "latin1")],
  ])("reads XML saved with %s", async (_name, content) => {
    expect(await read(content)).toEqual(await read(UNSORTED_XML));
  });

  it("leaves out deleted elements, and counts broken ones", async () => {
    const got = await read(`<osm>
      <node id="1" lat="91" lon="0"><tag k="a" v="b"/></node><node id="2" lat="" lon="0"/>
      <way id="x"/><way id="4" action="delete"/>
      <way id="5"><nd ref="9" lat="1.5" lon="2.5"/></way></osm>`);
    expect(got.ways.map(({ id, lats }) => [id, lats])).toEqual([[5, [1.5]]]);
    expect(got.skipped).toEqual([
      ...Array(2).fill("node with impossible coordinates"),
      "way with an invalid id",
    ]);
  });
});

describe("bad files", () => {
  it.each([
    ["is empty", ""],
    ["is cut off", townPbf.subarray(0, -10)],
    ["is cut off", UNSORTED_XML.slice(0, 200)],
    ["is damaged", Buffer.from(townPbf).fill(7, 300, 400)],
    ["is not valid XML", "<osm><node></way></osm>"],
    ["is not valid UTF-8", Buffer.from(UNSORTED_XML, "latin1")],
    ["is not OpenStreetMap data: it begins with <gpx>", "<gpx></gpx>"],
    ["is not OpenStreetMap data", "time,lat,lon\n"],
    ["is a compressed archive", gzipSync(UNSORTED_XML)],
  ])("says that the file %s", async (message, content) => {
    await expect(read(content)).rejects.toThrow(`the file ${message}`);
  });

  /** The same file with its blocks uncompressed, so that damage gets past zlib's checksum to our decoder. */
  function uncompressed(file) {
    const parts = [];
    for (let at = 0; at < file.length;) {
      const blobAt = at + 4 + file.readUInt32BE(at);
      const header = new PbfReader(file.subarray(at + 4, blobAt)).readFields((field, into, pbf) => {
        into[field] = field === 1 ? pbf.readString() : pbf.readVarint();
      }, {});
      const [blob, newHeader] = [new PbfWriter(), new PbfWriter()];
      new PbfReader(file.subarray(blobAt, (at = blobAt + header[3]))).readFields((field, _, pbf) => {
        if (field === 3) blob.writeBytesField(1, inflateSync(pbf.readBytes()));
      }, null);
      newHeader.writeStringField(1, header[1]);
      newHeader.writeVarintField(3, blob.pos);
      parts.push(Buffer.from([0, 0, 0, newHeader.pos]), newHeader.finish(), blob.finish());
    }
    return Buffer.concat(parts);
  }

  async function fuzz(original, numRuns) {
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.asyncProperty(edits, async (changes) => {
      const damaged = Buffer.from(original);
      for (const [at, byte] of changes) damaged[at] = byte;
      await read(damaged).catch((error) => expect(error.message).toMatch(/^the file [^\n]+$/));
    });
    await fc.assert(property, { seed: 2, numRuns });
  }

  it("reads damaged XML or refuses it in one line", () => fuzz(Buffer.from(UNSORTED_XML), 150));

  it("reads damaged PBF or refuses it in one line", async () => {
    await read(UNSORTED_XML);
    const small = uncompressed(readFileSync(join(folder, "source-0.osm.pbf")));
    expect((await read(small)).ways).toHaveLength(2);
    await fuzz(small, 400);
  });

  describeWithShared("with dense nodes", () => {
    it("reads damaged PBF or refuses it in one line", () =>
      fuzz(uncompressed(readFileSync(extractPath("frankfurter-kreuz"))), 25));
  });
});

describeWithShared("a real extract", () => {
  it("has the buildings and restrictions that osmium counts in it", async () => {
    const { nodes, ways, relations } = await readPaths([extractPath("curitiba-centro")]);
    expect([...nodes, ...ways, ...relations].filter(({ tags }) => tags.building)).toHaveLength(3298);
    expect(relations.filter(({ tags }) => tags.type === "restriction")).toHaveLength(198);
    const city = nodes.find(({ id }) => id === 206136859);
    expect([city.tags.name, city.lat.toFixed(2), city.lon.toFixed(2)]).toEqual([
      "Curitiba",
      "-25.43",
      "-49.27",
    ]);
  });
});
