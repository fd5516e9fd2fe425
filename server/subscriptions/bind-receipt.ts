import { and, eq, isNull, max } from "drizzle-orm";
import { oneMonthAfter } from "@/lib/subscriptions/calendar-month";
import type { Receipt, SubscriptionResponse } from "@/types/api";
import type { Database } from "../database/database";
import { receipts } from "../database/schema";
import { ApiError } from "../http/api-error";
import { describeSubscription } from "./subscription-state";

/** A receipt belongs to the first account that sends it, and its end is fixed then: a replay changes nothing. */
export async function bindReceipt(
  database: Database,
  userId: string,
  receipt: Receipt,
): Promise<SubscriptionResponse> {
  const { store, transactionId } = receipt;
  const expiresAt = oneMonthAfter(Math.max(0, Math.min(Date.now(), Date.parse(receipt.purchasedAt))));
  await database
    .insert(receipts)
    .values({ store, transactionId, userId, product: receipt.product, expiresAt })
    .onConflictDoUpdate({
      target: [receipts.store, receipts.transactionId],
      set: { userId },
      setWhere: isNull(receipts.userId),
    });
  const [bound] = await database
    .select()
    .from(receipts)
    .where(and(eq(receipts.store, store), eq(receipts.transactionId, transactionId)));
  if (bound.userId !== userId)
    throw new ApiError(409, "receiptInUse", "this receipt belongs to another account");

  const [{ paidUntil }] = await database
    .select({ paidUntil: max(receipts.expiresAt) })
    .from(receipts)
    .where(and(eq(receipts.userId, userId), eq(receipts.product, bound.product)));
  return describeSubscription(bound.product, paidUntil);
}
