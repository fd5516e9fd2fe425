import { addNetworkStateListener } from "expo-network";
import { expect, it, vi } from "vitest";
import { onReconnect } from ".";

vi.mock("expo-network", () => ({ addNetworkStateListener: vi.fn() }));

const none = { type: "NONE", isConnected: false, isInternetReachable: false };
const cellular = { type: "CELLULAR", isConnected: true, isInternetReachable: true };

it.each([
  ["a connection that returns", [none, cellular], 1],
  ["a switch to Wi-Fi", [{ ...cellular, type: "WIFI" }], 1],
  ["a link that reaches the internet late", [none, { ...cellular, isInternetReachable: false }, cellular], 2],
  ["Android's repeats of one state", [cellular, cellular], 0],
])("counts the reconnections in %s", (_name, states, count) => {
  const listener = vi.fn();
  onReconnect(listener);
  const [emit] = addNetworkStateListener.mock.lastCall;
  emit(cellular);
  listener.mockClear();
  for (const state of states) emit({ ...state });
  expect(listener).toHaveBeenCalledTimes(count);
});
