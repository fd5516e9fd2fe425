import { rmSync } from "node:fs";
import { totalmem } from "node:os";
import { isMainThread, parentPort, Worker, workerData } from "node:worker_threads";
import type { CompileOptions, CompileResult } from "../../mapmaker/compile-map";

type Job = Omit<CompileOptions, "onProgress" | "onScratchDir">;
type Message = { scratchDir: string } | { stage: string; doneShare: number } | { result: CompileResult };

/**
 * Node's own limit on the heap is 2 or 4 GB, and passing it aborts the process. A worker may have the machine's
 * memory, fails like any other call when that runs out, and leaves this thread free to answer Ctrl-C.
 */
export function compileInWorker(job: Job, onProgress: CompileOptions["onProgress"]): Promise<CompileResult> {
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  const worker = new Worker(new URL(import.meta.url), {
    workerData: job,
    resourceLimits: {
      maxOldGenerationSizeMb: Math.floor(memoryBytes / 2 ** 20),
      maxYoungGenerationSizeMb: 96,
    },
  });
  return new Promise((resolve, reject) => {
    worker.on("message", (message: Message) => {
      if ("result" in message) resolve(message.result);
      else if ("stage" in message) onProgress?.(message.stage, message.doneShare);
      else
        process.once("exit", () =>
          rmSync(message.scratchDir, { recursive: true, force: true, maxRetries: 3 }),
        );
    });
    worker.on("error", (error: NodeJS.ErrnoException) => {
      const isOutOfMemory = error.code === "ERR_WORKER_OUT_OF_MEMORY";
      reject(
        isOutOfMemory
          ? new Error("the build ran out of memory: give it more, or build a smaller area")
          : error,
      );
    });
  });
}

async function runJob(job: Job): Promise<void> {
  const post = (message: Message) => parentPort!.postMessage(message);
  const { compileMap } = await import("../../mapmaker/compile-map");
  let shown = "";
  const result = await compileMap({
    ...job,
    onScratchDir: (scratchDir) => post({ scratchDir }),
    // Some stages report millions of times.
    onProgress(stage, doneShare) {
      if (shown !== (shown = stage + Math.floor(doneShare * 100))) post({ stage, doneShare });
    },
  });
  post({ result });
}

if (!isMainThread) void runJob(workerData as Job);
