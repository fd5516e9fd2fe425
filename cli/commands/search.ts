import type { Command } from "commander";
import type { LatLon } from "@/lib/geo/coordinates";
import { formatCoordinates } from "@/lib/search/coordinates-text";
import type { SearchResult } from "@/lib/search/search-result";
import { numberParser, parseLatLon } from "../support/option-parsers";
import { oneLine, printJson, printLine, roundTo } from "../support/output";

interface SearchOptions {
  map: string;
  near?: LatLon;
  limit: number;
  changes?: string;
  json?: boolean;
}

function resultText(result: SearchResult): string {
  const name = result.isApproximate ? `${result.name} (approximate)` : result.name;
  return `${oneLine(name)}\n  ${oneLine(`${result.address}  ${formatCoordinates(result)}`)}`;
}

async function runSearch(words: string[], options: SearchOptions, command: Command): Promise<void> {
  const unknownOption = words.find((word) => /^--?[a-z]/i.test(word) && !process.argv.includes("--"));
  if (unknownOption) command.error(`unknown option '${unknownOption}'`);
  const { openEngineFile } = await import("../support/open-engine");
  const engine = await openEngineFile(options.map, options.changes);
  const startMs = performance.now();
  const results = engine.search({ text: words.join(" "), near: options.near, limit: options.limit });
  const elapsedMs = roundTo(performance.now() - startMs, 2);
  if (options.json) return printJson({ elapsedMs, results });
  await printLine(
    results.map(resultText).join("\n") || `Nothing found in the map of ${engine.info.areaName}.`,
  );
}

export function addSearchCommand(program: Command): void {
  program
    .command("search")
    .description("find an address, a place, a kind of place, a CEP or coordinates")
    .argument("<text...>", "what to find")
    .requiredOption("--map <file>", "the map package")
    .option("--near <lat,lon>", "prefer results near this point", parseLatLon)
    .option("--limit <count>", "the most results to print", numberParser(1, 50, { isWhole: true }), 10)
    .option("--changes <file>", "a JSON list of map changes")
    .option("--json", "print JSON")
    // Coordinates start with a minus sign, and would be taken for an option.
    .allowUnknownOption()
    .action(runSearch);
}
