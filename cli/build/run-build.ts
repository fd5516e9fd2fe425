import { printJson, printLine } from "../support/output";
import { compileInWorker } from "./compile-in-worker";
import { createProgressBar } from "./progress-bar";

export interface BuildOptions {
  out: string;
  speeds?: string;
  name?: string;
  json?: boolean;
}

export async function runBuild(sources: string[], { out, speeds, name, json }: BuildOptions): Promise<void> {
  const bar = createProgressBar(process.stderr, json ?? false);
  // Leaving through `exit` removes the half-built files.
  process.once("SIGINT", () => process.exit(130)).once("SIGTERM", () => process.exit(143));
  const job = { sources, outFile: out, speedsFile: speeds, areaName: name };
  const startedMs = performance.now();
  const { info, sizeBytes, skipped } = await compileInWorker(job, bar.show).finally(bar.clear);
  const elapsedMs = Math.round(performance.now() - startedMs);

  if (json) return printJson({ file: out, ...info, sizeBytes, elapsedMs, skipped });
  const size = `${(sizeBytes / 1e6).toFixed(1)} MB`;
  await printLine(
    `Built ${out}: ${info.areaName}, version ${info.version}, ${size}, in ${(elapsedMs / 1000).toFixed(1)} s`,
  );
  for (const [reason, count] of Object.entries(skipped)) await printLine(`Skipped ${count} × ${reason}`);
}
