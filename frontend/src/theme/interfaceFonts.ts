import manrope400 from "@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf";
import manrope600 from "@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf";
import manrope700 from "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf";
import spaceGrotesk700 from "@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf";

/** For the website. Phones have these built in (see app.config.ts). */
export const INTERFACE_FONTS: [family: string, weight: string, file: number][] = [
  ["Manrope", "400", manrope400],
  ["Manrope", "600", manrope600],
  ["Manrope", "700", manrope700],
  ["Space Grotesk", "700", spaceGrotesk700],
];
