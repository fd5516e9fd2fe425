import { useMutation } from "@tanstack/react-query";
import { fetchDailyChanges } from "@/store/online/daily-changes-store";

export function useApplyDailyChanges() {
  return useMutation({ mutationFn: fetchDailyChanges });
}
