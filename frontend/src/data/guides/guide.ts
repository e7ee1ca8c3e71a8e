import type { Guide } from "@ggr/domain/content/guide";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import { ownDownload } from "../downloads/records";
import { latestRows, savedPages } from "../listing/savedRows";

/** Starts from the guide's browse row or its download, so it shows at once and offline. */
export function useGuide(id = ""): UseQueryResult<Guide> {
  return useQuery({
    ...publicQuery("GET /api/guides/:id", { params: { id } }, { keep: true, enabled: id !== "" }),
    initialData: () =>
      latestRows(savedPages<Guide>("GET /api/guides", ({ q }) => !q)).find(
        (row) => row.id === id,
      ) ?? ownDownload(id)?.guide,
    initialDataUpdatedAt: 0,
  });
}
