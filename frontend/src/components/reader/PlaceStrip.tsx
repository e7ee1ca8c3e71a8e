import type { ReadingPosition } from "@ggr/domain/progress/record";
import { type ReactElement, type ReactNode, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useFurthestOffer } from "../../data/reader/furthestOffer";
import { deviceOf } from "../../data/reader/placeKeeper";
import { usePlace } from "../../data/reader/places";
import type { Reading } from "../../data/reader/useReading";
import { IconButton } from "../shared/IconButton";
import { Strip, StripAction, StripButton } from "./Strip";
import { usePaper } from "./usePaper";

/**
 * The one other place that a tap leads to: the one kept during a look-up, or else a later one from
 * elsewhere, the way back from a jump, or the furthest page read.
 */
export function PlaceStrip({ reading }: { reading: Reading }): ReactNode {
  const { guideId, sitting, visit, origin } = reading;
  const { t } = useTranslation("reader", { keyPrefix: "place" });
  const { muted } = usePaper();
  const place = usePlace(guideId);
  const overtaken = useSyncExternalStore(sitting.subscribe, () => sitting.overtaken);
  const furthest = useFurthestOffer(reading);

  const go = (type: "back" | "jump", { pageId, anchor }: ReadingPosition): void =>
    sitting.move({ type, pageId, target: { anchor } });
  const offer = (action: ReactElement, decline: () => void): ReactElement => (
    <Strip>
      {action}
      <IconButton icon="close" tint={muted} label={t("stay")} onPress={decline} />
    </Strip>
  );
  const elsewhere = deviceOf(place) === "another" && t("otherDevice", { ...place });

  if (visit.lookingUp) {
    return (
      <Strip>
        {place ? (
          <StripAction
            icon="undo"
            words={t("backTo", { ...place })}
            detail={elsewhere || t("kept")}
            onPress={() => go("back", place)}
          />
        ) : (
          <StripAction words={t("justLooking")} />
        )}
        <StripButton label={t("readFromHere")} onPress={() => sitting.move({ type: "settle" })} />
      </Strip>
    );
  }
  if (place && overtaken) {
    return offer(
      <StripAction
        icon={elsewhere ? "devices" : "bookmark-added"}
        words={elsewhere || t("latest", { ...place })}
        detail={place.title}
        onPress={() => go("jump", place)}
      />,
      () => sitting.stayHere(),
    );
  }
  const wayBack = sitting.journey.origins.at(-1);
  if (origin && wayBack) {
    return offer(
      <StripAction icon="undo" words={t("backTo", origin)} onPress={() => go("back", wayBack)} />,
      () => sitting.move({ type: "forget" }),
    );
  }
  if (!furthest) return null;
  return offer(
    <StripAction
      icon="last-page"
      words={t("furthest", furthest.page)}
      detail={furthest.page.title}
      onPress={() => reading.jump(furthest.page, true)}
    />,
    furthest.decline,
  );
}
