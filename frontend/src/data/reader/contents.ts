import type { PageEntry } from "@ggr/domain/content/page";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { usePageSource } from "./usePageSource";

const itemsOf = ({ items }: { items: PageEntry[] }): PageEntry[] => items;

/** A guide's contents in reading order, kept on the device for use offline. */
export function useContents(guideId: string, enabled = true): UseQueryResult<PageEntry[]> {
  return useQuery({ ...usePageSource(guideId).contents, enabled, select: itemsOf });
}
