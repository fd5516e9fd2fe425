import { open, stat } from "node:fs/promises";
import { getEncoding } from "encoding-sniffer/sniffer";
import { PbfFile } from "./pbf-file";
import { convertXmlToPbf } from "./xml-to-pbf";

/** A file on disk, with the name that messages call it by. */
export interface OsmSource {
  path: string;
  name: string;
}

const ARCHIVE_SIGNATURES = ["\x1f\x8b", "BZh", "PK\x03\x04"];

async function readHead({ path, name }: OsmSource): Promise<Buffer> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats) throw new Error(`${name} does not exist`);
  if (!stats.isFile()) throw new Error(`${name} is not a file`);
  const file = await open(path);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(1024)).finally(() => file.close());
  return buffer.subarray(0, bytesRead);
}

/** Opens PBF or XML, whatever the file is called. XML is first converted into `scratchPath`. */
export async function openOsmSource(
  source: OsmSource,
  scratchPath: string,
  skip: (reason: string) => void,
): Promise<PbfFile> {
  const { path, name } = source;
  const head = await readHead(source);
  if (head.length === 0) throw new Error(`${name} is empty`);
  if (head.subarray(6, 15).toString("latin1") === "OSMHeader") return new PbfFile(path, name);
  const encoding = getEncoding(head, { defaultEncoding: "utf-8" });
  if (/^\s*</.test(new TextDecoder(encoding).decode(head))) {
    await convertXmlToPbf({ path, name, encoding }, scratchPath, skip);
    return new PbfFile(scratchPath, name);
  }
  if (ARCHIVE_SIGNATURES.some((signature) => head.toString("latin1").startsWith(signature))) {
    throw new Error(`${name} is a compressed archive: unpack it first`);
  }
  throw new Error(`${name} is not OpenStreetMap data: expected .osm.pbf or .osm XML`);
}
