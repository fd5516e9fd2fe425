import { type Command, Option } from "commander";
import type { LatLon } from "@/lib/geo/coordinates";
import { ROAD_CLASSES } from "@/lib/map-package/road";
import type { ReportRecord, ReviewStatus } from "@/types/api";
import { describePublished } from "../operator/change-text";
import { operate, type OperatorOptions, subcommand } from "../operator/operator-command";
import { numberParser, parseLatLon } from "../support/option-parsers";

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

function describeReport({ id, status, type, lat, lon, createdAt, note }: ReportRecord): string {
  const when = `${createdAt.slice(0, 16)}Z`;
  const where = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return [id.slice(0, SHORT_ID_CHARS), when, status.padEnd(8), type.padEnd(15), where, note].join("  ");
}

function parseLine(text: string): LatLon[] {
  return text
    .trim()
    .split(/(?<!,)[\s;]+/)
    .map(parseLatLon);
}

export function addReportsCommand(program: Command): void {
  const reports = program.command("reports").description("review the reports that drivers sent");

  subcommand(reports, "list", "list drivers' reports, oldest first")
    .addOption(
      new Option("--status <status>").choices(["sent", "accepted", "rejected", "all"]).default("sent"),
    )
    .action((options: OperatorOptions & { status: ReviewStatus | "all" }) =>
      operate(options, "listReports", [options.status], (list) =>
        list.length > 0 ? list.map(describeReport) : ["No reports."],
      ),
    );

  subcommand(reports, "accept <id>", "publish a report as a daily change; the start of its id is enough")
    .option("--line <points>", 'the stretch of road, as "LAT,LON LAT,LON …"', parseLine)
    .option("--name <name>", "the right name, or a new road's")
    .option(
      "--limit <kmh>",
      "the right speed limit, or a new road's",
      numberParser(5, 160, { isWhole: true }),
    )
    .addOption(
      new Option("--restriction <kind>", "for a turn (default: no)").choices(["no", "only", "allow"]),
    )
    .addOption(new Option("--road-class <class>", "for a new road").choices(ROAD_CLASSES))
    .option("--one-way", "a closure or new road holds only in the line's direction")
    .option("--unpaved", "for a new road")
    .action((id: string, options: AcceptOptions) => {
      const { line, name, limit: limitKmh, restriction, roadClass, oneWay, unpaved } = options;
      const attrs = { name, limitKmh, restriction, roadClass, oneWay, unpaved };
      return operate(options, "acceptReport", [id, { line, attrs }], describePublished);
    });

  subcommand(reports, "reject <id>", "turn a report down").action((id: string, options: OperatorOptions) =>
    operate(options, "rejectReport", [id], () => [`Rejected ${id}.`]),
  );
}
