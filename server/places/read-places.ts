import { type OnlinePlace, storableText } from "@/types/api";
import { contentId } from "../database/content-id";
import { readImportedTable } from "../operator/import-limits";
import { POSITION_COLUMNS, readPosition } from "../operator/imported-position";

const MOST_CHARS = 300;
const cellSchema = storableText(MOST_CHARS);

const COLUMNS = {
  required: { name: ["nome", "nome_fantasia"], ...POSITION_COLUMNS },
  optional: { address: ["endereco"] },
};

export function identifyPlace({ name, address, lat, lon }: Omit<OnlinePlace, "id">): OnlinePlace {
  return { id: contentId(name, lat.toFixed(5), lon.toFixed(5)), name, address, lat, lon };
}

export async function readPlaces(file: string): Promise<OnlinePlace[]> {
  return (await readImportedTable(file, COLUMNS)).map((row) => {
    const [name, address] = (["name", "address"] as const).map((column) => {
      const text = row.text(column).normalize().replace(/\s+/g, " ");
      return (
        cellSchema.safeParse(text).data ?? row.refuse(column, `a text of up to ${MOST_CHARS} characters`)
      );
    });
    if (!name) row.refuse("name", "a name");
    const { lat, lon } = readPosition(row);
    return identifyPlace({ name, address, lat, lon });
  });
}
