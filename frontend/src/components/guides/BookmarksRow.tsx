import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBookmarks } from "../../data/reader/bookmarks";
import { ListRow } from "../shared/ListRow";

export function BookmarksRow({ guideId }: { guideId: string }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const count = useBookmarks(guideId).size;
  return (
    <ListRow
      icon="bookmark"
      title={t("bookmarks")}
      detail={count > 0 ? t("count.page", { count }) : t("noBookmarks")}
      onPress={() => navigation.navigate("Bookmarks", { id: guideId })}
    />
  );
}
