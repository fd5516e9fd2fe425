import { failureCode } from "@/lib/http/api-failure";
import { billing } from "@/platform/billing";
import { receiptsService } from "@/services/receipts.service";
import { type Product, PRODUCTS, type Receipt } from "@/types/api";
import { oneAtATime } from "./one-at-a-time";
import { signedInUserId } from "./session-store";
import { isSubscribed, keepSubscriptions, useSubscriptionsStore } from "./subscriptions-store";

const isRefusal = (error: unknown) => ["receiptRefused", "receiptInUse"].includes(failureCode(error) ?? "");

function markAnswered({ product, transactionId }: Receipt): void {
  useSubscriptionsStore.setState(({ answeredReceiptIds, pending }) => ({
    answeredReceiptIds: { ...answeredReceiptIds, [product]: transactionId },
    pending: pending.filter((other) => other !== product),
  }));
}

async function verify(receipt: Receipt): Promise<void> {
  const userId = signedInUserId();
  if (!userId) throw new Error("only a signed-in driver can verify a purchase");
  try {
    keepSubscriptions(userId, [await receiptsService.verify(receipt)]);
    markAnswered(receipt);
  } catch (error) {
    if (isRefusal(error)) markAnswered(receipt);
    throw error;
  }
}

/** Returns the first refusal, if there was one. Any other failure is thrown. */
async function verifyEach(receipts: readonly Receipt[]): Promise<unknown> {
  let refusal: unknown;
  for (const receipt of receipts) {
    await verify(receipt).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      refusal ??= error;
    });
  }
  return refusal;
}

/** Billing's own list, so that a purchase cut short by a crash is found too. */
async function unansweredReceipts(): Promise<Receipt[]> {
  const running = await billing.getEntitlements();
  const { answeredReceiptIds } = useSubscriptionsStore.getState();
  const receipts = running.filter(
    ({ product, transactionId }) => answeredReceiptIds[product] !== transactionId,
  );
  useSubscriptionsStore.setState({ pending: receipts.map(({ product }) => product) });
  return receipts;
}

/** Hands in purchases that are still pending, then takes the backend's word for what is active. */
export const refreshSubscriptions = oneAtATime(async () => {
  const userId = signedInUserId();
  if (!userId) return;
  await verifyEach(await unansweredReceipts());
  const before = useSubscriptionsStore.getState().answeredReceiptIds;
  const answers = await receiptsService.listSubscriptions();
  // A purchase verified in the meantime is newer than this list.
  if (useSubscriptionsStore.getState().answeredReceiptIds === before) keepSubscriptions(userId, answers);
});

/** A product that is paid for but still pending is not bought again. */
export async function buy(product: Product): Promise<void> {
  const paid = (await unansweredReceipts()).find((receipt) => receipt.product === product);
  const receipt = paid ?? (await billing.purchase(product));
  await unansweredReceipts();
  await verify(receipt);
}

/** Returns how many subscriptions are active afterwards. */
export async function restorePurchases(): Promise<number> {
  const refusal = await verifyEach(await billing.restore());
  await refreshSubscriptions();
  const activeCount = PRODUCTS.filter(isSubscribed).length;
  if (refusal && activeCount === 0) throw refusal;
  return activeCount;
}
