import { type Receipt, subscriptionSchema } from "@/types/api";
import { backend, getList } from "./backend";

export const receiptsService = {
  async verify(receipt: Receipt) {
    return subscriptionSchema.parse((await backend.post("/subscriptions/verify", { receipt })).data);
  },

  listSubscriptions: () => getList(subscriptionSchema, "/subscriptions"),
};
