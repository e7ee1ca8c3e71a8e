import type { DrawnAddress } from "@ggr/domain/site/drawing";
import { encode as escape } from "html-entities";

const TITLE = /<title>[^<]*<\/title>/;
const SUMMARY = /<meta name="description"[^>]*>/;
const ROOT = '<div id="root">';
const APP_ICON = "/icon-512.png";

/** The website's page, with what is known of one address. */
export function fillPage(shell: string, origin: string, drawn: DrawnAddress): string {
  const { standing, title, summary, picture, canonical, drawing } = drawn;
  const meta = (key: "name" | "property", name: string, content: string): string =>
    `<meta ${key}="${name}" content="${escape(content)}">`;
  const head = [
    `<title>${escape(title)}</title>`,
    meta("name", "description", summary),
    standing === "listed"
      ? `<link rel="canonical" href="${escape(origin + canonical)}">`
      : meta("name", "robots", "noindex"),
    meta("property", "og:type", "website"),
    meta("property", "og:title", title),
    meta("property", "og:description", summary),
    meta("property", "og:image", origin + (picture ?? APP_ICON)),
    meta("property", "og:url", origin + canonical),
    meta("name", "twitter:card", "summary"),
  ].join("");
  // Replaced through functions, since a `$` in a title would otherwise be read as a pattern.
  const page = shell
    .replace("</head>", (end) => (drawing?.styles ?? "") + end)
    .replace(SUMMARY, "")
    .replace(TITLE, () => head);
  if (!drawing) return page;
  return page
    .replace(/<noscript>[^<]*<\/noscript>/, "")
    .replace(ROOT, () => `<div id="first-page">${drawing.body}</div>${ROOT}`);
}
