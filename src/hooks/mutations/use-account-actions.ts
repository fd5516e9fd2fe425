import { useMutation } from "@tanstack/react-query";
import type { EntryKind } from "@/services/accounts.service";
import { deleteAccount, enterAccount } from "@/store/online/account-actions";
import type { Credentials } from "@/types/api";

// A mutation's variables stay in the cache, and these hold a password.
const FORGETFUL = { gcTime: 0 };

export function useEnterAccount(kind: EntryKind) {
  return useMutation({
    ...FORGETFUL,
    mutationFn: (credentials: Credentials) => enterAccount(kind, credentials),
  });
}

export function useDeleteAccount() {
  return useMutation({ ...FORGETFUL, mutationFn: deleteAccount });
}
