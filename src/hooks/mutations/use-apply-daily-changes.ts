import { useMutation } from "@tanstack/react-query";
import { giveUpWaiting } from "@/lib/http/give-up-waiting";
import { fetchDailyChanges } from "@/store/online/daily-changes-store";

export function useApplyDailyChanges() {
  return useMutation({ mutationFn: () => giveUpWaiting(fetchDailyChanges()) });
}
