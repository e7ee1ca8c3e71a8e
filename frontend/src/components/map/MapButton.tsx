import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import type { IconName } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";

/** The ground of one or several controls that float over the map. */
export function Floating({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { tile: backgroundColor, border: borderColor } = usePalette();
  return <View style={[styles.pill, { backgroundColor, borderColor }, style]}>{children}</View>;
}

export function MapButton(props: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Floating>
      <IconButton {...props} />
    </Floating>
  );
}

const styles = StyleSheet.create({ pill: { borderWidth: 1, borderRadius: RADIUS.pill } });
