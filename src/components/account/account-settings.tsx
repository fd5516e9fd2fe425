import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Card, ListRow } from "@/components/ui";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";
import { reportMessages } from "@/i18n/reports";
import { signOut } from "@/store/online/account-actions";
import { useReportsStore } from "@/store/online/reports-store";
import { useSessionStore } from "@/store/online/session-store";
import { DeleteAccountDialog } from "./delete-account-dialog";
import { openSignIn } from "./open-sign-in";

function ReportsRow({ ownId }: { ownId: string }): ReactElement {
  const messages = useMessages(reportMessages);
  const queuedCount = useReportsStore(
    ({ reports }) => reports.filter(({ userId, status }) => userId === ownId && status === "queued").length,
  );
  return (
    <ListRow
      icon="flag-outline"
      title={messages.listTitle}
      value={queuedCount > 0 ? messages.queuedCount(queuedCount) : undefined}
      hasChevron
      onPress={() => router.push("/reports")}
    />
  );
}

function DeleteAccountRow(): ReactElement {
  const { deleteAccount } = useMessages(accountMessages);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow icon="trash-outline" title={deleteAccount} onPress={() => setIsAsking(true)} />
      {isAsking && <DeleteAccountDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}

export function AccountSettings(): ReactElement {
  const messages = useMessages(accountMessages);
  const { account, isRefused } = useSessionStore();
  const isSignedIn = account !== undefined && !isRefused;
  return (
    <Card title={messages.account} isList>
      {isSignedIn ? (
        <ListRow icon="person" title={account.email} subtitle={messages.signedIn} />
      ) : (
        <ListRow
          icon="log-in-outline"
          title={messages.signIn}
          subtitle={isRefused ? messages.sessionEnded : messages.benefits}
          hasChevron
          onPress={openSignIn}
        />
      )}
      {account && <ReportsRow ownId={account.id} />}
      {account && <ListRow icon="log-out-outline" title={messages.signOut} onPress={() => void signOut()} />}
      {isSignedIn && <DeleteAccountRow />}
    </Card>
  );
}
