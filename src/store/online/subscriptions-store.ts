import { z } from "zod";
import { create } from "zustand";
import { persistStore } from "@/store/persistence";
import { type Product, PRODUCTS, type SubscriptionResponse } from "@/types/api";
import { useSessionStore } from "./session-store";

const storedSchema = z.object({
  userId: z.string().optional(),
  /** As last heard from the backend, so that they hold offline. */
  expiriesMs: z.partialRecord(z.enum(PRODUCTS), z.number()),
  /** For each product, the last receipt that the backend took or turned down. */
  answeredReceiptIds: z.partialRecord(z.enum(PRODUCTS), z.string()),
  /** Bought, but the backend has not yet answered about the receipt. */
  pending: z.array(z.enum(PRODUCTS)),
});
type SubscriptionsState = z.infer<typeof storedSchema>;

export interface Subscription {
  state: SubscriptionResponse["state"] | "pending";
  expiresAtMs?: number;
}

export const useSubscriptionsStore = create<SubscriptionsState>(() => ({
  expiriesMs: {},
  answeredReceiptIds: {},
  pending: [],
}));

export function loadSubscriptions(): Promise<void> {
  return persistStore(useSubscriptionsStore, {
    key: "subscriptions",
    version: 1,
    schema: storedSchema,
    pick: (state) => state,
  });
}

export function subscriptionOf(
  product: Product,
  nowMs = Date.now(),
  { userId, expiriesMs, pending } = useSubscriptionsStore.getState(),
  { account } = useSessionStore.getState(),
): Subscription {
  const expiresAtMs = account && account.id === userId ? expiriesMs[product] : undefined;
  if (expiresAtMs !== undefined && expiresAtMs > nowMs) return { state: "active", expiresAtMs };
  if (account && pending.includes(product)) return { state: "pending" };
  return { state: expiresAtMs === undefined ? "none" : "expired", expiresAtMs };
}

export function isSubscribed(product: Product): boolean {
  return subscriptionOf(product).state === "active";
}

export function keepSubscriptions(userId: string, answers: readonly SubscriptionResponse[]): void {
  if (useSessionStore.getState().account?.id !== userId) return;
  const known = useSubscriptionsStore.getState();
  const expiriesMs = known.userId === userId ? { ...known.expiriesMs } : {};
  for (const { product, state, expiresAt } of answers) {
    // The backend's "expired" holds even where the phone's clock is behind.
    if (expiresAt)
      expiriesMs[product] = Math.min(Date.parse(expiresAt), state === "active" ? Infinity : Date.now());
    else delete expiriesMs[product];
  }
  useSubscriptionsStore.setState({ userId, expiriesMs });
}
