import type { Missable } from "@ggr/domain/content/playthrough";
import { MISSABLE } from "@ggr/domain/playthrough/tags";
import type { FrameSteps } from "@ggr/domain/reader/frameMessages";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useOpenMissables,
  usePlaythrough,
  useStepFilter,
  useStepTallies,
} from "../../data/playthrough/steps";
import type { Reading } from "../../data/reader/useReading";

const NONE: Missable[] = [];

/** Those that were open at any time in this visit, so that a ticked one stays under the finger. */
function useListed(open: Missable[], serial: number): Missable[] {
  const [kept, keep] = useState({ serial, listed: NONE });
  const before = kept.serial === serial ? kept.listed : NONE;
  const known = new Set(before.map(({ tickId }) => tickId));
  const added = open.filter(({ tickId }) => !known.has(tickId));
  if (added.length === 0) return before;
  const listed = [...before, ...added];
  keep({ serial, listed });
  return listed;
}

/** How the frame is to draw the open page's steps. */
export function useFrameSteps({ guideId, entry, contents, visit }: Reading): FrameSteps {
  const { t } = useTranslation("reader", { keyPrefix: "steps" });
  const pageId = entry?.id ?? "";
  const loaded = !!usePlaythrough(guideId).data;
  const { tags, off, doneMode } = useStepFilter(guideId);
  const { done = 0, total = 0 } = useStepTallies(guideId).get(pageId)?.page ?? {};
  const open = useOpenMissables(guideId, pageId);
  const listed = useListed(open ?? NONE, visit.serial);
  const count = open?.length;

  const things = useMemo(
    () =>
      listed.map(({ tickId, text, pageId: on }) => {
        const page = contents.find(({ id }) => id === on);
        const detail = page ? t("onPage", page) : t("onMap");
        return { id: tickId, title: text || t("inSpoiler"), detail };
      }),
    [listed, contents, t],
  );
  return useMemo(() => {
    const words = total > 0 ? t("tally", { done, total }) : t("noneOn");
    const heading = count ? t("lastCall", { count }) : t("lastCallClear");
    const looks = tags.map(({ id, name }) => [
      id,
      { name, off: off.has(id), warns: id === MISSABLE },
    ]);
    return {
      doneMode,
      tags: Object.fromEntries(looks) as FrameSteps["tags"],
      tally: { words: loaded ? words : "", share: total > 0 ? done / total : 0 },
      lastCall: count === undefined ? null : { heading, things },
    };
  }, [loaded, doneMode, tags, off, done, total, count, things, t]);
}
