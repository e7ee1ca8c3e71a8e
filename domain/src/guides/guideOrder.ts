import type { Guide } from "../content/guide";
import { searchKey } from "../text/search";
import { sortKey } from "../text/sortKey";
import type { Entry } from "../listing/listing";

export const GUIDE_SORTS = ["updated", "title", "releaseDate", "publisher"] as const;
export type GuideSort = (typeof GUIDE_SORTS)[number];

/** Worked out when publishing, and again on the device for its cached rows. */
export interface GuideKeys {
  searchKey: string;
  titleKey: string;
  publisherKey: string;
}

/** Places travel in cursors, so a key counts only this far. */
const LONGEST_KEY = 200;

type Named = Pick<Guide, "title" | "publisher" | "otherNames">;

function namesOf({ title, publisher, otherNames = [] }: Named): string[] {
  return [title, publisher, ...otherNames];
}

export function guideKeys(guide: Named): GuideKeys {
  return {
    searchKey: searchKey(...namesOf(guide)),
    titleKey: sortKey(guide.title),
    publisherKey: sortKey(guide.publisher),
  };
}

/** Orders by each key in turn, and last by the id, so that no two rows tie. */
export function placeOf(keys: string[], id: string): string {
  // A tab sorts before anything that a key holds, so a key comes before those it begins.
  return [...keys.map((key) => key.slice(0, LONGEST_KEY)), id].join("\t");
}

function unknownLast(key: string): string {
  return key ? `0${key}` : "1";
}

function newestFirst(isoTime: string | null): string {
  const LATEST = 8.64e15;
  return unknownLast(isoTime ? String(LATEST - Date.parse(isoTime)) : "");
}

const LEADING_KEY: Record<GuideSort, (guide: Guide, keys: GuideKeys) => string> = {
  updated: (guide) => newestFirst(guide.contentUpdatedAt),
  title: () => "",
  releaseDate: (guide) => newestFirst(guide.releaseDate),
  publisher: (guide, keys) => unknownLast(guide.publisher && ` ${keys.publisherKey}`),
};

/** Guides that are level in the chosen order go by title. */
export function guideEntry(guide: Guide, sort: GuideSort, keys = guideKeys(guide)): Entry<Guide> {
  return {
    row: guide,
    texts: namesOf(guide),
    areNames: true,
    searchKey: keys.searchKey,
    place: placeOf([LEADING_KEY[sort](guide, keys), keys.titleKey], guide.id),
  };
}
