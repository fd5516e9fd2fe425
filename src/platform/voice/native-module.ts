import { requireOptionalNativeModule } from "expo";

/** modules/drive-support. Its delays run natively, because Android stops JavaScript timers in the background. */
interface DriveSupportModule {
  /** Lowers other audio until it is released, or for `limitS` if the speech engine never reports back. */
  duckOthers(limitS: number): Promise<void>;
  releaseAudio(afterS: number): Promise<void>;
  isInCall(): boolean;
  /** Android only. Resolves after that long, and keeps the processor awake until then. */
  wait?(forS: number): Promise<void>;
  /** iOS only. */
  isExternalGps?(): boolean;
  /** iOS only. */
  excludeFromBackup?(uri: string): void;
}

/** Null on the web, and in a build made without the module. */
export const nativeModule = requireOptionalNativeModule<DriveSupportModule>("DriveSupport");
