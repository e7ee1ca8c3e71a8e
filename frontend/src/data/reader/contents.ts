import type { PageEntry } from "@ggr/domain/content/page";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";

const itemsOf = ({ items }: { items: PageEntry[] }): PageEntry[] => items;

/** A guide's published contents in reading order, kept on the device for use offline. */
export function useContents(guideId: string, enabled = true): UseQueryResult<PageEntry[]> {
  const params = { id: guideId };
  return useQuery({
    ...publicQuery("GET /api/guides/:id/pages", { params }, { keep: true, enabled }),
    select: itemsOf,
  });
}
