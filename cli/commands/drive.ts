import { Option, type Command } from "commander";
import type { DriveOptions } from "../drive/run-drive";
import { addTripOptions } from "../support/trip-options";

export function addDriveCommand(program: Command): void {
  addTripOptions(program.command("drive").description("replay a track, or drive a route, through guidance"))
    .option("--track <file>", "a GPX or CSV track; without one, the route from --from is driven")
    .addOption(
      new Option("--date-order <order>", "for a track whose dates could be read either way").choices([
        "dmy",
        "mdy",
      ]),
    )
    .option("--no-street-names", "leave street names out of the prompts")
    .action(async (options: DriveOptions) => {
      const { runDrive } = await import("../drive/run-drive");
      await runDrive(options);
    });
}
