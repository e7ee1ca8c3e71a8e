import { parseAddress } from "./addresses";
import { parseDocument } from "./document";
import { safeHtml } from "./render";
import { openingPart, titleOf, underTitle } from "./split";
import { elementsIn } from "./tree";

/**
 * Markdown that belongs to no guide, such as an About page, in the form of `Page.html`. The
 * opening heading is the title. Only web, e-mail and `#anchor` links are kept, and no pictures.
 */
export function markdownToSafeHtml(source: string): { title: string; html: string } {
  const { heading, blocks } = openingPart(parseDocument("page.md", source).blocks);
  for (const node of elementsIn(blocks)) {
    const { href = "", alt = "" } = node.attributes;
    const address = parseAddress(href);
    if (node.tag === "img") Object.assign(node, { tag: "span", attributes: {}, children: [alt] });
    else if (address.kind === "web") node.attributes.href = address.url;
    else if (node.tag === "a" && !href.startsWith("#"))
      Object.assign(node, { tag: "span", attributes: {} });
    else if (node.anchors[0]) node.attributes.id ??= node.anchors[0];
  }
  return { title: titleOf(heading), html: safeHtml(underTitle(blocks)) };
}
