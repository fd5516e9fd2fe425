import type { LatLon } from "../../geo/coordinates";

const u16 = (value: number) => Buffer.from([value >> 8, value & 255]);
const u32 = (value: number) => Buffer.concat([u16(value >>> 16), u16(value & 0xffff)]);
const bytes = (...parts: (Buffer | string)[]) =>
  Buffer.concat(parts.map((part) => (typeof part === "string" ? Buffer.from(part, "latin1") : part)));
const field = (tag: number, type: number, count: number, value: Buffer | string) =>
  bytes(u16(tag), u16(type), u32(count), value);
const box = (type: string, ...parts: (Buffer | string)[]) =>
  bytes(u32(8 + bytes(...parts).length), type, ...parts);

/** As cameras write it: unsigned angles, with the hemispheres in tags of their own. */
function exif(point?: LatLon): Buffer {
  const header = bytes("Exif\0\0MM\0*", u32(8), u16(1));
  if (!point) return bytes(header, field(0x112, 3, 1, "\0\x01\0\0"), u32(0));
  const angle = (degrees: number) =>
    bytes(...[Math.round(Math.abs(degrees) * 1e6), 1e6, 0, 1, 0, 1].map(u32));
  return bytes(
    header,
    field(0x8825, 4, 1, u32(26)),
    u32(0),
    u16(4),
    field(1, 2, 2, point.lat < 0 ? "S\0\0\0" : "N\0\0\0"),
    field(2, 5, 3, u32(80)),
    field(3, 2, 2, point.lon < 0 ? "W\0\0\0" : "E\0\0\0"),
    field(4, 5, 3, u32(104)),
    u32(0),
    angle(point.lat),
    angle(point.lon),
  );
}

/** These two hold a photo's metadata and no picture. */
export function jpegPhoto(point?: LatLon): Buffer {
  return bytes("\xff\xd8\xff\xe1", u16(2 + exif(point).length), exif(point), "\xff\xd9");
}

export function heicPhoto(point?: LatLon): Buffer {
  const item = bytes(u32(6), exif(point));
  const head = (itemAt: number) =>
    bytes(
      box("ftyp", "heic", u32(0), "mif1heic"),
      box(
        "meta",
        u32(0),
        box("iinf", u32(0), u16(1), box("infe", u32(2 << 24), u16(1), u16(0), "Exif\0")),
        box("iloc", u32(0), "\x44\0", u16(1), u16(1), u16(0), u16(1), u32(itemAt), u32(item.length)),
      ),
    );
  return bytes(head(head(0).length + 8), box("mdat", item));
}
