import { del, get, set } from "idb-keyval";

export const bulkStorage: typeof import("./index").bulkStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};
