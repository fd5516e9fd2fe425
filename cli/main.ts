import { Command } from "commander";
import { version } from "../package.json";
import { addBuildCommand } from "./commands/build";
import { addChangesCommand } from "./commands/changes";
import { addDriveCommand } from "./commands/drive";
import { addImportCommand } from "./commands/import";
import { addReportsCommand } from "./commands/reports";
import { addRouteCommand } from "./commands/route";
import { addSearchCommand } from "./commands/search";
import { addServeCommand } from "./commands/serve";
import { errorLine } from "./support/error-line";

let mapFile: string | undefined;

function fail(error: unknown): void {
  // A reader such as `head` has seen enough.
  if ((error as NodeJS.ErrnoException | undefined)?.code === "EPIPE") return;
  process.stderr.write(errorLine(error, mapFile));
  if (process.env.TURNBYTURN_DEBUG) console.error(error);
  process.exitCode = 1;
}

process.on("uncaughtException", (error) => {
  fail(error);
  process.exit();
});

const program = new Command("turnbyturn")
  .description("Builds offline maps, routes and guides on them, and serves them to the app.")
  .version(version)
  .hook("preAction", (_, command) => void (mapFile = command.opts<{ map?: string }>().map))
  .configureOutput({ outputError: (text, write) => write(errorLine(text.replace(/^error: /, ""))) });

addBuildCommand(program);
addRouteCommand(program);
addDriveCommand(program);
addSearchCommand(program);
addServeCommand(program);
addReportsCommand(program);
addChangesCommand(program);
addImportCommand(program);

program.parseAsync().catch(fail);
