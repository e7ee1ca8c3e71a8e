const ITEM_OR_LINK = /<(?:li|a) [^<>]*>/g;
const TICK_ID = / (?:data-step="|data-tick="|href="marker:)([^"]+)"/g;
const MARKER_LINK = /<a [^<>]*?href="marker:([^"]+)"/g;

/** The ids of all that a published page draws as ticked or not: its steps and linked markers. */
export function tickIdsIn(html: string): string[] {
  return (html.match(ITEM_OR_LINK) ?? []).flatMap((tag) =>
    Array.from(tag.matchAll(TICK_ID), ([, id]) => id ?? ""),
  );
}

/** The markers that a published page links to, each once, in reading order. */
export function markerIdsIn(html: string): string[] {
  return [...new Set(Array.from(html.matchAll(MARKER_LINK), ([, id]) => id ?? ""))];
}

export type PageLink =
  /** `pageId` is null for a link within the page. */
  | { kind: "page"; pageId: string | null; fragment: string }
  | { kind: "marker" | "item" | "checklist"; id: string }
  | { kind: "outside"; url: string };

/** Reads a link of a published page. Null for anything that publishing would not have written. */
export function parseLink(href: string): PageLink | null {
  if (/^(https?:\/\/|mailto:)/i.test(href)) return { kind: "outside", url: href };
  const [, pageId = null, fragment] = /^(?:page:([^#]+))?(?:#(.*))?$/s.exec(href) ?? [];
  if (pageId !== null || fragment !== undefined) {
    return { kind: "page", pageId, fragment: fragment ?? "" };
  }
  const [, kind, id] = /^(marker|item|checklist):(.+)$/.exec(href) ?? [];
  return id ? { kind: kind as "marker" | "item" | "checklist", id } : null;
}
