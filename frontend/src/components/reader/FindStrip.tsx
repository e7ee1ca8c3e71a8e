import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../shared/IconButton";
import { Strip, StripAction } from "./Strip";
import type { Finding } from "./useFinding";
import { usePaper } from "./usePaper";

/** Steps through a search's matches, on this page and then on the next that has any. */
export function FindStrip({
  finding: { query, hit, hits, match, step, close },
  onResults,
}: {
  finding: Finding;
  onResults: () => void;
}): ReactElement {
  const { t } = useTranslation("reader");
  const { ink, muted } = usePaper();
  return (
    <Strip>
      <StripAction
        plain
        words={
          match?.count === 0
            ? t("search.inTitle")
            : match
              ? t("search.match", { index: match.index + 1, total: match.count })
              : ""
        }
        detail={t("search.hit", { query, index: hit + 1, total: hits })}
        accessibilityHint={t("search.results")}
        onPress={onResults}
      />
      <IconButton
        icon="keyboard-arrow-up"
        tint={ink}
        label={t("search.previous")}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="keyboard-arrow-down"
        tint={ink}
        label={t("search.next")}
        onPress={() => step(1)}
      />
      <IconButton icon="close" tint={muted} label={t("search.close")} onPress={close} />
    </Strip>
  );
}
