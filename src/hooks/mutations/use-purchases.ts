import { useMutation } from "@tanstack/react-query";
import { giveUpWaiting } from "@/lib/http/give-up-waiting";
import { buy, restorePurchases } from "@/store/online/purchases";

export function useBuy() {
  return useMutation({ mutationFn: buy });
}

export function useRestorePurchases() {
  return useMutation({ mutationFn: () => giveUpWaiting(restorePurchases()) });
}
