import type { PageEntry } from "@ggr/domain/content/page";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import type { Finding } from "./useFinding";
import { usePaper } from "./usePaper";

function Strip({ children }: { children: ReactNode }): ReactElement {
  const { tint, rule } = usePaper();
  return (
    <View style={[styles.strip, { backgroundColor: tint, borderColor: rule }]}>{children}</View>
  );
}

interface ReturnProps {
  /** Where the last jump started. */
  origin: PageEntry | undefined;
  peeking: boolean;
  onBack: () => void;
  onStay: () => void;
}

/** The way back after a jump, and the way to turn a peek into reading. */
export function ReturnStrip({ origin, peeking, onBack, onStay }: ReturnProps): ReactNode {
  const { t } = useTranslation("reader");
  const { link, muted } = usePaper();
  if (!origin && !peeking) return null;
  return (
    <Strip>
      {origin ? (
        <Touch onPress={onBack} style={[styles.action, styles.grow]}>
          <Icon name="undo" size={20} tint={link} />
          <Text type="button" numberOfLines={1} style={[styles.grow, { color: link }]}>
            {t("backTo", origin)}
          </Text>
        </Touch>
      ) : (
        <Text type="caption" style={[styles.grow, styles.note, { color: muted }]}>
          {t("placeKept")}
        </Text>
      )}
      {peeking ? (
        <Touch onPress={onStay} style={styles.action}>
          <Text type="label" style={{ color: link }}>
            {t("readFromHere")}
          </Text>
        </Touch>
      ) : (
        <IconButton icon="close" tint={muted} label={t("stay")} onPress={onStay} />
      )}
    </Strip>
  );
}

/** Steps through a search's matches, on this page and then on the next that has any. */
export function FindStrip({
  finding: { query, hit, hits, match, step, close },
  onResults,
}: {
  finding: Finding;
  onResults: () => void;
}): ReactElement {
  const { t } = useTranslation("reader");
  const { ink, muted } = usePaper();
  return (
    <Strip>
      <Touch accessibilityHint={t("search.results")} onPress={onResults} style={styles.summary}>
        <Text type="button" aria-live="polite" numberOfLines={1} style={{ color: ink }}>
          {match?.count === 0
            ? t("search.inTitle")
            : match && t("search.match", { index: match.index + 1, total: match.count })}
        </Text>
        <Text type="caption" numberOfLines={1} style={{ color: muted }}>
          {t("search.hit", { query, index: hit + 1, total: hits })}
        </Text>
      </Touch>
      <IconButton
        icon="keyboard-arrow-up"
        tint={ink}
        label={t("search.previous")}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="keyboard-arrow-down"
        tint={ink}
        label={t("search.next")}
        onPress={() => step(1)}
      />
      <IconButton icon="close" tint={muted} label={t("search.close")} onPress={close} />
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 4,
    borderTopWidth: 1,
  },
  action: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 12 },
  summary: { flex: 1, justifyContent: "center", paddingHorizontal: 12, paddingVertical: 4 },
  note: { paddingLeft: 12 },
  grow: { flex: 1 },
});
