import Feather from "@expo/vector-icons/Feather";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

/** Loads the bundled fonts and returns whether text can be rendered. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Fraunces_600SemiBold,
    HankenGrotesk_400Regular,
    HankenGrotesk_600SemiBold,
    JetBrainsMono_600SemiBold,
    ...Feather.font,
  });
  // A browser re-renders text when its font arrives; a phone does not.
  return isLoaded || error !== null || Platform.OS === "web";
}
