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
import { bookmarkedAnchor, setBookmark, useBookmarkedPages } from "../../data/reader/bookmarks";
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
  const pages = useBookmarkedPages(contents);
  const paddingBottom = useBottomSpace();

  function read(page?: PageEntry): void {
    if (page) readFrom(contents, page, { anchor: bookmarkedAnchor(page.id) });
    navigation.navigate("Reader", { id: guideId });
  }

  function remove(pageId: string): void {
    const anchor = bookmarkedAnchor(pageId);
    setBookmark(pageId, null);
    showNotice({
      message: t("bookmarks.removed"),
      action: { label: t("common:undo"), run: () => setBookmark(pageId, anchor) },
    });
  }

  if (pages.length === 0) {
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
      data={pages}
      keyExtractor={({ id }) => id}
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
            <Text type="strong">{item.title}</Text>
            <Text type="caption" color="muted">
              {t("bookmarks.page", item)}
            </Text>
          </Touch>
          <IconButton
            icon="bookmark-remove"
            subject={item.id}
            color="cyanText"
            label={t("bookmarks.removeNamed", item)}
            onPress={() => remove(item.id)}
          />
        </Row>
      )}
    />
  );
}
