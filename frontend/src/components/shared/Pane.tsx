import { createContext, type ReactElement, type ReactNode, use, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

type Size = Record<"width" | "height", number>;

const PaneSize = createContext<Size | null>(null);

/** Fills its parent. Sheets and map controls inside it go by its size, and not the window's. */
export function Pane({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.fill}
      // A screen that is covered by another measures nothing on the web.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <PaneSize value={size}>{children}</PaneSize>
    </View>
  );
}

/** The size of the nearest `Pane`, or else of the window. */
export function usePaneSize(): Size {
  const window = useWindowDimensions();
  return use(PaneSize) ?? window;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
