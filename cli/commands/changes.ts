import type { Command } from "commander";
import { describeChange, describePublished } from "../operator/change-text";
import { operate, type OperatorOptions, subcommand } from "../operator/operator-command";

export function addChangesCommand(program: Command): void {
  const changes = program.command("changes").description("list and publish daily map changes");

  subcommand(changes, "list", "list the published changes, in the order that they apply").action(
    (options: OperatorOptions) =>
      operate(options, "listChanges", [], (list) =>
        list.length > 0 ? list.map(describeChange) : ["No changes."],
      ),
  );

  subcommand(changes, "publish <file>", "publish a JSON list of your own map changes, dated today").action(
    async (file: string, options: OperatorOptions) => {
      const { checkEntryCount } = await import("../../server/operator/import-limits");
      const drafts = await (await import("../support/read-changes")).readChanges(file);
      checkEntryCount(file, drafts.length);
      await operate(options, "publishChanges", [drafts], ({ length }) => [
        `Published: ${length}. Left out, as their ids were already published: ${drafts.length - length}.`,
      ]);
    },
  );

  subcommand(changes, "reopen <id>", "lift a published closure").action(
    (id: string, options: OperatorOptions) => operate(options, "reopenRoad", [id], describePublished),
  );
}
