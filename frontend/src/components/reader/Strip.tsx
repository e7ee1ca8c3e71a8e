import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch, type TouchProps } from "../shared/Touch";
import { useIsShort } from "./useIsShort";
import { usePaper } from "./usePaper";

/** One line above the scrubber. In a short window, strips share it. */
export function Strip({ children }: { children: ReactNode }): ReactElement {
  const { tint, rule } = usePaper();
  const colours = { backgroundColor: tint, borderColor: rule };
  return <View style={[styles.strip, useIsShort() && styles.grow, colours]}>{children}</View>;
}

interface ActionProps extends Pick<TouchProps, "onPress" | "accessibilityHint"> {
  icon?: IconName;
  words: string;
  detail?: string;
  /** In the page's ink, for words that report more than they offer. */
  plain?: boolean;
}

/** What a strip says. With `onPress` it is a button, which its words name. */
export function StripAction({ icon, words, detail, plain, ...press }: ActionProps): ReactElement {
  const { link, ink, muted } = usePaper();
  const color = plain || !press.onPress ? ink : link;
  const inside = (
    <>
      {icon && <Icon name={icon} size={20} tint={color} />}
      <View style={styles.grow}>
        <Text type="button" aria-live="polite" numberOfLines={detail ? 1 : 2} style={{ color }}>
          {words}
        </Text>
        {!!detail && (
          <Text type="caption" numberOfLines={1} style={{ color: muted }}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!press.onPress) return <View style={[styles.action, styles.grow]}>{inside}</View>;
  return (
    <Touch
      {...(!plain && { "aria-label": words, accessibilityHint: detail })}
      {...press}
      style={[styles.action, styles.grow]}
    >
      {inside}
    </Touch>
  );
}

/** A strip's second button. */
export function StripButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touch onPress={onPress} style={styles.action}>
      <Text type="label" style={{ color: usePaper().link }}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", paddingHorizontal: 4, borderTopWidth: 1 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  grow: { flex: 1 },
});
