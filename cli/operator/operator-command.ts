import type { Command } from "commander";
import type { OperationName, Operations } from "../../server/operator/operations";
import { databaseLocation, dataOption, type DataOptions } from "../support/data-option";
import { oneLine, printJson, printLine } from "../support/output";

export interface OperatorOptions extends DataOptions {
  json?: boolean;
}

export async function operate<Name extends OperationName>(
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

export function subcommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .addOption(dataOption())
    .option("--json", "print JSON");
}
