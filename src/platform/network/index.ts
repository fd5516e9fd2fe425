import { addNetworkStateListener, type NetworkState } from "expo-network";

/** Only a hint to try again: the backend may still be out of reach. */
export function onReconnect(listener: () => void): void {
  let last: NetworkState | undefined;
  addNetworkStateListener((state) => {
    // Android repeats the state whenever a detail of the link changes, such as its bandwidth.
    const isChange = state.type !== last?.type || state.isInternetReachable !== last?.isInternetReachable;
    last = state;
    if (isChange && state.isConnected) listener();
  });
}
