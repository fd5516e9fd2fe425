const BAR_CELLS = 24;
const REDRAW_MS = 100;

/** A bar that redraws itself on a terminal. A log gets one line for each stage; `isQuiet` turns that off. */
export function createProgressBar(stream: NodeJS.WriteStream, isQuiet: boolean) {
  let shownStage = "";
  let drawnAtMs = 0;
  return {
    show(stage: string, doneShare: number): void {
      const isNewStage = stage !== shownStage;
      shownStage = stage;
      if (!stream.isTTY) {
        if (isNewStage && !isQuiet) stream.write(`${stage}…\n`);
      } else if (isNewStage || Date.now() - drawnAtMs >= REDRAW_MS) {
        drawnAtMs = Date.now();
        const share = Math.min(1, Math.max(0, doneShare || 0));
        const bar = "█".repeat(Math.round(share * BAR_CELLS)).padEnd(BAR_CELLS, "░");
        stream.write(`\r${bar} ${String(Math.floor(share * 100)).padStart(3)}% ${stage}\x1b[K`);
      }
    },
    clear(): void {
      if (stream.isTTY && shownStage) stream.write("\r\x1b[K");
    },
  };
}
