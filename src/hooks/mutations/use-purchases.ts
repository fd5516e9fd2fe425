import { useMutation } from "@tanstack/react-query";
import { buy, restorePurchases } from "@/store/online/purchases";

export function useBuy() {
  return useMutation({ mutationFn: buy });
}

export function useRestorePurchases() {
  return useMutation({ mutationFn: restorePurchases });
}
