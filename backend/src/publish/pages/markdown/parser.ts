import MarkdownIt, { type StateCore } from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import definitionLists from "markdown-it-deflist";
import footnote from "markdown-it-footnote";
import highlights from "markdown-it-mark";
import { LIMITS } from "../../limits";
import { LINE_ATTRIBUTE, LINE_MARK } from "../tree";
import { admonitions } from "./admonitions";
import { containers } from "./containers";
import { definitions } from "./definitions";
import { htmlBlocks } from "./htmlBlocks";
import { inlineSyntax } from "./inlineSyntax";
import { wholeTables } from "./tables";

export const markdown = new MarkdownIt({ html: true, linkify: true });

// Past its own limit the library drops text silently; ours refuses the page with a message.
Object.assign(markdown.options, { maxNesting: LIMITS.nesting + 10 });
markdown.linkify.set({ fuzzyLink: false });
// Addresses stay as typed until links are resolved, which also decides which are allowed.
markdown.normalizeLink = (address) => address;
markdown.validateLink = () => true;
markdown
  .use(footnote as unknown as typeof highlights)
  .use(cjkFriendly)
  .use(definitionLists)
  .use(highlights)
  .use(containers)
  .use(admonitions)
  .use(wholeTables)
  .use(htmlBlocks)
  .use(inlineSyntax)
  .use(definitions);
markdown.renderer.rules.footnote_anchor = () => "";
markdown.core.ruler.push("lines", noteLines);

/** Carries each block's line through the HTML, for messages. */
function noteLines({ tokens }: StateCore): void {
  let line = 1;
  for (const token of tokens) {
    if (token.map) line = token.map[0] + 1;
    if (token.type === "html_block")
      token.content = `<${LINE_MARK} ${LINE_ATTRIBUTE}=${line}>${token.content}`;
    else if (token.nesting >= 0 && token.tag) token.attrSet(LINE_ATTRIBUTE, line);
  }
}
