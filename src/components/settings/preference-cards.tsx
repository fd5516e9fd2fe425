import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, PillChoice, SwitchRow } from "@/components/ui";
import { useMessages } from "@/i18n";
import { settingsMessages } from "@/i18n/settings";
import { changeSettings, useSettingsStore, type Settings } from "@/store/settings-store";

type SwitchName = "voiceOn" | "streetNamesOn" | "avoidTolls" | "avoidUnpaved";

function SettingSwitch({ name, title }: { name: SwitchName; title: string }): ReactElement {
  const value = useSettingsStore((settings) => settings[name]);
  return <SwitchRow title={title} value={value} onChange={(next) => changeSettings({ [name]: next })} />;
}

interface ChoiceProps<Name extends keyof Settings> {
  name: Name;
  title: string;
  options: { value: Settings[Name]; label: string }[];
}

function ChoiceCard<Name extends keyof Settings>({ name, title, options }: ChoiceProps<Name>): ReactElement {
  const value = useSettingsStore((settings) => settings[name]);
  return (
    <Card title={title} isList>
      <View className="py-2">
        <PillChoice
          label={title}
          options={options}
          value={value}
          onChange={(next) => changeSettings({ [name]: next })}
        />
      </View>
    </Card>
  );
}

export function PreferenceCards(): ReactElement {
  const texts = useMessages(settingsMessages);
  return (
    <>
      <Card title={texts.voiceCard} isList>
        <SettingSwitch name="voiceOn" title={texts.voice} />
        <SettingSwitch name="streetNamesOn" title={texts.streetNames} />
      </Card>
      <Card title={texts.routesCard} isList>
        <SettingSwitch name="avoidTolls" title={texts.avoidTolls} />
        <SettingSwitch name="avoidUnpaved" title={texts.avoidUnpaved} />
      </Card>
      <ChoiceCard
        name="units"
        title={texts.units}
        options={[
          { value: "km", label: texts.km },
          { value: "mi", label: texts.mi },
        ]}
      />
      <ChoiceCard
        name="languageChoice"
        title={texts.language}
        options={[
          { value: "device", label: texts.deviceLanguage },
          { value: "pt-BR", label: "Português" },
          { value: "en", label: "English" },
        ]}
      />
    </>
  );
}
