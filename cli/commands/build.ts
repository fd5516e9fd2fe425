import type { Command } from "commander";
import type { BuildOptions } from "../build/run-build";

export function addBuildCommand(program: Command): void {
  program
    .command("build")
    .description("compile OpenStreetMap data into one map package")
    .argument("<source...>", ".osm.pbf or .osm files, as paths or URLs")
    .requiredOption("--out <file>", "the package to write")
    .option("--speeds <file>", "a CSV file of measured speeds")
    .option("--name <area>", "what the app calls the area (default: worked out from the data)")
    .option("--json", "print the result as JSON")
    .action(async (sources: string[], options: BuildOptions) => {
      const { runBuild } = await import("../build/run-build");
      await runBuild(sources, options);
    });
}
