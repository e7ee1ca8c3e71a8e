import manrope700 from "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf";
import { Asset } from "expo-asset";
import { reportFault } from "./crashReports";
import { addTypeface } from "./skiaImages.native";

/** Skia is built in, but does not see the app's fonts. Without ours it uses the system's. */
export async function loadSkia(_onShare: (share: number) => void): Promise<void> {
  try {
    const { localUri } = await Asset.fromModule(manrope700).downloadAsync();
    if (localUri) await addTypeface(localUri);
  } catch (error) {
    reportFault(error);
  }
}
