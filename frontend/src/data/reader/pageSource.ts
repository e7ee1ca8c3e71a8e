import type { Page, PageEntry } from "@ggr/domain/content/page";
import type { Playthrough } from "@ggr/domain/content/playthrough";
import { hashText } from "@ggr/domain/hash";
import type { FoundPlace, SoughtPlace } from "@ggr/domain/reader/findPlace";
import type { FramePage } from "@ggr/domain/reader/frameMessages";
import type { UseQueryOptions } from "@tanstack/react-query";
import { absoluteUrl } from "../api/client";
import { publicQuery } from "../api/queries";
import { queryKeyOf } from "../api/queryKey";
import { pagePicture } from "../downloads/pictures";
import { readRoute } from "../downloads/source";

/** A page with the pictures it needs, ready for the frame. */
export type ReadyPage = Page & FramePage;

/**
 * How a guide's pages are read, as options for `useQuery`. A page that the guide does not have
 * fails with an `ApiError` of status 404, and one that is out of reach with the code `offline`.
 */
export interface PageSource {
  contents: UseQueryOptions<{ items: PageEntry[] }>;
  playthrough: UseQueryOptions<Playthrough>;
  page(id: string): UseQueryOptions<ReadyPage>;
  /** Where a place from another edition is. `revision` is its page's today, if it has one. */
  find(place: SoughtPlace, revision?: string): UseQueryOptions<FoundPlace>;
}

/** Pictures that the server sends as the page comes to them. */
export function servedImages(urls: readonly string[]): FramePage["images"] {
  return Object.fromEntries(urls.map((url) => [url, absoluteUrl(url)]));
}

export function pageSource(guideId: string): PageSource {
  const params = { id: guideId };
  return {
    contents: publicQuery("GET /api/guides/:id/pages", { params }, { keep: true }),
    playthrough: publicQuery("GET /api/games/:id/playthrough", { params }, { keep: true }),
    page: (id) => ({
      queryKey: queryKeyOf("ready page", { params: { id } }, null),
      async queryFn({ signal }) {
        const page = await readRoute("GET /api/pages/:id", { params: { id } }, { signal });
        const key = `${id} ${hashText(page.html)} ${page.title}`;
        const images = await Promise.all(
          page.imageUrls.map(async (url) => [url, await pagePicture(guideId, url)] as const),
        );
        return { ...page, key, images: Object.fromEntries(images) };
      },
    }),
    find({ pageId, anchor, title, order, neighbourIds }, revision) {
      const query = { pageId, anchor, title, order, near: neighbourIds.join(" ") };
      return {
        queryKey: queryKeyOf("found place", { params, query, revision }, null),
        queryFn: ({ signal }) =>
          readRoute("GET /api/guides/:id/place", { params, query }, { signal }),
      };
    },
  };
}
