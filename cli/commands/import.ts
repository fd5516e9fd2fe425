import type { Command } from "commander";
import type { ImportedSet } from "../../server/database/data-sets";
import { operate, type OperatorOptions, subcommand } from "../operator/operator-command";

const IMPORTS: Record<ImportedSet, string> = {
  places: "add places to the online search, from a CSV file",
  cameras: "add speed cameras, from a CSV file",
  incidents: "add traffic incidents, from a GeoJSON file",
};

function addDataSet(imports: Command, dataSet: ImportedSet): void {
  subcommand(imports, `${dataSet} <file>`, IMPORTS[dataSet])
    .option("--replace", `drop all ${dataSet} that were imported before`)
    .action(async (file: string, options: OperatorOptions & { replace?: boolean }) => {
      const rows = await (await import("../../server/operator/read-import")).readImport(dataSet, file);
      await operate(
        options,
        "importRows",
        [dataSet, rows, !!options.replace],
        ({ importedCount, repeatedCount }) => [
          `Imported ${dataSet}: ${importedCount}.${repeatedCount > 0 ? ` Repeats merged: ${repeatedCount}.` : ""}`,
        ],
      );
    });
}

export function addImportCommand(program: Command): void {
  const imports = program
    .command("import")
    .description("load places, speed cameras or traffic into the server");
  for (const dataSet of Object.keys(IMPORTS) as ImportedSet[]) addDataSet(imports, dataSet);
}
