import type { ReactElement } from "react";
import { View } from "react-native";
import { FailureBanner } from "@/components/account/failure-banner";
import { openSignIn } from "@/components/account/open-sign-in";
import { type StatusLook, StatusTag } from "@/components/account/status-tag";
import { useDayText } from "@/components/account/use-day-text";
import { AppText, Button, Card, IconDisc, type IconId } from "@/components/ui";
import { useBuy } from "@/hooks/mutations/use-purchases";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { storeMessages } from "@/i18n/store";
import type { Subscription } from "@/store/online/subscriptions-store";
import type { Product } from "@/types/api";

const PRODUCT_ICONS: Record<Product, IconId> = { traffic: "md:car-multiple", speedCameras: "md:cctv" };

const STATE_LOOKS: Record<Subscription["state"], StatusLook> = {
  none: { icon: "ellipse-outline", tone: "secondary" },
  pending: { icon: "time-outline", tone: "accentText" },
  active: { icon: "checkmark-circle", tone: "success" },
  expired: { icon: "alert-circle", tone: "danger" },
};

interface Props extends Subscription {
  product: Product;
  isSignedIn: boolean;
  /** Shown while the subscription is active. */
  remark?: string;
}

export function ProductCard({ product, state, expiresAtMs = 0, isSignedIn, remark }: Props): ReactElement {
  const messages = useMessages(storeMessages);
  const { tryAgain } = useMessages(commonMessages);
  const endDay = useDayText()(expiresAtMs);
  const purchase = useBuy();
  const buy = (): void => purchase.mutate(product);
  const { detail, action } = {
    none: { detail: undefined, action: messages.buy },
    pending: { detail: messages.pendingNote, action: messages.confirm },
    active: { detail: messages.endsOn(endDay), action: undefined },
    expired: { detail: messages.endedOn(endDay), action: messages.renew },
  }[state];

  return (
    <Card testID={`product-${product}`}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={PRODUCT_ICONS[product]} size={48} />
        <View accessible role="heading" className="flex-1 flex-row flex-wrap">
          <AppText variant="heading">{`${messages.products[product]} `}</AppText>
          <AppText variant="heading">{messages.term}</AppText>
        </View>
      </View>
      <AppText tone="secondary">{messages.pitches[product]}</AppText>
      <View className="flex-row flex-wrap items-center gap-2 py-1">
        <StatusTag label={messages.states[state]} {...STATE_LOOKS[state]} />
        {!!detail && (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {state === "active" && !!remark && (
        <AppText variant="caption" tone="accentText">
          {remark}
        </AppText>
      )}
      {!!action && isSignedIn && <FailureBanner error={purchase.error} />}
      {!!action && (
        <Button
          label={!isSignedIn ? messages.signInToBuy : purchase.isError ? tryAgain : action}
          isBusy={purchase.isPending}
          onPress={isSignedIn ? buy : openSignIn}
        />
      )}
    </Card>
  );
}
