import type { AppStateStatus } from "react-native";
import { dropFetchedChunks, fetchChunksWhileAway } from "@/platform/files/background-chunks";
import { useMapPackageStore } from "./map-package-store";
import { mapRecord } from "./map-record";
import { answersRanges, rangeOf } from "./package-requests";

let away: AbortController | undefined;

/**
 * Lets iOS fetch the rest of a download while the app is suspended. Only iOS has "inactive", the last
 * moment in front: it would put off a download that is started any later.
 */
export function downloadWhileAway(appState: AppStateStatus): void {
  if (appState === "active") {
    away?.abort();
    away = undefined;
  }
  if (appState !== "inactive" || away) return;
  const manifest = mapRecord().download?.manifest;
  if (!manifest) return dropFetchedChunks();

  const { state, downloadedBytes } = useMapPackageStore.getState();
  // A server that ignores Range would send the whole package for each chunk.
  if (state !== "downloading" || !answersRanges(manifest)) return;
  const chunks = manifest.chunkChecksums.map((checksum, index) => ({
    checksum,
    range: rangeOf(manifest, index),
  }));
  away = new AbortController();
  fetchChunksWhileAway(
    manifest.url,
    chunks.slice(Math.floor(downloadedBytes / manifest.chunkBytes)),
    away.signal,
  );
}
