import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { permissionMessages } from "@/i18n/permission";
import { usePositionStore } from "@/store/position-store";

/** Shows nothing while the app may read a precise position. */
export function PermissionBanner(): ReactElement | null {
  const texts = useMessages(permissionMessages);
  const { settings } = useMessages(commonMessages);
  const permission = usePositionStore((store) => store.permission);
  const isApproximate = usePositionStore((store) => store.isApproximate);
  const { openSettings, requestWhileUsing } = usePositionStore.getState();

  if (permission === "undetermined") {
    const action = { label: texts.allow, onPress: requestWhileUsing };
    return <Banner tone="overMap" icon="navigate" text={texts.undetermined} action={action} />;
  }
  if (permission !== "denied" && !isApproximate) return null;
  const text = permission === "denied" ? texts.denied : texts.approximate;
  return <Banner tone="error" text={text} action={{ label: settings, onPress: openSettings }} />;
}
