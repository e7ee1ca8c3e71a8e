import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Cover, type CoverProps } from "../listing/Cover";
import { ListRow } from "../shared/ListRow";

interface Props {
  game: CoverProps["game"];
  detail?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** False for a game outside the catalogue, which has nothing to open. */
  opens?: boolean;
}

/** A line that leads to a game's overview. */
export function GameLink({ game, detail, trailing, opens = true }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={game.title}
      detail={detail}
      leading={<Cover game={game} width={44} />}
      trailing={trailing}
      onPress={opens ? () => navigation.navigate("GuideOverview", { id: game.id }) : undefined}
    />
  );
}
