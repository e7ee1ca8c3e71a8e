import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { loadAhead } from "../../data/api/loadAhead";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import type { ChoiceProps } from "./Choices";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

// The drop-down library is large, so no screen waits for it.
const loadMenu = (): Promise<typeof import("./PickerMenu")> => import("./PickerMenu");
/** After the likely screens, and soon enough to have the menu before the player goes offline. */
const LOAD_AFTER_MS = 600;

/** A pill that names the chosen option and drops down the rest. Its name is "label: option". */
export function Picker<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const palette = usePalette();
  const [menu, setMenu] = useState<Awaited<ReturnType<typeof loadMenu>> | null>(null);
  const index = options.findIndex((option) => option.value === value);
  const chosen = options[index]?.label;

  useEffect(() => {
    const timer = setTimeout(loadAhead, LOAD_AFTER_MS, loadMenu);
    return () => clearTimeout(timer);
  }, []);

  const choose = (at: number): void => {
    const option = options[at];
    if (option) onChange(option.value);
  };
  // Where the menu's code cannot be fetched, presses step through the options.
  const open = (): void =>
    void loadMenu().then(setMenu, () => choose((index + 1) % options.length));

  return (
    <View>
      <Touch
        aria-label={chosen ? `${label}: ${chosen}` : label}
        aria-expanded={menu !== null}
        // VoiceOver sees the library's menu as one element, so each option is also an action.
        accessibilityActions={options.map(({ label, detail }) => ({
          name: label,
          label: detail ? `${label}, ${detail}` : label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(options.findIndex((option) => option.label === nativeEvent.actionName))
        }
        onPress={open}
        style={[styles.pill, { backgroundColor: palette.tile, borderColor: palette.border }]}
      >
        <Text type="button" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {chosen ?? label}
        </Text>
        <Icon name="expand-more" size={20} />
      </Touch>
      {menu && <menu.PickerMenu {...props} onClose={() => setMenu(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
