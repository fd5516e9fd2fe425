import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import materialIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";
import { FONT } from "./metrics";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT.regular]: Roboto_400Regular,
    [FONT.medium]: Roboto_500Medium,
    [FONT.bold]: Roboto_700Bold,
    Ionicons: ionicons,
    MaterialDesignIcons: materialIcons,
  });
}
