import type { ShelfGame } from "@ggr/domain/api/shelf";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { IconButton } from "../shared/IconButton";
import { Column, Row } from "../shared/Stack";
import { GameLink } from "./GameLink";
import { useShelve } from "./useShelve";

export const ShelfRow = memo(function ShelfRow({ game }: { game: ShelfGame }): ReactElement {
  const { t } = useTranslation("shelf");
  const { title, status } = game;
  const { moveTo, busy } = useShelve(game);
  const disabled = !useOnline() || busy;
  const notes = [game.source === "import" && t("fromSteam"), !game.gameId && t("noGuide")];
  return (
    <Row alignItems="stretch">
      <Column flex={1}>
        <GameLink game={game} detail={notes.filter(Boolean).join(" · ")} opens={!!game.gameId} />
      </Column>
      <Row borderBottomWidth={1} borderColor="border">
        <IconButton
          icon={status === "playing" ? "check-circle-outline" : "replay"}
          color="cyanText"
          label={t(`${status}.move`, { title })}
          subject={game.id}
          disabled={disabled}
          onPress={() => void moveTo(status === "playing" ? "played" : "playing")}
        />
        <IconButton
          icon="delete-outline"
          color="muted"
          label={t("remove", { title })}
          subject={game.id}
          disabled={disabled}
          onPress={() => void moveTo(null)}
        />
      </Row>
    </Row>
  );
});
