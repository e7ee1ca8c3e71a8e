import type { Deadline } from "@ggr/domain/playthrough/errands";
import type { TFunction } from "i18next";

/** "2 missables before page 20". */
export function deadlineWords(
  t: TFunction<"playthrough">,
  { page, isLostThere, missables }: Deadline,
): string {
  const count = missables.length;
  if (!page) return t("deadline.none", { count });
  const here = missables.filter(({ pageId }) => pageId === page.id).length;
  const when = !isLostThere || here === count ? "on" : here > 0 ? "by" : "before";
  return t(`deadline.${when}`, { count, page: page.order });
}
