import { createContext, type ReactElement, use, useEffect, useMemo, useRef, useState } from "react";
import {
  type CellRendererProps,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import type { ChoiceProps } from "./Choices";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

const LEAST_WIDTH = 200;
const DETAIL_WIDTH = 80;
const OPTION_HEIGHT = 48;
const TALLEST = 7.5 * OPTION_HEIGHT;

const Choice = createContext({ chosen: -1, choose: (_index: number): void => {} });

/** In place of the library's rows, which have no role or state for a screen reader. */
function Option({
  item,
  index,
  onLayout,
}: CellRendererProps<Omit<ChoiceProps<unknown>["options"][number], "value">>): ReactElement {
  const palette = usePalette();
  const { chosen, choose } = use(Choice);
  const checked = index === chosen;
  const self = useRef<View>(null);
  useEffect(() => {
    // After the modal has taken the focus for itself.
    const timer = setTimeout(() => checked && self.current?.focus());
    return () => clearTimeout(timer);
  }, [checked]);
  return (
    <Touch
      ref={self}
      role="radio"
      aria-checked={checked}
      onLayout={onLayout}
      onPress={() => choose(index)}
      style={[styles.option, checked && { backgroundColor: palette.selected }]}
    >
      <Text type="strong" color={checked ? "cyanText" : "text"} style={styles.label}>
        {item.label}
      </Text>
      {item.detail && (
        <Text type="caption" color="muted">
          {item.detail}
        </Text>
      )}
      {item.locked && <Icon name="lock" size={18} color="muted" />}
      {checked && <Icon name="check" size={20} color="cyanText" />}
    </Touch>
  );
}

/** The open part of `Picker`. It lies unseen over the pill, and drops down from there. */
export function PickerMenu<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  const palette = usePalette();
  const screen = useWindowDimensions();
  const anchor = useRef<View>(null);
  const dropdown = useRef<IDropdownRef>(null);
  const [pill, setPill] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const data = useMemo(
    () => options.map(({ label, detail, locked }) => ({ label, detail, locked })),
    [options],
  );
  useEffect(() => {
    anchor.current?.measureInWindow((x, y, width, height) => setPill({ x, y, width, height }));
    dropdown.current?.open();
  }, []);

  const choice = {
    chosen: options.findIndex((option) => option.value === value),
    choose(index: number): void {
      const option = options[index];
      onClose();
      if (option) onChange(option.value);
    },
  };
  const width = Math.max(pill.width, LEAST_WIDTH + (options[0]?.detail ? DETAIL_WIDTH : 0));
  const below = screen.height - pill.y - pill.height;
  const dropsUp = below < Math.min(TALLEST, options.length * OPTION_HEIGHT) && pill.y > below;
  const frame = {
    width,
    left: Math.max(0, Math.min(pill.x, screen.width - GUTTER - width)),
    // The library adds Android's status bar, which an edge-to-edge window has already counted.
    top: -(StatusBar.currentHeight ?? 0),
    backgroundColor: palette.surface,
    borderColor: palette.border,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  };
  return (
    <Choice value={choice}>
      <View ref={anchor} collapsable={false} style={styles.anchor}>
        <Dropdown
          ref={dropdown}
          data={data}
          labelField="label"
          valueField="label"
          placeholder=""
          mode="auto"
          dropdownPosition={dropsUp ? "top" : "bottom"}
          maxHeight={Math.min(TALLEST, (dropsUp ? pill.y : below) - 2 * GUTTER)}
          inverted={false}
          autoScroll={false}
          renderRightIcon={() => null}
          onChange={onClose}
          onBlur={onClose}
          style={StyleSheet.absoluteFill}
          containerStyle={[styles.menu, frame]}
          flatListProps={{
            role: "radiogroup",
            "aria-label": label,
            initialNumToRender: options.length,
            CellRendererComponent: Option,
          }}
        />
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  menu: { borderWidth: 1, borderRadius: RADIUS.tile, overflow: "hidden", marginVertical: 4 },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    outlineOffset: -3,
  },
  label: { flex: 1 },
});
