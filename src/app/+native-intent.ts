import { routeForLink } from "@/platform/sharing/incoming-link";

/** expo-router calls this for every incoming URL, at a cold start too. */
export function redirectSystemPath({ path }: { path: string; initial: boolean }): string {
  return routeForLink(path);
}
