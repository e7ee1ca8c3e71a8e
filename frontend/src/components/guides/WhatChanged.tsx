import type { Change, Guide } from "@ggr/domain/content/guide";
import { type ChangeLine, changeLines } from "@ggr/domain/guides/changeLines";
import { changedSinceRead } from "@ggr/domain/reader/readState";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { publicQuery } from "../../data/api/queries";
import { useContentUpdates } from "../../data/guides/changes";
import { progress } from "../../data/progress/progress";
import { useProgressVersion } from "../../data/progress/useProgress";
import { useContents } from "../../data/reader/contents";
import { useSecret } from "../../data/spoilers/secrets";
import { Button } from "../shared/Button";
import { FaultStrip } from "../shared/FaultStrip";
import { Icon } from "../shared/Icon";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { noChangesWords, updatedWords } from "./guideWords";

const FIRST_LINES = 6;
const MORE_LINES = 30;
/** The most that the API sends at once. */
const MOST_UPDATES = 200;

const SCREEN = {
  map: "Map",
  marker: "Map",
  route: "Map",
  checklist: "Checklist",
  item: "Item",
  creature: "Creature",
  achievement: "Achievement",
} as const;

function useOpener(guideId: string): (subject: Change["subject"], id: string) => void {
  const navigation = useNavigation();
  return (subject, id) =>
    subject === "page"
      ? navigation.navigate("Reader", { id: guideId, pageId: id, peek: "1" })
      : navigation.navigate(SCREEN[subject], { id });
}

/** What a line names, unless that is a veiled page or a secret achievement. */
function useTitle(guideId: string, { subject, targetId, title }: ChangeLine): string {
  const { t } = useTranslation("search");
  const titles = useVeiledTitles(guideId);
  const id = targetId ?? "";
  const enabled = subject === "achievement" && !!id;
  const { data } = useQuery(
    publicQuery("GET /api/achievements/:id", { params: { id } }, { enabled }),
  );
  const { veiled } = useSecret({ id, isSecret: enabled && data?.isSecret });
  if (enabled) return veiled ? t("secret") : data ? title : "";
  return subject === "page" && id ? titles.page({ id, title }).title : title;
}

function Line({ guideId, line }: { guideId: string; line: ChangeLine }): ReactElement {
  const { t } = useTranslation("guides");
  const open = useOpener(guideId);
  const { subject, action, targetId, count, at } = line;
  const title = useTitle(guideId, line);
  const counted = t(`change.${action}`, { things: t(`count.${subject}`, { count }) });
  const onMap = subject === "marker" || subject === "route";
  const detail = onMap ? counted : t(`change.${action}`, { things: t(`subject.${subject}`) });
  return (
    <ListRow
      title={title || counted}
      detail={line.unseen ? t("editedSinceRead") : title && detail}
      detailColor={line.unseen ? "limeText" : undefined}
      trailing={
        <Row gap={2}>
          {!!at && (
            <Text type="caption" color="muted">
              {format(at, t(isThisYear(at) ? "dateFormat.day" : "dateFormat.short"))}
            </Text>
          )}
          {!!targetId && <Icon name="chevron-right" color="muted" />}
        </Row>
      }
      onPress={targetId ? () => open(subject, targetId) : undefined}
    />
  );
}

export function WhatChanged({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const [shown, setShown] = useState(FIRST_LINES);
  // An update has at least one line, so this many updates fill the list.
  const history = useContentUpdates(guide.id, Math.min(shown, MOST_UPDATES));
  const updates = history.data;
  const contents = useContents(guide.id).data ?? [];
  useProgressVersion();
  const unseen = changedSinceRead(contents, progress().within("read", guide.id));
  const lines = changeLines(updates?.items ?? [], unseen);
  const hasMore = lines.length > shown || (!!updates?.nextCursor && shown < MOST_UPDATES);
  return (
    <Section title={t("whatChanged")}>
      <FaultStrip queries={[history]} />
      {lines.length === 0 && (
        <Text color="muted">
          {guide.lastChange.length > 0 ? updatedWords(t, guide) : noChangesWords(t, guide)}
        </Text>
      )}
      {lines.slice(0, shown).map((line, index) => (
        <Line key={index} guideId={guide.id} line={line} />
      ))}
      {hasMore && (
        <Button
          look="quiet"
          label={t("moreChanges")}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Section>
  );
}
