import Storage from "expo-sqlite/kv-store";

/** For values that may outgrow AsyncStorage, which holds 6 MB in all on Android. Each write is atomic. */
export const bulkStorage: {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
} = Storage;
