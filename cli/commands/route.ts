import { Option, type Command } from "commander";
import type { RouteOptions } from "../route/run-route";
import { addTripOptions } from "../support/trip-options";

export function addRouteCommand(program: Command): void {
  addTripOptions(program.command("route").description("print a route and its directions"))
    .option("--alternatives", "add up to two other routes")
    .addOption(
      new Option(
        "--batch <file>",
        'route each {"from":[lat,lon],"to":[lat,lon]} line, and print a JSON line for it',
      ).conflicts(["from", "to"]),
    )
    .action(async (options: RouteOptions) => {
      const { runRoute } = await import("../route/run-route");
      await runRoute(options);
    });
}
