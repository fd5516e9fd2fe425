import { plainWord } from "../../mapmaker/input/plain-word";
import { readDecimal, type TableRow } from "../../mapmaker/input/table-row";
import { contentId } from "../database/content-id";
import type { ImportedRow } from "../database/data-sets";
import { readImportedTable } from "../operator/import-limits";
import { POSITION_COLUMNS, readPosition } from "../operator/imported-position";

const COLUMNS = {
  required: POSITION_COLUMNS,
  optional: {
    heading: ["heading_deg", "bearing", "azimute", "rumo"],
    limit_kmh: ["limit", "maxspeed", "speed_limit", "velocidade_leve", "velocidade", "limite"],
    status: ["situacao"],
  },
};

const OUT_OF_USE = /^(inativ|desativ|removid|inactive|disabled|removed)/;

/** A number that may carry its unit, as in "60 km/h". */
function readMeasure<Column extends string>(row: TableRow<Column>, column: Column, unit: RegExp) {
  const text = row.text(column);
  return text ? readDecimal(text.replace(unit, "")) : undefined;
}

/** Reads our own columns, and ANTT's as published. ANTT's `sentido` is no bearing, so its cameras watch both ways. */
export async function readCameras(file: string): Promise<ImportedRow<"cameras">[]> {
  const rows = (await readImportedTable(file, COLUMNS)).filter(
    (row) => !OUT_OF_USE.test(plainWord(row.text("status"))),
  );
  const cameras = rows.map((row) => {
    const { lat, lon } = readPosition(row);
    const headingDeg = readMeasure(row, "heading", /[°º]$/);
    const limitKmh = readMeasure(row, "limit_kmh", /km\/?h$/i);
    if (headingDeg !== undefined && !(headingDeg >= 0 && headingDeg <= 360)) {
      row.refuse("heading", "a bearing from 0 to 360");
    }
    if (limitKmh !== undefined && !(Number.isInteger(limitKmh) && limitKmh >= 5 && limitKmh <= 160)) {
      row.refuse("limit_kmh", "a whole number from 5 to 160");
    }
    const heading = headingDeg === undefined ? undefined : Math.round(headingDeg) % 360;
    return { id: contentId(lat.toFixed(5), lon.toFixed(5), heading), lat, lon, heading, limitKmh };
  });
  // Of two rows for one camera the last counts, which should be the lower limit.
  return cameras.sort((a, b) => (b.limitKmh ?? 999) - (a.limitKmh ?? 999));
}
