import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isFound } from "../../data/progress/ticks";
import { useVeil } from "../../data/spoilers/horizon";

interface Titled {
  id: string;
  title: string;
}

export interface VeiledTitles {
  /** What stands in for a title. */
  standIn: string;
  hidesPage(id: string | null): boolean;
  hidesMarker(id: string): boolean;
  /** A copy to show, and never to store. */
  page<Page extends Titled>(page: Page): Page;
}

/** Titles as "Hide what's ahead" lets them be shown. While that is loading, none is. */
export function useVeiledTitles(gameId: string): VeiledTitles {
  const standIn = useTranslation("search").t("veiled");
  const veil = useVeil(gameId);
  return useMemo(() => {
    const hidesPage = (id: string | null): boolean => veil?.hidesPage(id) ?? true;
    return {
      standIn,
      hidesPage,
      hidesMarker: (id) => (veil?.hidesMarker(id) ?? true) && !isFound(id),
      page: (page) => (hidesPage(page.id) ? { ...page, title: standIn } : page),
    };
  }, [standIn, veil]);
}
