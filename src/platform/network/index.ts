import { addNetworkStateListener } from "expo-network";

/** Only a hint to try again: the system sends no probes, so the backend may still be out of reach. */
export function onReconnect(listener: () => void): void {
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
}
