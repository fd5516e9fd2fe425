import { forEachRow } from "../../mapmaker/input/read-table";
import { MOST_TRACK_POINTS, type TrackPoint } from "./track-point";

const COLUMNS = {
  required: {
    time: [
      "timestamp",
      "datetime",
      "date_time",
      "time_utc",
      "time_s",
      "data_hora",
      "hora",
      "horario",
      "tempo",
    ],
    lat: ["latitude"],
    lon: ["lng", "long", "longitude"],
  },
  optional: {
    date: ["data"],
    speed_kmh: ["speed_kph", "velocidade_kmh"],
    speed_mps: ["speed_ms"],
    heading_deg: ["heading", "bearing", "course", "rumo", "direcao"],
    accuracy_m: ["accuracy", "precisao", "precisao_m"],
  },
  mostRows: MOST_TRACK_POINTS,
};

/** Loggers write -1 for what they do not know. */
const known = (value: number | undefined): number | undefined =>
  value !== undefined && value >= 0 ? value : undefined;

/** A row with a time and no position is a second without a fix. */
export function parseCsvTrack(file: string, text: string): TrackPoint[] {
  const points: TrackPoint[] = [];
  forEachRow(file, text, COLUMNS, (row) => {
    if (!row.text("lat") && !row.text("lon")) return;
    const speedKmh = known(row.optionalNumber("speed_kmh"));
    const isTimeOfDay = /^\d\d?:/.test(row.text("time"));
    points.push({
      line: row.line,
      time: `${isTimeOfDay ? row.text("date") : ""} ${row.text("time")}`.trim(),
      lat: row.number("lat"),
      lon: row.number("lon"),
      speedMps: speedKmh === undefined ? known(row.optionalNumber("speed_mps")) : speedKmh / 3.6,
      headingDeg: known(row.optionalNumber("heading_deg")),
      accuracyM: known(row.optionalNumber("accuracy_m")),
    });
  });
  return points;
}
