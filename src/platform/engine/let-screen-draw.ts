import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

/**
 * Gives the JS thread back for a moment, by way of the cheapest native call that answers later.
 * A timer would not do: Android stops them in the background, where rerouting must still finish.
 */
export async function letScreenDraw(): Promise<void> {
  await digestStringAsync(CryptoDigestAlgorithm.SHA256, "");
}
