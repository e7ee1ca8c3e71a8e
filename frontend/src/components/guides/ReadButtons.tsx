import { guideAddress } from "@ggr/domain/site/addresses";
import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReadingPosition } from "../../data/guides/reading";
import { usePageAhead } from "../../data/reader/pages";
import { useContents } from "../../data/reader/contents";
import { readFrom } from "../../data/reader/placeKeeper";
import { RunNote } from "../runs/RunNote";
import { RunPicker } from "../runs/RunPicker";
import { Button } from "../shared/Button";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

export function ReadButtons({ guide: { id, pageCount } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const page = useReadingPosition(id);
  usePageAhead(id, page);
  const contents = useContents(id).data ?? [];
  const [first] = contents;

  function readFromStart(): void {
    if (first) readFrom(contents, first, "top");
    navigation.navigate("Reader", { id });
  }

  return (
    <Column gap={8}>
      <Button
        look="primary"
        icon={page ? "play-arrow" : "menu-book"}
        label={t(page ? "continueReading" : "read")}
        href={`${guideAddress(id)}/read`}
        onPress={() => navigation.navigate("Reader", { id })}
      />
      <Text type="caption" color="muted" center>
        {page
          ? `${t("pageOf", { page: Math.min(page.order, pageCount), total: pageCount })} · ${page.title}`
          : t("count.page", { count: pageCount })}
      </Text>
      {page && <RunNote gameId={id} />}
      <RunPicker gameId={id} onlyAmongSeveral />
      {page && <Button label={t("readFromStart")} disabled={!first} onPress={readFromStart} />}
    </Column>
  );
}
