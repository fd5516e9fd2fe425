import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { AppText, Banner, Button, goBack, Screen, TextField } from "@/components/ui";
import { useEnterAccount } from "@/hooks/mutations/use-account-actions";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";
import { useSessionStore } from "@/store/online/session-store";
import { credentialsSchema } from "@/types/api";
import { FailureBanner } from "./failure-banner";
import { PasswordField } from "./password-field";

export function SignInScreen(): ReactElement {
  const messages = useMessages(accountMessages);
  const { account, isRefused } = useSessionStore();
  const [isNew, setIsNew] = useState(false);
  const entry = useEnterAccount(isNew ? "sign-up" : "sign-in");
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: account?.email ?? "", password: "" },
  });
  const submit = (): void => {
    if (!entry.isPending)
      void handleSubmit((credentials) => entry.mutate(credentials, { onSuccess: goBack }))();
  };
  const action = isNew ? messages.signUp : messages.signIn;

  return (
    <Screen title={action} onBack={goBack}>
      {isRefused ? (
        <Banner text={messages.sessionEnded} />
      ) : (
        <AppText tone="secondary">{messages.benefits}</AppText>
      )}
      <Controller
        control={control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={messages.email}
            value={value}
            onChangeText={onChange}
            error={fieldState.error && messages.badEmail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("password")}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PasswordField
            ref={ref}
            isNew={isNew}
            value={value}
            onChangeText={onChange}
            hint={isNew ? messages.passwordRule : undefined}
            error={fieldState.error && messages.passwordRule}
            onSubmitEditing={submit}
          />
        )}
      />
      <FailureBanner error={entry.error} onRetry={submit} />
      <Button label={action} isBusy={entry.isPending} onPress={submit} />
      <Button
        variant="quiet"
        label={isNew ? messages.toSignIn : messages.toSignUp}
        disabled={entry.isPending}
        onPress={() => {
          entry.reset();
          setIsNew(!isNew);
        }}
      />
    </Screen>
  );
}
