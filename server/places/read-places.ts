import type { OnlinePlace } from "@/types/api";
import { labelText } from "@/types/text-schemas";
import { contentId } from "../database/content-id";
import { readImportedTable } from "../operator/import-limits";
import { POSITION_COLUMNS, readPosition } from "../operator/imported-position";

const MOST_CHARS = 300;
const cellSchema = labelText(MOST_CHARS);

const COLUMNS = {
  required: { name: ["nome", "nome_fantasia"], ...POSITION_COLUMNS },
  optional: { address: ["endereco"] },
};

export function identifyPlace({ name, address, lat, lon }: Omit<OnlinePlace, "id">): OnlinePlace {
  return { id: contentId(name, lat.toFixed(5), lon.toFixed(5)), name, address, lat, lon };
}

export async function readPlaces(file: string): Promise<OnlinePlace[]> {
  return (await readImportedTable(file, COLUMNS)).map((row) => {
    const [name, address] = (["name", "address"] as const).map(
      (column) =>
        cellSchema.safeParse(row.text(column)).data ??
        row.refuse(column, `a text of up to ${MOST_CHARS} characters`),
    );
    if (!name) row.refuse("name", "a name");
    const { lat, lon } = readPosition(row);
    return identifyPlace({ name, address, lat, lon });
  });
}
