import { EntryFinder, type EntryRow, groupsOf } from "@ggr/domain/database/entryFinder";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowGrid } from "../listing/RowGrid";
import { ListRow } from "../shared/ListRow";
import { Picker } from "../shared/Picker";
import { SearchField } from "../shared/SearchField";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { Artwork } from "./Artwork";
import { CreatureTile, LEAST_TILE_WIDTH } from "./CreatureTile";
import { EntryTick } from "./EntryTick";

interface Props {
  kind: "items" | "creatures";
  rows: readonly EntryRow[];
  onRefresh: () => Promise<unknown>;
}

const ItemLine = memo(function ItemLine({ row }: { row: EntryRow }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row marginLeft={-10}>
      <EntryTick entry={row} kind="item" place="line" />
      <Column flex={1}>
        <ListRow
          title={row.name}
          detail={groupsOf(row)[0]}
          leading={<Artwork entry={row} size={44} />}
          onPress={() => navigation.navigate("Item", { id: row.id })}
        />
      </Column>
    </Row>
  );
});

/** A game's items as a list, or its creatures as a grid, under a search and a filter. */
export function EntryBrowser({ kind, rows, onRefresh }: Props): ReactElement {
  const { t } = useTranslation(["database", "guides"]);
  const [text, setText] = useState("");
  const [chosen, setChosen] = useState<string | null>(null);
  const finder = useMemo(() => new EntryFinder(rows), [rows]);
  // A publish may have taken the chosen group away.
  const group = finder.groups.some(([name]) => name === chosen) ? chosen : null;
  const query = useDeferredValue(text);
  const found = useMemo(() => finder.find(query, group), [finder, query, group]);
  const groups = useMemo(
    () => [
      { value: null, label: t(`${kind}.allGroups`) },
      ...finder.groups.map(([name, total]) => ({
        value: name,
        label: t("counted", { name, total }),
      })),
    ],
    [finder, kind, t],
  );
  const Line = kind === "items" ? ItemLine : CreatureTile;
  const count = { count: found.length };
  return (
    <>
      <Column paddingHorizontal="gutter" paddingTop={12} paddingBottom={6} gap={8}>
        <SearchField label={t(`${kind}.search`)} value={text} onChangeText={setText} />
        <Row justifyContent="space-between" flexWrap="wrap" gap={8}>
          <Text type="label" color="muted" aria-live="polite">
            {t(kind === "items" ? "guides:count.item" : "guides:count.creature", count)}
          </Text>
          {finder.groups.length > 1 && (
            <Column maxWidth="100%">
              <Picker
                label={t(`${kind}.group`)}
                options={groups}
                value={group}
                onChange={setChosen}
              />
            </Column>
          )}
        </Row>
      </Column>
      <RowGrid
        rows={found}
        renderRow={(row) => <Line row={row} />}
        leastColumnWidth={kind === "creatures" ? LEAST_TILE_WIDTH : undefined}
        showing={`${group} ${query}`}
        onRefresh={onRefresh}
        ListEmptyComponent={
          <Empty icon="search-off" title={t(`${kind}.noMatch`)} message={t("noMatchHint")} />
        }
      />
    </>
  );
}
