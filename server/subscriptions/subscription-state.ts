import type { Product, SubscriptionResponse } from "@/types/api";

export function describeSubscription(
  product: Product,
  paidUntil?: Date | string | null,
): SubscriptionResponse {
  if (!paidUntil) return { product, state: "none", expiresAt: null };
  const end = new Date(paidUntil);
  return { product, state: end.getTime() > Date.now() ? "active" : "expired", expiresAt: end.toISOString() };
}
