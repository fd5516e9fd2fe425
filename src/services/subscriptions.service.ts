import { type Receipt, subscriptionSchema } from "@/types/api";
import { backend, getList } from "./backend";

export const subscriptionsService = {
  async verify(receipt: Receipt) {
    return subscriptionSchema.parse((await backend.post("/subscriptions/verify", { receipt })).data);
  },

  list: () => getList(subscriptionSchema, "/subscriptions"),
};
