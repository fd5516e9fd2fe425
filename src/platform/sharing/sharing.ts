import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Share } from "react-native";

/** "copied" is a browser with no share sheet, which puts the text on the clipboard. */
export type ShareOutcome = "offered" | "copied";

export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return "offered";
}

/** What another app has just shared with this one; it is given once. The resolving calls are avoided: they fetch shared URLs. */
export function takeSharedText(): string {
  const payloads = getSharedPayloads().filter(({ shareType }) => shareType === "text" || shareType === "url");
  clearSharedPayloads();
  return payloads.map(({ value }) => value).join("\n");
}
