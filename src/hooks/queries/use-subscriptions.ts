import { useQuery } from "@tanstack/react-query";
import { BACKEND_KEYS } from "@/lib/http/query-keys";
import { refreshSubscriptions } from "@/store/online/purchases";
import { signedInUserId, useSessionStore } from "@/store/online/session-store";
import { subscriptionOf, useSubscriptionsStore } from "@/store/online/subscriptions-store";
import { PRODUCTS } from "@/types/api";
import { useFocusedNow } from "../use-focused-now";

/** Shows the last known state at once, and asks the backend whenever the screen comes into view. */
export function useSubscriptions() {
  const session = useSessionStore();
  const stored = useSubscriptionsStore();
  const { nowMs, isFocused } = useFocusedNow();
  const userId = signedInUserId(session);
  useQuery({
    queryKey: BACKEND_KEYS.subscriptions(userId),
    queryFn: () => refreshSubscriptions().then(() => null),
    enabled: isFocused && userId !== undefined,
  });
  return PRODUCTS.map((product) => ({ product, ...subscriptionOf(product, nowMs, stored, session) }));
}
