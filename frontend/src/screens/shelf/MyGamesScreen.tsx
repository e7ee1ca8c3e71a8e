import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Loaded } from "../../components/shared/States";
import { TabScreen } from "../../components/shared/TabScreen";
import { GuestShelf } from "../../components/shelf/GuestShelf";
import { MemberShelf } from "../../components/shelf/MemberShelf";
import { useUserId } from "../../data/session/session";
import { useShelf } from "../../data/shelf/shelf";

export default function MyGamesScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useShelf();
  return (
    <TabScreen title={t("tabs.MyGames")}>
      {userId ? (
        <Loaded query={query}>
          {(shelf) => <MemberShelf key={userId} shelf={shelf} onRefresh={query.refetch} />}
        </Loaded>
      ) : (
        <GuestShelf />
      )}
    </TabScreen>
  );
}
