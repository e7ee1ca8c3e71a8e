import { useSelector } from "@legendapp/state/react";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { markSeen, useUnseenVerdicts } from "../../data/community/verdicts";
import { currentNotice, noticeCount$, showNotice } from "../../data/notices";

/** Tells a member of staff's verdicts on their markers, whichever screen is open. */
export function VerdictNotices({ onOpen }: { onOpen: () => void }): null {
  const { t } = useTranslation("community", { keyPrefix: "verdict" });
  const verdicts = useUnseenVerdicts();
  const told = useRef(new Set<string>());
  // It waits for any other notice, which may hold an Undo.
  const notices = useSelector(noticeCount$);
  useEffect(() => {
    const news = verdicts?.filter(({ id, status }) => !told.current.has(id + status)) ?? [];
    if (!news[0] || currentNotice()) return;
    for (const { id, status } of news) told.current.add(id + status);
    const { status, title, rejectReason: reason } = news[0];
    const one = t(status === "approved" ? "approved" : "rejected", { title, reason });
    const message = news.length > 1 ? t("several", { total: news.length }) : one;
    showNotice({ message, action: { label: t("open"), run: onOpen } });
    // If this fails, the next launch tells of them again.
    markSeen(news).catch(() => {});
  }, [verdicts, notices, onOpen, t]);
  return null;
}
