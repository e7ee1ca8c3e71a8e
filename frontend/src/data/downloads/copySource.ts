import type { QueryFunction, UseQueryOptions } from "@tanstack/react-query";
import { useMemo } from "react";
import { isOffline, isServerFault } from "../api/client";
import { online$ } from "../api/connection";
import { usePersonalQuery } from "../api/queries";
import { queryKeyOf } from "../api/queryKey";
import type { PageSource } from "../reader/pageSource";
import { type Download, useDownload } from "./records";

type CopyReader = typeof import("./readCopy");

/** Whether the server has been heard to hold other pages than the copy does. */
export function useOutdated(guideId: string, copy: Download["copy"] | undefined): boolean {
  const { data } = usePersonalQuery(
    "GET /api/guides/:id/download/edition",
    { params: { id: guideId } },
    { keep: true, enabled: !!copy },
  );
  return !!copy && !!data && data.edition !== copy.edition;
}

/**
 * Puts the guide's download, if there is one, in front of the server, so that a weak signal costs
 * no wait. An outdated copy stands behind the server instead.
 */
export function useCopySource(guideId: string, server: PageSource): PageSource {
  const { id, userId, copy } = useDownload(guideId) ?? {};
  const outdated = useOutdated(guideId, copy);
  const edition = copy?.edition;

  return useMemo(() => {
    if (!id || !edition) return server;
    const own = { id, edition };

    function either<Value>(
      { queryKey, queryFn }: UseQueryOptions<Value>,
      read: (reader: CopyReader) => Promise<Value | undefined>,
    ): UseQueryOptions<Value> {
      const fromCopy = (): Promise<Value | undefined> =>
        import("./readCopy").then(read).catch(() => undefined);
      return {
        queryKey: queryKeyOf("download", { ...own, outdated, of: queryKey }, userId ?? null),
        async queryFn(context) {
          const fromServer = async (): Promise<Value> => (queryFn as QueryFunction<Value>)(context);
          if (!outdated || !online$.peek()) return (await fromCopy()) ?? fromServer();
          return fromServer().catch(async (error: unknown) => {
            const outOfReach = isOffline(error) || isServerFault(error);
            return (outOfReach && (await fromCopy())) || Promise.reject(error);
          });
        },
      };
    }

    return {
      contents: either(server.contents, (reader) => reader.readContents(own)),
      playthrough: either(server.playthrough, (reader) => reader.readPlaythrough(own)),
      page: (pageId) => either(server.page(pageId), (reader) => reader.readPage(own, pageId)),
      search: (query) => either(server.search(query), (reader) => reader.searchCopy(own, query)),
      find: (place, revision) =>
        either(server.find(place, revision), (reader) => reader.findInCopy(own, place)),
    };
  }, [server, id, userId, edition, outdated]);
}
