import type { ReactElement } from "react";
import { View } from "react-native";
import { MapCard } from "@/components/map/map-card";
import { MapText } from "@/components/map/map-text";
import { Button, IconDisc } from "@/components/ui";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import { writtenDistance } from "@/lib/directions/formats";
import { useWording } from "@/store/settings-store";
import { SPACE } from "@/theme";
import type { Place } from "@/types/place";

interface Props {
  destination: Place;
  walkM?: number;
  onDone(): void;
}

export function ArrivalCard({ destination, walkM, onDone }: Props): ReactElement {
  const texts = useMessages(guidanceMessages);
  const wording = useWording();
  return (
    <MapCard testID="arrival-card" role="alert" style={{ padding: SPACE.md, gap: SPACE.md }}>
      <View className="flex-row items-center gap-4">
        <IconDisc icon="md:flag-checkered" size={60} />
        <View className="flex-1">
          <MapText role="heading" variant="title">
            {texts.arrived}
          </MapText>
          <MapText variant="strong" numberOfLines={2}>
            {destination.name}
          </MapText>
          {!!destination.address && (
            <MapText variant="caption" tone="secondary" numberOfLines={2}>
              {destination.address}
            </MapText>
          )}
          {!!walkM && (
            <MapText variant="strong" tone="accentText">
              {texts.onFoot(writtenDistance(walkM, wording))}
            </MapText>
          )}
        </View>
      </View>
      <Button label={texts.done} onPress={onDone} />
    </MapCard>
  );
}
