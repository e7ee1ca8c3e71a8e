import type { InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import { STORED_ROUTES, type StoredRoute } from "@ggr/domain/downloads/storedRoutes";
import { ownerOf } from "@ggr/domain/ids";
import { findPlace } from "@ggr/domain/reader/findPlace";
import i18next from "i18next";
import { ApiError } from "../api/client";
import { EARNED_FILE, readJson } from "./folders";
import { contentsOf, pageBody, storedAnswer } from "./readCopy";
import type { Readable } from "./records";
import { searchCopy } from "./searchCopy";

/** Gives undefined for what the copy does not have, and null for a locked extra. */
type Reader<Key extends RouteKey> = (
  copy: Readable,
  input: InputOf<Key>,
) => Promise<ResponseOf<Key> | null | undefined>;

const asStored =
  (route: StoredRoute): Reader<StoredRoute> =>
  (copy, { params }) =>
    storedAnswer(copy, route, params.id);

/** How a download answers each route that it can. */
const READERS: { [Key in RouteKey]?: Reader<Key> } = {
  ...Object.fromEntries(STORED_ROUTES.map((route) => [route, asStored(route)])),

  async "GET /api/markers/:id"(copy, { params: { id } }) {
    const marker = await storedAnswer(copy, "GET /api/markers/:id", id);
    if (marker !== undefined) return marker;
    const map = await storedAnswer(copy, "GET /api/maps/:id", ownerOf(id));
    return map?.isExtra && !copy.copy.extras ? null : undefined;
  },

  "GET /api/games/:id/achievement-progress": (copy) => readJson(copy.id, EARNED_FILE),

  "GET /api/guides/:id/pages": async (copy) => ({ items: await contentsOf(copy) }),

  async "GET /api/pages/:id"(copy, { params }) {
    const entry = (await contentsOf(copy)).find(({ id }) => id === params.id);
    if (!entry) return undefined;
    const body = await pageBody(copy, entry);
    return { ...entry, ...body, guideId: copy.guide.id, screenshotGroup: null };
  },

  "GET /api/games/:id/search": (copy, { query }) =>
    searchCopy(copy, query?.q ?? "", query?.reached),

  async "GET /api/guides/:id/place"(copy, { query }) {
    const { pageId = "", anchor = "", title = "", order = 1, near } = query ?? {};
    const neighbourIds = near ? near.split(" ") : [];
    return findPlace(
      {
        contents: await contentsOf(copy),
        html: async (entry) => (await pageBody(copy, entry)).html,
      },
      { pageId, anchor, title, order, neighbourIds },
    );
  },
};

/** Undefined when the copy has no answer. Refuses a locked extra as the server does. */
export async function readFromCopy<Key extends RouteKey>(
  copy: Readable,
  key: Key,
  input: InputOf<Key>,
): Promise<ResponseOf<Key> | undefined> {
  const answer = await (READERS[key] as Reader<Key> | undefined)?.(copy, input);
  if (answer === null) throw new ApiError("locked", i18next.t("downloads:locked"), 403);
  return answer;
}
