import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReadingPosition } from "../../data/guides/reading";
import { useContents } from "../../data/reader/contents";
import { RunNote } from "../runs/RunNote";
import { RunPicker } from "../runs/RunPicker";
import { Button } from "../shared/Button";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

export function ReadButtons({ guide: { id, pageCount } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const position = useReadingPosition(id);
  const contents = useContents(id).data;
  // The page may have been renamed or moved since it was read.
  const page = contents?.find((entry) => entry.id === position?.pageId) ?? position;
  const first = contents?.[0];
  return (
    <Column gap={8}>
      <Button
        look="primary"
        icon={page ? "play-arrow" : "menu-book"}
        label={t(page ? "continueReading" : "read")}
        onPress={() => navigation.navigate("Reader", { id })}
      />
      <Text type="caption" color="muted" center>
        {page
          ? `${t("pageOf", { page: Math.min(page.order, pageCount), total: pageCount })} · ${page.title}`
          : t("count.page", { count: pageCount })}
      </Text>
      {page && <RunNote gameId={id} />}
      <RunPicker gameId={id} onlyAmongSeveral />
      {page && (
        <Button
          label={t("readFromStart")}
          disabled={!first}
          onPress={() => navigation.navigate("Reader", { id, pageId: first?.id, top: "1" })}
        />
      )}
    </Column>
  );
}
