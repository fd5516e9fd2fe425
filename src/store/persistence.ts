import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";
import { create, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<unknown>;
}

export interface StoredFormat<Value> {
  key: string;
  version: number;
  schema: ZodType<Value>;
  /** For values that may outgrow AsyncStorage, which holds 6 MB in all on Android. */
  storage?: TextStorage;
}

export interface StoredValue<Value> {
  /** Undefined when nothing usable is stored. Never rejects. */
  load(): Promise<Value | undefined>;
  /**
   * Saves run in order. A failure resolves to false, and a banner offers to try again until a later
   * save succeeds. With `isQuiet` there is no banner: the caller shows the failure.
   */
  save(value: Value, options?: { isQuiet?: boolean }): Promise<boolean>;
}

/** For each key whose last save failed, the way to try again. */
export const useFailedSavesStore = create<Record<string, () => Promise<boolean>>>(() => ({}));

function parseStored<Value>(text: string, { version, schema }: StoredFormat<Value>): Value | undefined {
  try {
    const stored = JSON.parse(text) as { version: unknown; data: unknown };
    return stored.version === version ? schema.parse(stored.data) : undefined;
  } catch {
    return undefined;
  }
}

/** One stored value, as `{version, data}`. What we cannot read is set aside, never overwritten. */
export function storedValue<Value>(format: StoredFormat<Value>): StoredValue<Value> {
  const key = `turnbyturn.${format.key}`;
  const storage = format.storage ?? AsyncStorage;
  let isSafeToOverwrite = false;
  let hasFailedLoad = false;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = queue.then(job);
    queue = result;
    return result;
  }

  async function setAside(text: string): Promise<void> {
    await storage.setItem(`${key}.set-aside.${Date.now()}`, text);
    await storage.removeItem(key);
  }

  async function read(): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    // After a failed load the app ran without this value, so even a sound one must be kept.
    const value = text === null || hasFailedLoad ? undefined : parseStored(text, format);
    if (text !== null && value === undefined) await setAside(text);
    isSafeToOverwrite = true;
    hasFailedLoad = false;
    return value;
  }

  const load = (): Promise<Value | undefined> =>
    inTurn(() => {
      hasFailedLoad = false;
      return read().catch(() => {
        hasFailedLoad = true;
        isSafeToOverwrite = false;
        return undefined;
      });
    });

  const save: StoredValue<Value>["save"] = (value, { isQuiet } = {}) =>
    inTurn(async () => {
      try {
        if (!isSafeToOverwrite) await read();
        await storage.setItem(key, JSON.stringify({ version: format.version, data: value }));
        const { [key]: earlierFailure, ...others } = useFailedSavesStore.getState();
        if (earlierFailure !== undefined) useFailedSavesStore.setState(others, true);
        return true;
      } catch {
        if (!isQuiet) useFailedSavesStore.setState({ [key]: () => save(value) });
        return false;
      }
    });

  return { load, save };
}

/** Fills a store from storage, then saves the picked fields whenever one of them changes. */
export async function persistStore<State, Stored extends Partial<State>>(
  store: StoreApi<State>,
  format: StoredFormat<Stored> & { pick: (state: State) => Stored },
): Promise<void> {
  const stored = storedValue(format);
  const loaded = await stored.load();
  if (loaded) store.setState(loaded);
  store.subscribe((state, previous) => {
    const picked = format.pick(state);
    if (!shallow(picked, format.pick(previous))) void stored.save(picked);
  });
}
