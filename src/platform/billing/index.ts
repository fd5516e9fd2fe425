import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { oneMonthAfter } from "@/lib/subscriptions/calendar-month";
import { type Receipt, receiptSchema, STAND_IN_STORE } from "@/types/api";
import type { Billing } from "./billing-api";

/** Plays the store's own records, which is why it is not among the app's stores. */
const LEDGER_KEY = "turnbyturn.stand-in-billing";
const ledgerSchema = z.object({ version: z.literal(1), data: z.array(receiptSchema) });

async function restore(): Promise<Receipt[]> {
  const text = await AsyncStorage.getItem(LEDGER_KEY);
  return ledgerSchema.safeParse(JSON.parse(text ?? "null")).data?.data ?? [];
}

/** The stand-in for the app stores: it charges nothing, and each purchase runs for one month. */
export const billing: Billing = {
  isStandIn: true,
  restore,

  async purchase(product) {
    const receipt = {
      store: STAND_IN_STORE,
      product,
      transactionId: randomUUID(),
      purchasedAt: new Date().toISOString(),
    };
    const others = (await restore()).filter((earlier) => earlier.product !== product);
    await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify({ version: 1, data: [...others, receipt] }));
    return receipt;
  },

  async getEntitlements() {
    return (await restore()).filter(
      ({ purchasedAt }) => oneMonthAfter(Date.parse(purchasedAt)).getTime() > Date.now(),
    );
  },
};
