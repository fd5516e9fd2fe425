import { AppState } from "react-native";
import { openPackage } from "@/platform/engine/open-package";
import { mapFiles } from "@/platform/files/map-files";
import { downloadMap, noticeUpdate, showOffer } from "./download-actions";
import { downloadWhileAway } from "./download-while-away";
import { useMapPackageStore } from "./map-package-store";
import { folderOf, loadMapRecord, mapRecord, removeUnusedFolders, type MapRecord } from "./map-record";
import { switchToMap } from "./open-map";

const { getState, setState } = useMapPackageStore;

async function openInstalled(installed: NonNullable<MapRecord["installed"]>): Promise<void> {
  try {
    // A restored backup brings the record without the map.
    if ((await mapFiles.sizeBytes(folderOf(installed))) !== installed.sizeBytes) return;
    await switchToMap(await openPackage(folderOf(installed)));
    setState({ state: "installed" });
  } catch (error) {
    console.warn(error);
    setState({ state: "failed", fault: "unreadable" });
  }
}

/** Phones cut a download off in the background, so it goes on when the app is in front again. */
function resumeIfCutOff(): void {
  const { state, fault } = getState();
  const wasCutOff = state === "paused" || fault === "connection";
  if (AppState.currentState !== "background" && wasCutOff && mapRecord().download?.isPaused === false) {
    void downloadMap();
  }
}

async function start(): Promise<void> {
  // With no record to say which folders are in use, none is removed: a download may find its map there.
  if (await loadMapRecord()) await removeUnusedFolders();
  const { installed, download } = mapRecord();
  if (installed) await openInstalled(installed);
  if (download) {
    await showOffer(download.manifest);
    setState({ state: "paused" });
  }
  if (getState().state === "installed") void noticeUpdate();
  resumeIfCutOff();
  AppState.addEventListener("change", (appState) => {
    downloadWhileAway(appState);
    resumeIfCutOff();
  });
}

let starting: Promise<void> | undefined;

/** Opens the installed map. Safe to call again, as a background task must when it runs with no screen. */
export function startMapPackage(): Promise<void> {
  starting ??= start();
  return starting;
}
