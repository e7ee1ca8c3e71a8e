import type { PageEntry } from "@ggr/domain/content/page";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/shared/Button";
import { IconButton } from "../../components/shared/IconButton";
import { RecycledList } from "../../components/shared/RecycledList";
import { Screen } from "../../components/shared/Screen";
import { Row } from "../../components/shared/Stack";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { Touch } from "../../components/shared/Touch";
import { useBottomSpace } from "../../components/shared/useBottomSpace";
import { showNotice } from "../../data/notices";
import { type Bookmark, removeBookmark, useBookmarks } from "../../data/reader/bookmarks";
import { useContents } from "../../data/reader/contents";
import { readFrom } from "../../data/reader/placeKeeper";
import type { RouteProps } from "../../navigation/screenTable";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";

export default function BookmarksScreen({ route }: RouteProps<"Bookmarks">): ReactElement {
  const { t } = useTranslation("reader");
  const { id } = route.params;
  return (
    <Screen title={t("bookmarks.title")}>
      <Loaded query={useContents(id)}>
        {(contents) => <BookmarkList guideId={id} contents={contents} />}
      </Loaded>
    </Screen>
  );
}

function BookmarkList({
  guideId,
  contents,
}: {
  guideId: string;
  contents: PageEntry[];
}): ReactElement {
  const { t } = useTranslation(["reader", "common"]);
  const navigation = useNavigation();
  const bookmarks = [...useBookmarks(guideId).values()];
  const paddingBottom = useBottomSpace();

  function read(bookmark?: Bookmark): void {
    if (bookmark) readFrom(contents, bookmark.page, bookmark);
    navigation.navigate("Reader", { id: guideId });
  }

  function remove(bookmark: Bookmark): void {
    const run = removeBookmark(bookmark);
    showNotice({ message: t("bookmarks.removed"), action: { label: t("common:undo"), run } });
  }

  if (bookmarks.length === 0) {
    return (
      <Empty
        icon="bookmark-border"
        title={t("bookmarks.empty")}
        message={t("bookmarks.emptyDetail")}
      >
        <Button look="primary" label={t("bookmarks.openGuide")} onPress={() => read()} />
      </Empty>
    );
  }
  return (
    <RecycledList
      data={bookmarks}
      keyExtractor={({ page }) => page.id}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      renderItem={({ item }) => (
        <Row
          width="100%"
          maxWidth={COLUMN_WIDTH}
          alignSelf="center"
          borderBottomWidth={1}
          borderColor="border"
        >
          <Touch onPress={() => read(item)} style={{ flex: 1, paddingVertical: 12 }}>
            <Text type="strong">{item.page.title}</Text>
            <Text type="caption" color="muted">
              {t("bookmarks.page", item.page)}
            </Text>
          </Touch>
          <IconButton
            icon="bookmark-remove"
            subject={item.page.id}
            color="cyanText"
            label={t("bookmarks.removeNamed", item.page)}
            onPress={() => remove(item)}
          />
        </Row>
      )}
    />
  );
}
