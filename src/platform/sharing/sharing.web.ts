import type { ShareOutcome } from "./sharing";

export async function shareText(text: string): Promise<ShareOutcome> {
  if (!("share" in navigator)) {
    await window.navigator.clipboard.writeText(text);
    return "copied";
  }
  await navigator.share({ text }).catch((error: Error) => {
    // The user closed the share sheet.
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}

/** A page is handed text through its address: /destination?text=…. */
export function takeSharedText(): string {
  return "";
}
