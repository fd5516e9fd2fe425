import { openPackage } from "@/platform/engine/open-package";
import { mapFiles } from "@/platform/files/map-files";
import type { Manifest } from "@/types/api";
import { copyPackage } from "./copy-package";
import { DownloadFault, failAs, type FaultCode } from "./download-fault";
import { currentEngine, lacksSpace, useMapPackageStore } from "./map-package-store";
import { folderOf, mapRecord, removeUnusedFolders, saveMapRecord } from "./map-record";
import { switchToMap } from "./open-map";
import { fetchManifest } from "./package-requests";

const { getState, setState } = useMapPackageStore;
const PROGRESS_STEPS = 500;

let running: { controller: AbortController; done: Promise<void> } | undefined;

const codeOf = (error: unknown): FaultCode => (error instanceof DownloadFault ? error.code : "storage");
const isInstalled = ({ checksum }: Manifest): boolean =>
  currentEngine() !== undefined && mapRecord().installed?.checksum === checksum;

export async function showOffer(offer: Manifest): Promise<void> {
  const [downloadedBytes, freeBytes] = await Promise.all([
    mapFiles.sizeBytes(folderOf(offer)),
    mapFiles.freeBytes(),
  ]);
  setState({ offer, downloadedBytes, freeBytes, isUpToDate: false });
}

/** A download of a version that the server no longer has can never finish, and only takes space. */
async function dropOutdatedDownload(latest: Manifest): Promise<void> {
  const { installed, download } = mapRecord();
  if (!download || download.manifest.checksum === latest.checksum) return;
  await saveMapRecord({ installed });
  await removeUnusedFolders();
}

/** Asks the server for its package, and offers it unless it is the installed one. */
async function refreshOffer(signal?: AbortSignal): Promise<Manifest | undefined> {
  const latest = await fetchManifest(signal);
  await dropOutdatedDownload(latest);
  if (isInstalled(latest)) {
    setState({ state: "installed", offer: undefined, isUpToDate: true });
    return undefined;
  }
  await showOffer(latest);
  return latest;
}

let checking: Promise<void> | undefined;

async function check(): Promise<void> {
  setState({ isChecking: true, isUpToDate: false, fault: undefined });
  try {
    if (!(await refreshOffer())) return;
    setState({
      state: mapRecord().download ? "paused" : currentEngine() ? "updateAvailable" : "notDownloaded",
    });
  } catch (error) {
    setState({ fault: codeOf(error) });
  } finally {
    setState({ isChecking: false });
  }
}

export async function checkForMap(): Promise<void> {
  if (running) return;
  checking ??= check().finally(() => (checking = undefined));
  await checking;
}

/** The driver has not asked, so a server out of reach is no fault. */
export async function noticeUpdate(): Promise<void> {
  const latest = await fetchManifest().catch(() => undefined);
  if (latest && !isInstalled(latest)) await checkForMap();
}

function showProgress(offset: number): void {
  const { offer, downloadedBytes } = getState();
  if (offer && offset - downloadedBytes >= offer.sizeBytes / PROGRESS_STEPS)
    setState({ downloadedBytes: offset });
}

async function install(manifest: Manifest): Promise<void> {
  const { checksum, version, sizeBytes } = manifest;
  setState({ downloadedBytes: sizeBytes });
  const map = await openPackage(folderOf(manifest)).catch(async (error: unknown) => {
    await saveMapRecord({ installed: mapRecord().installed });
    await removeUnusedFolders();
    setState({ downloadedBytes: 0 });
    return failAs("unreadable")(error);
  });
  try {
    await saveMapRecord({
      installed: { checksum, version, sizeBytes, installedAt: new Date().toISOString() },
    });
  } catch (error) {
    await map.close();
    throw error;
  }
  await switchToMap(map);
  setState({ state: "installed", offer: undefined, isUpToDate: true });
  await removeUnusedFolders();
}

async function downloadLatest(signal: AbortSignal): Promise<void> {
  let manifest = await refreshOffer(signal);
  while (manifest) {
    if (lacksSpace(getState())) throw new DownloadFault("storage");
    await saveMapRecord({ ...mapRecord(), download: { manifest, isPaused: false } });
    try {
      await copyPackage(manifest, signal, showProgress);
    } catch (error) {
      if (signal.aborted || !["server", "checksum"].includes(codeOf(error))) throw error;
      // Perhaps the server has moved on to a new version.
      const latest = await refreshOffer(signal);
      if (latest?.checksum === manifest.checksum) throw error;
      manifest = latest;
      continue;
    }
    return install(manifest);
  }
}

async function run(signal: AbortSignal): Promise<void> {
  setState({ state: "downloading" });
  await checking;
  setState({ state: "downloading", fault: undefined });
  try {
    await downloadLatest(signal);
  } catch (error) {
    const { download } = mapRecord();
    if (download && signal.aborted) {
      await saveMapRecord({ ...mapRecord(), download: { ...download, isPaused: true } }).catch(console.warn);
    }
    const { offer } = getState();
    if (offer) await showOffer(offer).catch(console.warn);
    setState(signal.aborted ? { state: "paused" } : { state: "failed", fault: codeOf(error) });
  }
}

/** Starts or resumes. Resolves when the map is installed, or the download has paused or failed. */
export function downloadMap(): Promise<void> {
  if (!running) {
    const controller = new AbortController();
    running = { controller, done: run(controller.signal).finally(() => (running = undefined)) };
  }
  return running.done;
}

export function pauseDownload(): void {
  running?.controller.abort();
}

/** Gives back the space of a paused or failed download. */
export async function discardDownload(): Promise<void> {
  if (running) return;
  try {
    await saveMapRecord({ installed: mapRecord().installed });
    await removeUnusedFolders();
    const state = currentEngine() ? "updateAvailable" : "notDownloaded";
    setState({ state, fault: undefined, downloadedBytes: 0, freeBytes: await mapFiles.freeBytes() });
  } catch (error) {
    setState({ fault: codeOf(error) });
  }
}
