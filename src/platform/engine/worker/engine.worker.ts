import { expose, transfer } from "comlink";
import { openMapEngine } from "@/lib/engine/map-engine";
import type { PackageInfo } from "@/lib/map-package/package-info";
import type { EngineClient } from "../engine-client";
import { sliceEngine, type SlicedEngine } from "../sliced-engine";
import { readResource } from "./map-resources";
import { openWasmDatabase, type WasmDatabase } from "./wasm-database";

export type EngineMethod = Exclude<keyof EngineClient, "info">;

let database: WasmDatabase;
let sliced: SlicedEngine;
let packageUrl: string;
const abortableCalls = new Map<number, AbortController>();

/** Lets waiting messages in. A timer would cost 4 ms a time, and far more in a hidden tab. */
function takeMessages(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(undefined);
  });
}

const host = {
  async open(folder: string, baseUrl: string): Promise<PackageInfo> {
    packageUrl = baseUrl;
    database = await openWasmDatabase(folder);
    try {
      sliced = sliceEngine(openMapEngine(database), takeMessages);
    } catch (error) {
      database.close();
      throw error;
    }
    return sliced.engine.info;
  },

  /** A signal cannot cross to a worker, so an id stands for it. */
  async call(method: EngineMethod, args: unknown[], callId?: number): Promise<unknown> {
    const run = sliced.engine[method] as (...args: unknown[]) => Promise<unknown>;
    if (callId === undefined) return run(...args);
    const controller = new AbortController();
    abortableCalls.set(callId, controller);
    return run(...args, controller.signal).finally(() => abortableCalls.delete(callId));
  },

  abort(callId: number): void {
    abortableCalls.get(callId)?.abort();
  },

  async readResource(path: string): Promise<ArrayBuffer | undefined> {
    const bytes = await readResource(database, packageUrl, path);
    return bytes && transfer(bytes, [bytes]);
  },

  async close(): Promise<void> {
    await sliced.drain();
    await takeMessages();
    database.close();
  },
};

export type EngineHost = typeof host;

expose(host);
