import { spotToPaste } from "@ggr/domain/mapView/spotToPaste";
import { useSelector } from "@legendapp/state/react";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { tappedSpot$ } from "../../data/preview/previewing";
import { IconButton } from "../shared/IconButton";
import { Text } from "../shared/Text";

/** The last tap on a map, as the `x` and `y` cells of a marker's row. */
export function TappedSpot(): ReactElement | null {
  const { t } = useTranslation("preview");
  const tapped = useSelector(tappedSpot$);
  const spot = tapped && spotToPaste(tapped.floor, tapped.point);
  if (!spot) return null;
  async function copy(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showNotice({
      message: t(isCopied ? "copied" : "notCopied", { spot, floor: tapped?.floor.name }),
    });
  }
  return (
    <>
      <Text type="label" color="muted">
        {t("axes")}{" "}
      </Text>
      <Text type="strong" selectable aria-live="polite">
        {spot}
      </Text>
      <IconButton icon="content-copy" label={t("copy")} onPress={() => void copy(spot)} />
    </>
  );
}
