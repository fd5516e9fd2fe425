import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { Banner, Button, EmptyState, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { permissionMessages } from "@/i18n/permission";
import { location } from "@/platform/location/location";
import { isGranted, usePositionStore } from "@/store/position-store";
import { changeSettings } from "@/store/settings-store";

function openMap(): void {
  changeSettings({ hasFinishedFirstRun: true });
  router.dismissTo("/");
}

export default function PermissionScreen(): ReactElement {
  const texts = useMessages(permissionMessages);
  const { notNow } = useMessages(commonMessages);
  const permission = usePositionStore((store) => store.permission);
  const [isAsking, setIsAsking] = useState(false);
  const step = permission === "whileUsing" && location.canGuideInBackground ? "always" : "whileUsing";
  const isSettled = permission === "always" || (permission === "whileUsing" && step !== "always");

  useEffect(() => {
    if (isSettled) openMap();
  }, [isSettled]);

  async function ask(): Promise<void> {
    const { requestWhileUsing, requestAlways } = usePositionStore.getState();
    setIsAsking(true);
    const answer = await (step === "always" ? requestAlways() : requestWhileUsing()).finally(() =>
      setIsAsking(false),
    );
    if (!isGranted(answer) || (step === "always" && answer !== "always")) openMap();
  }

  const { title, body, action } = texts[step];
  return (
    <Screen
      isCentered
      footer={
        <>
          <Button label={action} isBusy={isAsking} onPress={ask} />
          <Button variant="quiet" label={notNow} onPress={openMap} />
        </>
      }
    >
      <EmptyState
        icon={step === "always" ? "volume-high-outline" : "navigate-outline"}
        title={title}
        body={body}
      />
      <Banner icon="battery-half" text={texts.battery} />
    </Screen>
  );
}
