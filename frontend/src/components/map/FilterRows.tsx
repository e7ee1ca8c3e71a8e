import type { Category } from "@ggr/domain/content/map";
import type { CategoryGroup } from "@ggr/domain/mapView/categoryGroups";
import { liveCount, sumOf, type Tally } from "@ggr/domain/mapView/liveCounts";
import { switched } from "@ggr/domain/mapView/visibility";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { usePalette } from "../../theme/usePalette";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { ListRow } from "../shared/ListRow";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";
import { Touch } from "../shared/Touch";
import { floorNameOn, joined } from "./describeMarker";
import type { LoadedSession } from "./session";

// Each row listens for its own state, so that a toggle draws one row again and not the sheet.

interface RowProps {
  session: LoadedSession;
  /** Each category's tally in the chosen region. */
  inRegion: ReadonlyMap<string, Tally> | undefined;
}

export function switchCategories(
  { remembered }: LoadedSession,
  categories: readonly Category[],
  shown: boolean,
): void {
  remembered.change(switched(remembered.view, categories, shown));
}

export const CategoryRow = memo(function CategoryRow({
  session,
  inRegion,
  category,
}: RowProps & { category: Category }): ReactElement {
  const { t } = useTranslation(["map", "search"]);
  const { map, floor, region, live, remembered } = session;
  const { id, name } = category;
  const shown = useLive(live, () => !live.filter.hiddenCategories.has(id));
  const veiled = useLive(live, () => live.veiledCount(id));
  const count = useLive(
    live,
    () => liveCount(live.counts.ofCategory(id, floor.id), live.filter.foundMode) - veiled,
  );
  const ticks = useLive(live, () => live.tickRevision);

  const { detail, complete } = useMemo(() => {
    const toFind = isCollectible(category);
    const whole = live.counts.ofCategory(id);
    const elsewhere = map.floors.flatMap(({ id: floorId }) => {
      const { found, total } = live.counts.ofCategory(id, floorId);
      const count = toFind ? total - found : total;
      return floorId !== floor.id && count > 0 ? { floorId, count } : [];
    });
    const away = {
      count: elsewhere.reduce((sum, each) => sum + each.count, 0),
      floor:
        elsewhere.length === 1 ? floorNameOn(map, elsewhere[0]!.floorId) : t("filters.otherFloors"),
    };
    const near = region && { ...inRegion?.get(id), region: region.name };
    return {
      complete: toFind && whole.total > 0 && whole.found === whole.total,
      detail: joined(
        near && t(toFind ? "filters.foundIn" : "filters.totalIn", near),
        toFind && t("foundOf", { ...whole }),
        veiled > 0 && t("search:veiledCount", { count: veiled }),
        away.count > 0 && t(toFind ? "filters.leftOn" : "filters.moreOn", away),
        !!category.fromZoom && t("filters.fromNearer"),
      ),
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `ticks` stands for the counts
  }, [category, map, floor, region, inRegion, live, ticks, veiled, t]);

  const only = (): void =>
    remembered.change(switched(switched(remembered.view, map.categories, false), [category], true));
  return (
    <View style={[styles.row, { borderColor: usePalette().border }]}>
      <Tick
        label={t(detail ? "filters.row" : "filters.plainRow", { name, count, detail })}
        subject={id}
        checked={shown}
        onChange={(show) => switchCategories(session, [category], show)}
        style={styles.tick}
      >
        <CategoryBadge category={category} size={32} />
        <View style={styles.words}>
          <Text type="strong">{name}</Text>
          {!!detail && (
            <Text type="caption" color={complete ? "success" : "muted"}>
              {detail}
            </Text>
          )}
        </View>
        <Text type="button">{t("filters.count", { count })}</Text>
      </Tick>
      <EdgeButton
        label={t("filters.only")}
        aria-label={t("filters.onlyNamed", { name })}
        onPress={only}
      />
    </View>
  );
});

export function LockedRow({
  session,
  category,
}: {
  session: LoadedSession;
  category: Category;
}): ReactElement {
  const { t } = useTranslation("map");
  return (
    <ListRow
      title={category.name}
      detail={t("filters.locked", { count: category.markerCount })}
      leading={<CategoryBadge category={category} size={32} />}
      trailing={<Icon name="lock" color="muted" />}
      onPress={() => session.open({ kind: "locked" })}
    />
  );
}

export function isLockedIn({ markers }: LoadedSession, category: Category): boolean {
  return category.isExtra && !markers.includesExtras;
}

interface GroupProps extends RowProps {
  group: CategoryGroup;
  unfolded: boolean;
  onFold: (name: string) => void;
}

export const GroupRow = memo(function GroupRow(props: GroupProps): ReactElement {
  const { session, inRegion, group, unfolded, onFold } = props;
  const { t } = useTranslation("map");
  const { live, region } = session;
  const { name } = group;
  const { own, toFind } = useMemo(() => {
    const own = group.categories.filter((category) => !isLockedIn(session, category));
    return { own, toFind: own.filter(isCollectible) };
  }, [group, session]);
  const checked = useLive(live, () => {
    const hidden = own.filter(({ id }) => live.filter.hiddenCategories.has(id)).length;
    return hidden === 0 || (hidden < own.length && ("mixed" as const));
  });
  useLive(live, () => live.tickRevision);

  const counted = toFind.length > 0 ? toFind : own;
  const tally = sumOf(counted.map(({ id }) => inRegion?.get(id) ?? live.counts.ofCategory(id)));
  const figure = t(toFind.length > 0 ? "filters.someOf" : "filters.count", {
    ...tally,
    count: tally.total,
  });
  const summary = region ? t("filters.figureIn", { figure, region: region.name }) : figure;
  return (
    <View style={[styles.row, { borderColor: usePalette().border }]}>
      {own.length > 0 ? (
        <Tick
          label={t("filters.group", { name })}
          checked={checked}
          onChange={(show) => switchCategories(session, own, show)}
          style={styles.box}
        />
      ) : (
        <View style={styles.lock}>
          <Icon name="lock" color="muted" />
        </View>
      )}
      <Touch
        aria-label={own.length > 0 ? `${name}, ${summary}` : name}
        aria-expanded={unfolded}
        onPress={() => onFold(name)}
        style={styles.fold}
      >
        <Text type="button" style={styles.name}>
          {name}
        </Text>
        {own.length > 0 && (
          <Text type="caption" color="muted" style={styles.summary}>
            {summary}
          </Text>
        )}
        <Icon name={unfolded ? "expand-less" : "expand-more"} />
      </Touch>
    </View>
  );
});

/** A text button whose words end at the sheet's margin. */
export function EdgeButton(props: Parameters<typeof Button>[0]): ReactElement {
  return <Button look="quiet" style={styles.edge} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, userSelect: "none" },
  tick: { flex: 1, marginLeft: -10, paddingVertical: 6 },
  box: { marginLeft: -10 },
  lock: { width: 34 },
  words: { flex: 1, paddingHorizontal: 8 },
  fold: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 2,
  },
  name: { flex: 1 },
  summary: { maxWidth: "50%", textAlign: "right" },
  edge: { paddingLeft: 16, paddingRight: 2 },
});
