import type { HitKind } from "@ggr/domain/api/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { headed, HeadedList, type ListLine } from "../playthrough/HeadedList";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";

/** Few enough that a phone's first screen has several kinds. */
const FIRST_ROWS = 4;
const MORE_ROWS = 50;

/** Results that are listed, and how many more there are than a search lists. */
interface Side<Result> {
  results: readonly Result[];
  unlisted?: number;
}

export interface ResultGroup<Result = unknown> {
  name: HitKind | "here" | "elsewhere";
  inView: Side<Result>;
  ahead: Side<Result>;
  lineOf(result: Result): ListLine;
}

function sizeOf({ results, unlisted = 0 }: Side<unknown>): number {
  return results.length + unlisted;
}

export function countOf(groups: readonly ResultGroup[]): number {
  return groups.reduce((sum, { inView, ahead }) => sum + sizeOf(inView) + sizeOf(ahead), 0);
}

function note(key: string, words: string): ListLine {
  const draw = (): ReactElement => (
    <Column paddingVertical={12}>
      <Text type="caption" color="muted">
        {words}
      </Text>
    </Column>
  );
  return { key, type: "note", draw };
}

/** Results by kind, with all that lies ahead folded into one line. */
export function ResultList({
  query,
  groups,
  remark,
}: {
  /** Another one folds the list again, and starts it at its top. */
  query: string;
  groups: readonly ResultGroup[];
  remark?: string;
}): ReactElement {
  const { t } = useTranslation("search");
  const [unfolded, setUnfolded] = useState(false);
  const [grown, setGrown] = useState<Record<string, number>>({});
  const [listed, setListed] = useState(query);
  if (listed !== query) {
    setListed(query);
    setUnfolded(false);
    setGrown({});
  }
  const folded = groups.reduce((sum, { ahead }) => sum + sizeOf(ahead), 0);
  const kinds = groups.filter(({ inView }) => sizeOf(inView) > 0).length;

  function linesOf(group: ResultGroup, side: "inView" | "ahead"): ListLine[] {
    const { results, unlisted = 0 } = group[side];
    const key = `${group.name} ${side}`;
    const name = t(`group.${group.name}`);
    const wanted = grown[key] ?? (kinds === 1 && side === "inView" ? MORE_ROWS : FIRST_ROWS);
    // A button for one more row would take that row's room.
    const rows = results.length === wanted + 1 ? results.length : wanted;
    const lines = results.slice(0, rows).map((result) => group.lineOf(result));
    const count = results.length - rows + unlisted;
    if (results.length > rows) {
      const draw = (): ReactElement => (
        <Button
          look="quiet"
          label={t("more", { count })}
          aria-label={t("moreOf", { count, group: name })}
          onPress={() => setGrown({ ...grown, [key]: rows + MORE_ROWS })}
        />
      );
      lines.push({ key, type: "more", draw });
    } else if (unlisted > 0) lines.push(note(key, t("unlisted", { count: unlisted })));
    return headed(side === "ahead" ? t("groupAhead", { group: name }) : name, lines);
  }

  const drawFold = (): ReactElement => (
    <Row gap={10} paddingTop={8}>
      <Icon name="visibility-off" size={20} color="muted" />
      <Column flexShrink={1}>
        <Text color="muted">{t(kinds > 0 ? "folded" : "allFolded", { count: folded })}</Text>
      </Column>
      <Button look="quiet" label={t("show")} onPress={() => setUnfolded(true)} />
    </Row>
  );
  const ahead: ListLine[] = unfolded
    ? groups.flatMap((group) => linesOf(group, "ahead"))
    : [{ key: "fold", type: "fold", draw: drawFold }];
  const inView = (last: boolean): ListLine[] =>
    groups
      .filter(({ name }) => (name === "achievement") === last)
      .flatMap((group) => linesOf(group, "inView"));
  const lines = [...inView(false), ...(folded > 0 ? ahead : []), ...inView(true)];
  return <HeadedList subject={query} lines={remark ? [...lines, note("remark", remark)] : lines} />;
}
