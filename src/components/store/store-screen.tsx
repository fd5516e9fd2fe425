import type { ReactElement } from "react";
import { FailureBanner } from "@/components/account/failure-banner";
import { openSignIn } from "@/components/account/open-sign-in";
import { Banner, Button, Dialog, Screen } from "@/components/ui";
import { useRestorePurchases } from "@/hooks/mutations/use-purchases";
import { useSubscriptions } from "@/hooks/queries/use-subscriptions";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { storeMessages } from "@/i18n/store";
import { billing } from "@/platform/billing";
import { useTooOldMapStore } from "@/store/online/fetch-alerts";
import { useRoadAlertsStore } from "@/store/online/road-alerts-store";
import { signedInUserId, useSessionStore } from "@/store/online/session-store";
import { ProductCard } from "./product-card";

function RestorePurchases({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const messages = useMessages(storeMessages);
  const { close } = useMessages(commonMessages);
  const { mutate, reset, data: restoredCount, error, isPending } = useRestorePurchases();
  return (
    <>
      <FailureBanner error={error} onRetry={() => mutate()} />
      <Button
        variant="secondary"
        icon="refresh"
        label={messages.restore}
        isBusy={isPending}
        onPress={isSignedIn ? () => mutate() : openSignIn}
      />
      {restoredCount !== undefined && (
        <Dialog
          title={messages.restored(restoredCount)}
          onClose={reset}
          actions={[{ label: close, onPress: reset }]}
        />
      )}
    </>
  );
}

export function StoreScreen(): ReactElement {
  const messages = useMessages(storeMessages);
  const userId = useSessionStore(signedInUserId);
  const isSignedIn = userId !== undefined;
  const subscriptions = useSubscriptions();
  const hasSamples = useRoadAlertsStore(({ incidents }) => incidents.some(({ isSample }) => isSample));
  const isMapTooOld = useTooOldMapStore(({ version }) => version !== undefined);
  const trafficRemark = isMapTooOld ? messages.mapTooOld : hasSamples ? messages.samples : undefined;

  // The keys drop one account's results and errors when another signs in.
  return (
    <Screen title={messages.title} isTab>
      {billing.isStandIn && <Banner icon="flask-outline" text={messages.standIn} />}
      {subscriptions.map((subscription) => (
        <ProductCard
          key={`${userId} ${subscription.product}`}
          {...subscription}
          isSignedIn={isSignedIn}
          remark={subscription.product === "traffic" ? trafficRemark : undefined}
        />
      ))}
      <RestorePurchases key={userId} isSignedIn={isSignedIn} />
    </Screen>
  );
}
