import { type Command, Option } from "commander";
import type { LatLon } from "@/lib/geo/coordinates";
import type { MapChange } from "@/lib/map-package/map-change";
import { ROAD_CLASSES } from "@/lib/map-package/road";
import type { ReportRecord, ReviewStatus } from "@/types/api";
import type { ImportedSet } from "../../server/database/data-sets";
import type { OperationName, Operations } from "../../server/operator/operations";
import { databaseLocation, dataOption, type DataOptions } from "../support/data-option";
import { oneLine } from "../support/error-line";
import { numberParser, parseLatLon } from "../support/option-parsers";
import { printJson, printLine } from "../support/output";

interface OperatorOptions extends DataOptions {
  json?: boolean;
}

interface AcceptOptions extends OperatorOptions {
  line?: LatLon[];
  name?: string;
  limit?: number;
  restriction?: string;
  roadClass?: string;
  oneWay?: boolean;
  unpaved?: boolean;
}

const SHORT_ID_CHARS = 8;

async function run<Name extends OperationName>(
  options: OperatorOptions,
  name: Name,
  args: Parameters<Operations[Name]>,
  describe: (result: Awaited<ReturnType<Operations[Name]>>) => string[],
): Promise<void> {
  const { runOperation } = await import("../../server/operator/run-operation");
  const result = await runOperation(databaseLocation(options), name, ...args);
  if (options.json) return printJson(result ?? {});
  for (const line of describe(result)) await printLine(oneLine(line));
}

function subcommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .addOption(dataOption())
    .option("--json", "print JSON");
}

function describeReport({ id, status, type, lat, lon, createdAt, note }: ReportRecord): string {
  const when = `${createdAt.slice(0, 16)}Z`;
  const where = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return [id.slice(0, SHORT_ID_CHARS), when, status.padEnd(8), type.padEnd(15), where, note].join("  ");
}

function describeChange({ id, publishedDate, type, geometry, attrs }: MapChange): string {
  const [lon, lat] = geometry.type === "Point" ? geometry.coordinates : geometry.coordinates[0];
  return `${id}  ${publishedDate}  ${type}  ${lat.toFixed(5)},${lon.toFixed(5)}  ${JSON.stringify(attrs)}`;
}

const describePublished = (change: MapChange) => [`Published ${describeChange(change)}`];

function parseLine(text: string): LatLon[] {
  return text
    .trim()
    .split(/(?<!,)[\s;]+/)
    .map(parseLatLon);
}

function addReportCommands(reports: Command): void {
  subcommand(reports, "list", "list drivers' reports, oldest first")
    .addOption(
      new Option("--status <status>").choices(["sent", "accepted", "rejected", "all"]).default("sent"),
    )
    .action((options: OperatorOptions & { status: ReviewStatus | "all" }) =>
      run(options, "listReports", [options.status], (list) =>
        list.length > 0 ? list.map(describeReport) : ["No reports."],
      ),
    );

  subcommand(reports, "accept <id>", "publish a report as a daily change; the start of its id is enough")
    .option("--line <points>", 'the stretch of road, as "LAT,LON LAT,LON …"', parseLine)
    .option("--name <name>", "the right name, or a new road's")
    .option("--limit <kmh>", "the right speed limit, or a new road's", numberParser(5, 160))
    .addOption(
      new Option("--restriction <kind>", "for a turn (default: no)").choices(["no", "only", "allow"]),
    )
    .addOption(new Option("--road-class <class>", "for a new road").choices(ROAD_CLASSES))
    .option("--one-way", "a closure or new road holds only in the line's direction")
    .option("--unpaved", "for a new road")
    .action((id: string, options: AcceptOptions) => {
      const { line, name, limit: limitKmh, restriction, roadClass, oneWay, unpaved } = options;
      const attrs = { name, limitKmh, restriction, roadClass, oneWay, unpaved };
      return run(options, "acceptReport", [id, { line, attrs }], describePublished);
    });

  subcommand(reports, "reject <id>", "turn a report down").action((id: string, options: OperatorOptions) =>
    run(options, "rejectReport", [id], () => [`Rejected ${id}.`]),
  );
}

function addChangeCommands(changes: Command): void {
  subcommand(changes, "list", "list the published changes, in the order that they apply").action(
    (options: OperatorOptions) =>
      run(options, "listChanges", [], (list) =>
        list.length > 0 ? list.map(describeChange) : ["No changes."],
      ),
  );

  subcommand(changes, "publish <file>", "publish a JSON list of your own map changes, dated today").action(
    async (file: string, options: OperatorOptions) => {
      const { checkFileSize, checkRowCount } = await import("../../server/operator/import-limits");
      await checkFileSize(file);
      const drafts = await (await import("../support/read-changes")).readChanges(file);
      checkRowCount(file, drafts.length);
      await run(options, "publishChanges", [drafts], ({ length }) => [
        `Published: ${length}. Left out, as their ids were already published: ${drafts.length - length}.`,
      ]);
    },
  );

  subcommand(changes, "reopen <id>", "lift a published closure").action(
    (id: string, options: OperatorOptions) => run(options, "reopenRoad", [id], describePublished),
  );
}

const IMPORTS: Record<ImportedSet, string> = {
  places: "add places to the online search, from a CSV file",
  cameras: "add speed cameras, from a CSV file",
  incidents: "add traffic incidents, from a GeoJSON file",
};

function addImportCommand(imports: Command, dataSet: ImportedSet): void {
  subcommand(imports, `${dataSet} <file>`, IMPORTS[dataSet])
    .option("--replace", `drop all ${dataSet} that were imported before`)
    .action(async (file: string, options: OperatorOptions & { replace?: boolean }) => {
      const rows = await (await import("../../server/operator/read-import")).readImport(dataSet, file);
      await run(
        options,
        "importRows",
        [dataSet, rows, !!options.replace],
        ({ importedCount, repeatedCount }) => [
          `Imported ${dataSet}: ${importedCount}.${repeatedCount > 0 ? ` Repeats merged: ${repeatedCount}.` : ""}`,
        ],
      );
    });
}

export function addOperatorCommands(program: Command): void {
  addReportCommands(program.command("reports").description("review the reports that drivers sent"));
  addChangeCommands(program.command("changes").description("list and publish daily map changes"));
  const imports = program
    .command("import")
    .description("load places, speed cameras or traffic into the server");
  for (const dataSet of Object.keys(IMPORTS) as ImportedSet[]) addImportCommand(imports, dataSet);
}
