import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWrittenGuides } from "../../data/achievements/achievements";
import { Button } from "../shared/Button";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";

/** Few enough to leave the achievements on a phone's first screen. */
const SHOWN_AT_FIRST = 2;

interface Props {
  gameId: string;
  /** Lists every guide at once, for where there is room. */
  whole?: boolean;
}

export function WrittenGuideList({ gameId, whole }: Props): ReactElement | null {
  const { t } = useTranslation("achievements");
  const navigation = useNavigation();
  const titles = useVeiledTitles(gameId);
  const [expanded, setExpanded] = useState(false);
  const { roadmap, pages = [] } = useWrittenGuides(gameId).data ?? {};
  const all = roadmap ? [roadmap, ...pages] : pages;
  if (all.length === 0) return null;
  const shown =
    whole || expanded || all.length <= SHOWN_AT_FIRST + 1 ? all : all.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t("guides")}>
      {shown.map((page) => (
        <ListRow
          key={page.id}
          icon={page === roadmap ? "route" : "menu-book"}
          title={titles.page(page).title}
          detail={page === roadmap && page.title !== t("roadmap") ? t("roadmap") : undefined}
          onPress={() => navigation.navigate("Reader", { id: gameId, pageId: page.id, peek: "1" })}
        />
      ))}
      {shown !== all && (
        <Button
          look="quiet"
          label={t("allGuides", { total: all.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Section>
  );
}
