import { readFile } from "node:fs/promises";
import type { SpeedCamera } from "@/lib/map-package/map-change";

/** Cameras are sold, so they lie beside the free package, in a file that only the server reads. */
export const CAMERA_FILE_SUFFIX = ".cameras.json";
const CAMERA_FILE_FORMAT = 1;

export function cameraFileText(cameras: readonly SpeedCamera[]): string {
  return JSON.stringify({ format: CAMERA_FILE_FORMAT, cameras });
}

export async function readCameraFile(mapFile: string): Promise<SpeedCamera[]> {
  const file = mapFile + CAMERA_FILE_SUFFIX;
  const { format, cameras } = JSON.parse(await readFile(file, "utf8")) as {
    format: unknown;
    cameras: SpeedCamera[];
  };
  if (format !== CAMERA_FILE_FORMAT) throw new Error(`${file} has a format that this version cannot read`);
  return cameras;
}
