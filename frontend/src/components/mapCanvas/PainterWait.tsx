import type { Stage } from "@ggr/domain/map/camera";
import { useSelector } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { ProgressBar } from "../shared/ProgressBar";
import { Text } from "../shared/Text";
import { loadedShare$ } from "./loadPainter";

interface Props {
  /** Why the map cannot be drawn; without one, its graphics are on their way. */
  fault?: string;
  onRetry: () => void;
  onShowList?: () => void;
  /** It keeps clear of the insets. */
  stage: Stage;
}

/** Says why there is no map to touch yet, and offers the list in the meantime. */
export function PainterWait({ fault, onRetry, onShowList, stage }: Props): ReactElement {
  const { t } = useTranslation(["mapCanvas", "common"]);
  const { surface: backgroundColor, border: borderColor } = usePalette();
  const share = useSelector(loadedShare$);
  const percent = Math.floor(share * 100);
  const clear = { left: (stage.leftInset ?? 0) + GUTTER, bottom: stage.bottomInset + GUTTER };
  return (
    <View style={[styles.foot, clear]}>
      <View style={[styles.card, { backgroundColor, borderColor }]}>
        {fault ? (
          <>
            <Text aria-live="polite">{fault}</Text>
            <Button label={t("common:retry")} onPress={onRetry} />
          </>
        ) : (
          <View
            role="progressbar"
            aria-label={t("loading")}
            aria-valuenow={percent}
            style={styles.bar}
          >
            <Text type="strong">{t("loadingShare", { percent })}</Text>
            <ProgressBar share={share} />
          </View>
        )}
        {onShowList && <Button icon="list" label={t("showList")} onPress={onShowList} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: "absolute", right: GUTTER, alignItems: "center" },
  card: {
    width: "100%",
    maxWidth: 400,
    gap: 12,
    padding: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  bar: { gap: 8 },
});
