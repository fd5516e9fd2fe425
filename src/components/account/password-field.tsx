import { type ComponentProps, type ReactElement, useState } from "react";
import { IconButton, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & { isNew?: boolean };

export function PasswordField({ isNew, ...field }: Props): ReactElement {
  const messages = useMessages(accountMessages);
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...field}
      label={messages.password}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          tone="secondary"
          label={isShown ? messages.hidePassword : messages.showPassword}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
