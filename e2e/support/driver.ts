import { expect, type BrowserContext, type CDPSession, type Page } from "@playwright/test";
import type { Fix } from "../../src/lib/guidance/fix";
import type { Settings } from "../../src/store/settings-store";

export type Position = Omit<Fix, "timeMs" | "isExternal">;

/** Inside the Curitiba extract. */
export const CURITIBA_START: Position = { lat: -25.438, lon: -49.283 };

export interface InstallOptions {
  /** Null leaves the browser with no position. */
  position?: Position | null;
  isLocationDenied?: boolean;
  settings?: Partial<Settings>;
  /** The screen to open. */
  path?: string;
}

/** One person with one phone: a browser context of their own. */
export class Driver {
  /** What the voice was given, across reloads. */
  readonly spoken: string[] = [];
  readonly foreignRequests: string[] = [];
  readonly pageErrors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly serverUrl: string,
    private readonly devTools: CDPSession,
  ) {}

  static async create(page: Page, serverUrl: string): Promise<Driver> {
    const driver = new Driver(page, serverUrl, await page.context().newCDPSession(page));
    page.on("pageerror", (error) => driver.pageErrors.push(error.stack ?? error.message));
    page.context().on("request", (request) => {
      const url = request.url();
      if (url.startsWith("http") && !url.startsWith(`${serverUrl}/`)) driver.foreignRequests.push(url);
    });
    await page.exposeFunction("recordSpoken", (text: string) => driver.spoken.push(text));
    await page.addInitScript(`speechSynthesis.speak = (utterance) => {
      recordSpoken(utterance.text);
      setTimeout(() => utterance.dispatchEvent(new Event("end")));
    }`);
    return driver;
  }

  get context(): BrowserContext {
    return this.page.context();
  }

  /** Opens a screen as a cold start would. */
  async open(path = "/"): Promise<void> {
    await this.page.goto(this.serverUrl + path);
  }

  /** Opens the app as it is after the first run: the server's map stored, and location allowed. */
  async install({
    position = CURITIBA_START,
    isLocationDenied,
    settings,
    path,
  }: InstallOptions = {}): Promise<void> {
    await this.context.grantPermissions(isLocationDenied ? [] : ["geolocation"]);
    await this.open("/maps/BR/manifest");
    await this.page.evaluate(storeInstalledMap, settings);
    if (position) await this.sendFix(position);
    await this.open(path);
    await expect(this.page.getByRole("button").first()).toBeVisible();
  }

  /** Through the browser's own geolocation, stamped with the present time. */
  async sendFix({ lat, lon, accuracyM = 5, headingDeg, speedMps }: Position): Promise<void> {
    await this.devTools.send("Emulation.setGeolocationOverride", {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      heading: headingDeg,
      speed: speedMps,
    });
  }

  /** Airplane mode. Waits for the service worker first, so that a reload works. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }
}

/** Runs in the browser, and writes what docs/storage.md describes. first-run.spec.ts takes the long way. */
async function storeInstalledMap(settings?: Partial<Settings>): Promise<void> {
  const { checksum, version, sizeBytes, url } = await (await fetch("/maps/BR/manifest")).json();
  const maps = await (await navigator.storage.getDirectory()).getDirectoryHandle("maps", { create: true });
  const folder = await maps.getDirectoryHandle(checksum.slice(0, 16), { create: true });
  const file = await folder.getFileHandle("map.mbtiles", { create: true });
  await (await fetch(url, { cache: "no-store" })).body!.pipeTo(await file.createWritable());
  const store = (key: string, data: object) =>
    localStorage.setItem(`turnbyturn.${key}`, JSON.stringify({ version: 1, data }));
  store("map-package", {
    installed: { checksum, version, sizeBytes, installedAt: new Date().toISOString() },
  });
  store("settings", {
    voiceOn: true,
    streetNamesOn: true,
    units: "km",
    viewMode: "2D",
    avoidTolls: false,
    avoidUnpaved: false,
    languageChoice: "device",
    hasFinishedFirstRun: true,
    ...settings,
  } satisfies Settings);
}
