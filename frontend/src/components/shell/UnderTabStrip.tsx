import { useFocusEffect } from "@react-navigation/native";
import { BlurTargetView } from "expo-blur";
import { type ReactNode, useCallback, useRef } from "react";
import { Platform, StyleSheet, type View } from "react-native";
import type { BlurTarget } from "../shared/Frosted";

interface Props {
  onShown: (target: BlurTarget) => void;
  children: ReactNode;
}

function Blurrable({ onShown, children }: Props): ReactNode {
  const target = useRef<View>(null);
  useFocusEffect(useCallback(() => onShown(target), [onShown]));
  return (
    <BlurTargetView ref={target} style={styles.fill}>
      {children}
    </BlurTargetView>
  );
}

/** A tab's screen, which scrolls under the tab bar. On Android it says so, for `BehindFrost`. */
export function UnderTabStrip(props: Props): ReactNode {
  return Platform.OS === "android" ? <Blurrable {...props} /> : props.children;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
