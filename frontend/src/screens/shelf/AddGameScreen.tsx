import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RowProps } from "../../components/listing/BrowseList";
import { BrowseRow } from "../../components/listing/BrowseRow";
import { Screen } from "../../components/shared/Screen";
import { useGoBack } from "../../components/shared/useGoBack";
import { useMemberAction } from "../../components/shared/useMemberAction";
import { GameList } from "../../components/shelf/GameList";
import { useShelve } from "../../components/shelf/useShelve";
import { useShelf } from "../../data/shelf/shelf";

const AddRow = memo(function AddRow({ row: game, ...place }: RowProps<Guide>): ReactElement {
  const { t } = useTranslation("shelf");
  const navigation = useNavigation();
  const goBack = useGoBack();
  const asMember = useMemberAction();
  const status = useShelf().data?.items.find(({ id }) => id === game.id)?.status ?? null;
  const { moveTo, busy } = useShelve(game);
  const add = async (): Promise<void> => {
    // The player may have gone back while it was being saved.
    if (!busy && (await moveTo("playing")) && navigation.isFocused()) goBack();
  };
  return (
    <BrowseRow
      {...place}
      game={game}
      title={game.title}
      byline={[game.publisher, game.releaseDate?.slice(0, 4)]}
      facts={[
        status
          ? { icon: "check", text: t(`${status}.name`) }
          : { icon: "add", text: t("tapToAdd") },
      ]}
      onPress={() => asMember(() => void add())}
    />
  );
});

export default function AddGameScreen(): ReactElement {
  const { t } = useTranslation("shelf");
  return (
    <Screen title={t("add")}>
      <GameList Row={AddRow} />
    </Screen>
  );
}
