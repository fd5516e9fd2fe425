import { nativeModule } from "../voice/native-module";

/** Calls `onBeat` until the returned function is called: also in Android's background, where timers stop. */
export function startHeartbeat(periodMs: number, onBeat: () => void): () => void {
  let isOn = true;
  let timer: ReturnType<typeof setInterval> | undefined;

  function beatByTimer(): void {
    if (isOn) timer = setInterval(onBeat, periodMs);
  }

  function awaitBeat(): void {
    if (!nativeModule?.wait) return beatByTimer();
    nativeModule.wait(periodMs / 1000).then(() => {
      if (!isOn) return;
      awaitBeat();
      onBeat();
    }, beatByTimer);
  }

  awaitBeat();
  return () => {
    isOn = false;
    clearInterval(timer);
  };
}
