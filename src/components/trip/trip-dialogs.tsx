import { router } from "expo-router";
import type { ReactElement } from "react";
import { Dialog } from "@/components/ui";
import { useMessages } from "@/i18n";
import { tripMessages } from "@/i18n/trip";
import { dismissBatteryWarning, dismissMissingVoice, useTripNoticesStore } from "@/store/trip/trip-notices";
import {
  dropUnfinishedTrip,
  resumeUnfinishedTrip,
  useUnfinishedTripStore,
} from "@/store/trip/unfinished-trip";

async function resume(): Promise<void> {
  // With no position yet, the preview waits for one.
  router.push((await resumeUnfinishedTrip()) ? "/guidance" : "/preview");
}

/** One at a time, because iOS shows only one modal. */
export function TripDialogs(): ReactElement | null {
  const texts = useMessages(tripMessages);
  const unfinished = useUnfinishedTripStore(({ destination }) => destination);
  const { showsBatteryWarning, showsMissingVoice } = useTripNoticesStore();

  if (unfinished) {
    return (
      <Dialog
        icon="navigate"
        title={texts.resumeTitle}
        body={texts.resumeBody(unfinished.name)}
        actions={[
          { label: texts.resume, onPress: () => void resume() },
          { label: texts.discard, onPress: dropUnfinishedTrip },
        ]}
        onClose={dropUnfinishedTrip}
      />
    );
  }
  if (!showsBatteryWarning && !showsMissingVoice) return null;
  const dismiss = showsBatteryWarning ? dismissBatteryWarning : dismissMissingVoice;
  return (
    <Dialog
      icon={showsBatteryWarning ? "battery-half" : "volume-mute"}
      title={showsBatteryWarning ? texts.batteryTitle : texts.noVoiceTitle}
      body={showsBatteryWarning ? texts.batteryBody : texts.noVoiceBody}
      actions={[{ label: texts.understood, onPress: dismiss }]}
      onClose={dismiss}
    />
  );
}
