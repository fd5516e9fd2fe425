import { SaxesParser } from "saxes";
import { readDecimal } from "../../mapmaker/input/table-row";
import { MOST_TRACK_POINTS, type TrackPoint } from "./track-point";

/** GPX 1.0 has speed and course of its own. In 1.1, each logger puts them in an extension of its own. */
const NUMBER_FIELDS = new Map<string, "speedMps" | "headingDeg" | "accuracyM">([
  ["speed", "speedMps"],
  ["course", "headingDeg"],
  ["bearing", "headingDeg"],
  ["accuracy", "accuracyM"],
  ["hacc", "accuracyM"],
]);

const localName = (name: string): string => name.slice(name.indexOf(":") + 1).toLowerCase();

export function parseGpxTrack(file: string, text: string): TrackPoint[] {
  const parser = new SaxesParser({ xmlns: false });
  const points: TrackPoint[] = [];
  let point: TrackPoint | undefined;
  let content = "";
  let hasRoot = false;

  parser.on("opentag", ({ name, attributes }) => {
    content = "";
    if (!hasRoot && localName(name) !== "gpx") {
      throw new Error(`${file} is not a GPX or CSV track: it begins with <${name.slice(0, 40)}>, not <gpx>`);
    }
    hasRoot = true;
    if (localName(name) !== "trkpt") return;
    if (points.length === MOST_TRACK_POINTS) {
      throw new Error(`${file} is over the limit of ${MOST_TRACK_POINTS.toLocaleString("en")} points`);
    }
    point = {
      line: parser.line,
      time: "",
      lat: readDecimal(attributes.lat ?? ""),
      lon: readDecimal(attributes.lon ?? ""),
    };
    points.push(point);
  });
  parser.on("text", (more) => (content += more));
  parser.on("cdata", (more) => (content += more));
  parser.on("closetag", (tag) => {
    if (!point) return;
    const name = localName(tag.name);
    const field = NUMBER_FIELDS.get(name);
    if (field && readDecimal(content) >= 0) point[field] = readDecimal(content);
    if (name === "time") point.time = content.trim();
    if (name === "trkpt") point = undefined;
  });
  parser.on("error", ({ message }) => {
    throw new Error(`${file} is cut off or is not valid GPX: line ${message}`);
  });
  parser.write(text.trimStart()).close();
  return points;
}
