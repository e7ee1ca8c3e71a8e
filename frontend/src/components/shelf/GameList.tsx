import type { Guide } from "@ggr/domain/content/guide";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GAME_SOURCE } from "../../data/shelf/shelf";
import { BrowseList, type RowProps } from "../listing/BrowseList";

/** Every game of the catalogue, searchable. */
export function GameList({ Row }: { Row: ComponentType<RowProps<Guide>> }): ReactElement {
  const { t } = useTranslation("shelf");
  const words = t("gameList", { returnObjects: true });
  return <BrowseList source={GAME_SOURCE} Row={Row} icon="sports-esports" words={words} />;
}
