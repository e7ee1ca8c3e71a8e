import type { Category } from "@ggr/domain/content/map";
import { liveCount, type Tally } from "@ggr/domain/mapView/liveCounts";
import { FOUND_MODES } from "@ggr/domain/mapView/view";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { foundWithin, useTicks } from "../../data/progress/ticks";
import { useProgressVersion } from "../../data/progress/useProgress";
import { GUTTER } from "../../theme/metrics";
import { NotesFilter } from "../community/NotesSheet";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Button } from "../shared/Button";
import { Choices } from "../shared/Choices";
import { Icon } from "../shared/Icon";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Sheet } from "../shared/Sheet";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { useBottomSpace } from "../shared/useBottomSpace";
import { type CategoryChoice, CategoryRow, EdgeButton } from "./CategoryRow";
import type { LoadedSession } from "./session";

export function FilterSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map");
  const { map, markers, counts, filter, change, open, close } = session;
  const paddingBottom = useBottomSpace();
  useProgressVersion();
  const hasTicks = useTicks(() => foundWithin(map.id).size > 0);
  const ids = map.categories.map(({ id }) => id);
  const hide = (hiddenCategoryIds: string[]): void => change({ hiddenCategoryIds });
  const extras = map.categories.filter(({ isExtra }) => isExtra);

  const choose = useCallback(
    (chosen: string, choice: CategoryChoice) =>
      change(({ hiddenCategoryIds }) => {
        const from = choice === "only" ? map.categories.map(({ id }) => id) : hiddenCategoryIds;
        const others = from.filter((id) => id !== chosen);
        return { hiddenCategoryIds: choice === "hide" ? [...others, chosen] : others };
      }),
    [change, map],
  );

  function countsOf({ id }: Category): Tally & { count: number } {
    const tally = counts.ofCategory(id, filter.floorId);
    return { ...tally, count: liveCount(tally, filter.foundMode) };
  }

  const rowOf = (category: Category): ReactElement =>
    category.isExtra && !markers.includesExtras ? (
      <ListRow
        key={category.id}
        title={category.name}
        detail={t("filters.locked", { count: category.markerCount })}
        leading={<CategoryBadge category={category} size={32} />}
        trailing={<Icon name="lock" color="muted" />}
        onPress={() => open({ kind: "locked" })}
      />
    ) : (
      <CategoryRow
        key={category.id}
        category={category}
        shown={!filter.hiddenCategories.has(category.id)}
        {...countsOf(category)}
        onChoose={choose}
      />
    );

  return (
    <Sheet tall title={t("filters.title")} onClose={close}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Section title={t("filters.foundMode")}>
          <Choices
            label={t("filters.foundMode")}
            options={FOUND_MODES.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter.foundMode}
            onChange={(foundMode) => change({ foundMode })}
          />
        </Section>
        <Column>
          <Row>
            <Text type="eyebrow" color="muted" heading={2} style={styles.grow}>
              {t("filters.categories")}
            </Text>
            <EdgeButton label={t("filters.all")} onPress={() => hide([])} />
            <EdgeButton label={t("filters.none")} onPress={() => hide(ids)} />
          </Row>
          {map.categories.filter(({ isExtra }) => !isExtra).map(rowOf)}
        </Column>
        {extras.length > 0 && <Section title={t("filters.extras")}>{extras.map(rowOf)}</Section>}
        <NotesFilter session={session} />
        {hasTicks && (
          <Button
            icon="restart-alt"
            label={t("reset.title")}
            onPress={() => open({ kind: "reset" })}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 12 },
  grow: { flex: 1 },
});
