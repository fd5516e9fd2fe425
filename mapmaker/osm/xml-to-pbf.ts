import { createReadStream } from "node:fs";
import { SaxesParser } from "saxes";
import { isOnEarth } from "@/lib/geo/coordinates";
import type { OsmMember } from "./osm-elements";
import { MEMBER_TYPES } from "./pbf-block";
import { PbfFileWriter } from "./pbf-writer";

type Attributes = Record<string, string | undefined>;

interface OpenElement {
  kind: string;
  attributes: Attributes;
  tags: Record<string, string>;
  nodeIds: number[];
  members: OsmMember[];
}

/** Unlike `Number`, this gives NaN for blank text. */
const numberIn = (text: string | undefined) => (text?.trim() ? Number(text) : NaN);
const positionIn = ({ lat, lon }: Attributes) => ({ lat: numberIn(lat), lon: numberIn(lon) });
// Differences between ids are stored doubled, and must stay exact.
const isId = (id: number) => Number.isInteger(id) && Math.abs(id) < 2 ** 50;

/** Parses OSM XML once, so that the several passes of a build read the much faster PBF. */
export async function convertXmlToPbf(
  { path, name, encoding }: { path: string; name: string; encoding: string },
  pbfPath: string,
  skip: (reason: string) => void,
): Promise<void> {
  const writer = new PbfFileWriter(pbfPath);
  const parser = new SaxesParser();
  let hasRoot = false;
  let isAtEnd = false;
  let open: OpenElement | undefined;

  function writeElement({ kind, attributes, tags, nodeIds, members }: OpenElement): void {
    // Editors keep deleted elements in the file until they are uploaded.
    if (attributes.action === "delete" || attributes.visible === "false") return;
    const id = numberIn(attributes.id);
    if (![id, ...nodeIds, ...members.map(({ ref }) => ref)].every(isId)) skip(`${kind} with an invalid id`);
    else if (kind === "way") writer.way({ id, tags, nodeIds });
    else if (kind === "relation") writer.relation({ id, tags, members });
    else if (isOnEarth(positionIn(attributes))) writer.node({ id, tags, ...positionIn(attributes) });
    else skip("node with impossible coordinates");
  }

  parser.on("error", (error) => {
    if (isAtEnd && hasRoot) throw new Error(`${name} is cut off: download or copy it again`);
    throw new Error(`${name} is not valid XML: line ${error.message}`);
  });
  parser.on("opentag", (tag) => {
    const attributes = tag.attributes as Attributes;
    if (!hasRoot && tag.name !== "osm") {
      throw new Error(
        `${name} is not OpenStreetMap data: it begins with <${tag.name.slice(0, 40)}>, not <osm>`,
      );
    }
    hasRoot = true;
    if (MEMBER_TYPES.some((type) => type === tag.name)) {
      open = { kind: tag.name, attributes, tags: {}, nodeIds: [], members: [] };
    } else if (open && tag.name === "tag" && attributes.k && attributes.v !== undefined) {
      open.tags[attributes.k] = attributes.v;
    } else if (open?.kind === "way" && tag.name === "nd") {
      const id = numberIn(attributes.ref);
      open.nodeIds.push(id);
      // Overpass's `out geom` puts positions here instead of in nodes.
      const position = positionIn(attributes);
      if (isId(id) && isOnEarth(position)) writer.node({ id, tags: {}, ...position });
    } else if (open && tag.name === "member") {
      const type = MEMBER_TYPES.find((known) => known === attributes.type);
      if (type) open.members.push({ type, ref: numberIn(attributes.ref), role: attributes.role ?? "" });
    }
  });
  parser.on("closetag", (tag) => {
    if (tag.name !== open?.kind) return;
    writeElement(open);
    open = undefined;
  });

  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of createReadStream(path)) {
      const text = decoder.decode(chunk as Buffer, { stream: true });
      parser.write(hasRoot ? text : text.trimStart());
    }
    isAtEnd = true;
    parser.close();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") throw error;
    throw new Error(`${name} is not valid ${encoding.toUpperCase()}: save it as UTF-8`);
  } finally {
    writer.close();
  }
}
