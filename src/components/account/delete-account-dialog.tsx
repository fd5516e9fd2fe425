import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui";
import { useDeleteAccount } from "@/hooks/mutations/use-account-actions";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";
import { commonMessages } from "@/i18n/common";
import { failureCode } from "@/lib/http/api-failure";
import { deleteAccountSchema } from "@/types/api";
import { FailureBanner } from "./failure-banner";
import { PasswordField } from "./password-field";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const messages = useMessages(accountMessages);
  const { cancel } = useMessages(commonMessages);
  const [password, setPassword] = useState("");
  const deletion = useDeleteAccount();
  const isWrong = failureCode(deletion.error) === "wrongCredentials";
  const canSubmit = deleteAccountSchema.safeParse({ password }).success;
  const submit = (): void => {
    if (canSubmit && !deletion.isPending) deletion.mutate(password);
  };

  return (
    <Dialog
      title={messages.deleteAccount}
      body={messages.deleteWarning}
      onClose={onClose}
      actions={[
        {
          label: messages.deleteAccount,
          variant: "danger",
          disabled: !canSubmit,
          isBusy: deletion.isPending,
          onPress: submit,
        },
        { label: cancel, onPress: onClose },
      ]}
    >
      <PasswordField
        value={password}
        onChangeText={setPassword}
        error={isWrong ? messages.wrongPassword : undefined}
        onSubmitEditing={submit}
      />
      {!isWrong && <FailureBanner error={deletion.error} onRetry={submit} />}
    </Dialog>
  );
}
