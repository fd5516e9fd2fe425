import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Banner, Dialog } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { permissionMessages } from "@/i18n/permission";
import { usePositionStore } from "@/store/position-store";

/** Shows nothing while the app may read a precise position. */
export function PermissionBanner(): ReactElement | null {
  const texts = useMessages(permissionMessages);
  const { settings, close } = useMessages(commonMessages);
  const [permission, isApproximate, isSwitchedOn] = usePositionStore(
    useShallow((store) => [store.permission, store.isApproximate, store.isSwitchedOn] as const),
  );
  const { openSettings, requestWhileUsing } = usePositionStore.getState();
  const [isExplaining, setIsExplaining] = useState(false);

  if (permission === "undetermined") {
    const action = { label: texts.allow, onPress: requestWhileUsing };
    return <Banner tone="overMap" icon="navigate" text={texts.undetermined} action={action} />;
  }
  if (isSwitchedOn && permission !== "denied" && !isApproximate) return null;

  const text = !isSwitchedOn ? texts.switchedOff : permission === "denied" ? texts.denied : texts.approximate;
  // A page cannot open the browser's settings, only say where they are.
  const onPress = Platform.OS === "web" ? () => setIsExplaining(true) : openSettings;
  const stopExplaining = (): void => setIsExplaining(false);
  return (
    <>
      <Banner tone="error" text={text} action={{ label: settings, onPress }} />
      <Dialog
        isOpen={isExplaining}
        icon="navigate-outline"
        title={texts.whileUsing.title}
        body={texts.deniedInBrowser}
        actions={[{ label: close, onPress: stopExplaining }]}
        onClose={stopExplaining}
      />
    </>
  );
}
