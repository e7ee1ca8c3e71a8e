import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../shared/IconButton";
import { Strip, StripAction } from "./Strip";
import { usePaper } from "./usePaper";

interface Props {
  /** How many paragraphs are marked as new. */
  count: number;
  onNext(): void;
  onDismiss(): void;
}

/** Says that the open page was edited since the player read it, and leads to what is new. */
export function ChangesStrip({ count, onNext, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("reader", { keyPrefix: "changes" });
  return (
    <Strip>
      <StripAction
        plain
        icon="update"
        words={t("changed")}
        detail={count > 0 ? t("new", { count }) : undefined}
        onPress={count > 0 ? onNext : undefined}
      />
      <IconButton icon="close" tint={usePaper().muted} label={t("dismiss")} onPress={onDismiss} />
    </Strip>
  );
}
