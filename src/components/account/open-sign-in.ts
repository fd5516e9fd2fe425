import { router } from "expo-router";

export function openSignIn(): void {
  router.push("/sign-in");
}
