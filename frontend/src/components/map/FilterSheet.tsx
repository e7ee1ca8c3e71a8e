import type { Category } from "@ggr/domain/content/map";
import { liveCount } from "@ggr/domain/mapView/liveCounts";
import { FOUND_MODES } from "@ggr/domain/mapView/view";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useProgress, useProgressVersion } from "../../data/progress/useProgress";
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
import { Tick } from "../shared/Tick";
import { useBottomSpace } from "../shared/useBottomSpace";
import type { LoadedSession } from "./session";

export function FilterSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map");
  const { map, markers, filter, change, open, close } = session;
  const paddingBottom = useBottomSpace();
  const hasTicks = useProgress((book) => book.within("found", map.id).size > 0);
  const ids = map.categories.map(({ id }) => id);
  const hide = (hiddenCategoryIds: string[]): void => change({ hiddenCategoryIds });
  const extras = map.categories.filter(({ isExtra }) => isExtra);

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
        session={session}
        category={category}
        onChange={(shown) =>
          hide(ids.filter((id) => (id === category.id ? !shown : filter.hiddenCategories.has(id))))
        }
        onOnly={() => hide(ids.filter((id) => id !== category.id))}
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
            <Button
              look="quiet"
              label={t("filters.all")}
              onPress={() => hide([])}
              style={styles.small}
            />
            <Button
              look="quiet"
              label={t("filters.none")}
              onPress={() => hide(ids)}
              style={styles.small}
            />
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

interface RowProps {
  session: LoadedSession;
  category: Category;
  onChange: (shown: boolean) => void;
  onOnly: () => void;
}

function CategoryRow({ session, category, onChange, onOnly }: RowProps): ReactElement {
  const { t } = useTranslation("map");
  const { counts, filter } = session;
  const { id, name } = category;
  useProgressVersion();
  const tally = counts.ofCategory(id, filter.floorId);
  const count = liveCount(tally, filter.foundMode);
  const detail = tally.total > 0 ? t("foundOf", { ...tally }) : t("filters.notOnFloor");
  return (
    <Row borderBottomWidth={1} borderColor="border">
      <Tick
        label={t("filters.row", { name, count, detail })}
        checked={!filter.hiddenCategories.has(id)}
        onChange={onChange}
        style={styles.tick}
      >
        <CategoryBadge category={category} size={32} />
        <Column flex={1} paddingHorizontal={8}>
          <Text type="strong">{name}</Text>
          <Text
            type="caption"
            color={tally.found === tally.total && tally.total > 0 ? "success" : "muted"}
          >
            {detail}
          </Text>
        </Column>
        <Text type="button">{t("filters.count", { count })}</Text>
      </Tick>
      <Button
        look="quiet"
        label={t("filters.only")}
        aria-label={t("filters.onlyNamed", { name })}
        onPress={onOnly}
        style={styles.small}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 12 },
  grow: { flex: 1 },
  tick: { flex: 1, marginLeft: -10, paddingVertical: 6 },
  small: { paddingLeft: 16, paddingRight: 2 },
});
