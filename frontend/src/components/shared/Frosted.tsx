import { BlurView } from "expo-blur";
import { createContext, type ReactElement, type RefObject, use } from "react";
import { StyleSheet, View } from "react-native";
import { ChosenTheme, usePalette } from "../../theme/usePalette";

export type BlurTarget = RefObject<View | null>;

/** Android blurs only a view that it is told of, and only from Android 12 at a bearable cost. */
export const BehindFrost = createContext<BlurTarget | undefined>(undefined);

/** The translucent, blurred ground of the top bar and the tab bar. */
export function Frosted(): ReactElement {
  const palette = usePalette();
  const behind = use(BehindFrost);
  return (
    <BlurView
      intensity={40}
      tint={use(ChosenTheme)}
      {...(behind && { blurTarget: behind, blurMethod: "dimezisBlurViewSdk31Plus" })}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.chrome }]} />
    </BlurView>
  );
}
