import { beforeEach, expect, it, vi } from "vitest";
import { z } from "zod";
import { create } from "zustand";
import { persistStore, storedValue, useFailedSavesStore } from "./persistence";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: {} }));

const KEY = "turnbyturn.counter";
let values, failing, format;

beforeEach(() => {
  values = new Map();
  failing = new Set();
  const unlessFailing = (name, action) => async (key, text) => {
    if (failing.has(name)) throw new Error("I/O error");
    return action(key, text);
  };
  const storage = {
    getItem: unlessFailing("read", (key) => values.get(key) ?? null),
    setItem: unlessFailing("write", (key, text) => values.set(key, text)),
    removeItem: unlessFailing("write", (key) => values.delete(key)),
  };
  format = { key: "counter", version: 1, schema: z.object({ count: z.number() }), storage };
  useFailedSavesStore.setState({}, true);
});

const setAsideTexts = () => [...values].filter(([key]) => key.includes("set-aside")).map(([, text]) => text);

it("fills a store, and saves only its picked fields", async () => {
  await storedValue(format).save({ count: 1 });
  const store = create(() => ({ count: 0, isOpen: false }));
  await persistStore(store, { ...format, pick: ({ count }) => ({ count }) });
  expect(store.getState().count).toBe(1);
  store.setState({ count: 2, isOpen: true });
  await vi.waitFor(() => expect(values.get(KEY)).toBe('{"version":1,"data":{"count":2}}'));
});

it.each([
  ["cut-off", '{"version":1,"da'],
  ["null", "null"],
  ["misshapen", '{"version":1,"data":{"count":"x"}}'],
  ["newer", '{"version":2,"data":{"count":1}}'],
])("sets a %s value aside", async (_, text) => {
  values.set(KEY, text);
  const stored = storedValue(format);
  expect(await stored.load()).toBeUndefined();
  await stored.save({ count: 5 });
  expect(setAsideTexts()).toEqual([text]);
  expect(await storedValue(format).load()).toEqual({ count: 5 });
});

it("keeps a sound value that could not be read at launch", async () => {
  await storedValue(format).save({ count: 1 });
  const stored = storedValue(format);
  failing.add("read");
  await stored.load();
  expect(await stored.save({ count: 0 })).toBe(false);
  failing.clear();
  expect(await stored.save({ count: 0 })).toBe(true);
  expect(setAsideTexts()).toEqual(['{"version":1,"data":{"count":1}}']);
});

it("shows a failed save until a retry stores the latest value", async () => {
  const stored = storedValue(format);
  failing.add("write");
  await Promise.all([stored.save({ count: 1 }), stored.save({ count: 2 })]);
  failing.clear();
  await useFailedSavesStore.getState()[KEY]();
  expect(useFailedSavesStore.getState()).toEqual({});
  expect(await stored.load()).toEqual({ count: 2 });
});
