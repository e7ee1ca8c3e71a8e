import type { Category } from "@ggr/domain/content/map";
import type { Tally } from "@ggr/domain/mapView/liveCounts";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/usePalette";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Button } from "../shared/Button";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";

export type CategoryChoice = "show" | "hide" | "only";

interface Props extends Tally {
  category: Category;
  shown: boolean;
  /** The live count. */
  count: number;
  onChoose: (categoryId: string, choice: CategoryChoice) => void;
}

/** Takes plain values, so that a toggle draws one row again and not the whole sheet. */
export const CategoryRow = memo(function CategoryRow(props: Props): ReactElement {
  const { category, shown, count, found, total, onChoose } = props;
  const { t } = useTranslation("map");
  const { id, name } = category;
  const detail = total > 0 ? t("foundOf", { found, total }) : t("filters.notOnFloor");
  return (
    <View style={[styles.row, { borderColor: usePalette().border }]}>
      <Tick
        label={t("filters.row", { name, count, detail })}
        checked={shown}
        onChange={(show) => onChoose(id, show ? "show" : "hide")}
        style={styles.tick}
      >
        <CategoryBadge category={category} size={32} />
        <View style={styles.words}>
          <Text type="strong">{name}</Text>
          <Text type="caption" color={total > 0 && found === total ? "success" : "muted"}>
            {detail}
          </Text>
        </View>
        <Text type="button">{t("filters.count", { count })}</Text>
      </Tick>
      <EdgeButton
        label={t("filters.only")}
        aria-label={t("filters.onlyNamed", { name })}
        onPress={() => onChoose(id, "only")}
      />
    </View>
  );
});

/** A text button whose words end at the sheet's margin. */
export function EdgeButton(props: Parameters<typeof Button>[0]): ReactElement {
  return <Button look="quiet" style={styles.edge} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  tick: { flex: 1, marginLeft: -10, paddingVertical: 6 },
  words: { flex: 1, paddingHorizontal: 8 },
  edge: { paddingLeft: 16, paddingRight: 2 },
});
