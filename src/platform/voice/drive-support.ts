import { nativeModule } from "./native-module";

/** Whether the last fix came from a receiver attached to an iPhone. Android marks those on the fix itself. */
export function isExternalGps(): boolean {
  return nativeModule?.isExternalGps?.() ?? false;
}

/** Keeps an existing file or folder out of iCloud backups. */
export function excludeFromBackup(uri: string): void {
  try {
    nativeModule?.excludeFromBackup?.(uri);
  } catch (error) {
    // A larger backup is no reason to fail a map download.
    console.warn(`Could not exclude ${uri} from backups`, error);
  }
}
