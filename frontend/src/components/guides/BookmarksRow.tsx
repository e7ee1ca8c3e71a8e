import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProgress } from "../../data/progress/useProgress";
import { useContents } from "../../data/reader/contents";
import { ListRow } from "../shared/ListRow";

export function BookmarksRow({ guideId }: { guideId: string }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const contents = useContents(guideId).data;
  // The bookmark of a page that has gone is kept, but not listed.
  const count = useProgress((book) => {
    const marked = book.within("bookmark", guideId);
    return contents?.filter((page) => marked.has(page.id)).length ?? marked.size;
  });
  return (
    <ListRow
      icon="bookmark"
      title={t("bookmarks")}
      detail={count > 0 ? t("count.page", { count }) : t("noBookmarks")}
      onPress={() => navigation.navigate("Bookmarks", { id: guideId })}
    />
  );
}
