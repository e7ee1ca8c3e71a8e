import type { PageEntry } from "@ggr/domain/content/page";
import { readState } from "@ggr/domain/reader/readState";
import { ownerOf } from "@ggr/domain/ids";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProgress } from "../../data/progress/useProgress";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

const INDENT = 14;
const DEEPEST_INDENT = 4;

export function indentOf(depth: number): number {
  return INDENT * Math.min(depth, DEEPEST_INDENT);
}

interface Props {
  entry: PageEntry;
  /** The open page, or the one under the scrubber. */
  highlighted: boolean;
  bookmarked: boolean;
  /** It has pages nested under it. */
  heads: boolean;
  /** The steps of the page, with those of the pages under it. */
  done?: number;
  total?: number;
  /** There the tick is kept for a page whose steps are done. */
  inGuideWithSteps: boolean;
  height: number;
  onOpen: (entry: PageEntry) => void;
}

export const ContentsRow = memo(function ContentsRow(props: Props): ReactElement {
  const { entry, highlighted, bookmarked, heads, done, total, inGuideWithSteps } = props;
  const { height, onOpen } = props;
  const { t } = useTranslation("reader");
  const { selected } = usePalette();
  const state = useProgress((book) => readState(entry, book.within("read", ownerOf(entry.id))));
  const finished = inGuideWithSteps ? !!total && done === total : state === "read";
  const marks = [
    total && t("steps.tally", { done, total }),
    state !== "unread" && t(`contents.${state}`),
    bookmarked && t("contents.bookmarked"),
  ];

  return (
    <Touch
      aria-label={[`${entry.order} ${entry.title}`, ...marks].filter(Boolean).join(", ")}
      aria-current={highlighted ? "page" : undefined}
      accessibilityState={{ selected: highlighted }}
      onPress={() => onOpen(entry)}
      style={[styles.row, { height }, highlighted && { backgroundColor: selected }]}
    >
      <Text type="label" color={highlighted ? "cyanText" : "muted"} style={styles.number}>
        {entry.order}
      </Text>
      <Text
        type={highlighted || heads ? "strong" : "body"}
        color={highlighted ? "cyanText" : "text"}
        numberOfLines={2}
        style={[styles.title, { marginLeft: indentOf(entry.depth) }]}
      >
        {entry.title}
      </Text>
      {bookmarked && <Icon name="bookmark" size={18} color="cyanText" />}
      {state === "changed" && (
        <Text type="label" color="limeText">
          {t("contents.changed")}
        </Text>
      )}
      {!!total && (
        <Text type="label" color={finished ? "cyanText" : "muted"}>
          {t("contents.tally", { done, total })}
        </Text>
      )}
      {finished && <Icon name="check" size={16} color={total ? "cyanText" : "muted"} />}
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginHorizontal: 8,
    paddingHorizontal: 10,
    borderRadius: RADIUS.small,
  },
  number: { minWidth: 30 },
  title: { flex: 1, lineHeight: 20 },
});
