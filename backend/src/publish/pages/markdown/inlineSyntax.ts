import type { MarkdownIt, StateInline } from "markdown-it";
import { oneLine, stemOf } from "../../names";
import { WIKI_ATTRIBUTE } from "../tree";
import { PICTURE_FILE } from "../vocabulary";

const WIKI_LINK = /(!?)\[\[([^[\]|\s][^[\]|]{0,300})(?:\\?\|([^[\]]{0,300}))?\]\](?!\()/y;
const ATTRIBUTES = /\{:?\s*(?:[.#]|[\w-]+=)[^{}]{0,500}\}/y;
/** An address with spaces in it, up to its title or its closing bracket. */
const SPACED_ADDRESS =
  /<([^<>]{1,500})>|([^\s()<>"'](?:[^()<>"]|\([^()<>]{0,50}\)){0,500}?\.[a-z0-9]{2,8}(?:#[^\s()]*)?)(?=\s*\)|\s+["'])/iy;

export function inlineSyntax(parser: MarkdownIt): void {
  parser.inline.ruler.before("link", "wiki_link", wikiLink);
  parser.inline.ruler.before("link", "attributes", attributes);
  parser.inline.ruler.before("emphasis", "times_sign", timesSign);

  // CommonMark ends an address at a space, but editors name their files with spaces.
  const strict = parser.helpers.parseLinkDestination;
  parser.helpers = {
    ...parser.helpers,
    parseLinkDestination(text, start, max) {
      const result = strict(text, start, max);
      const isWhole = result.ok && /^\s*(?:[)"']|$)/.test(text.slice(result.pos, result.pos + 40));
      const isInline = /\(\s*$/.test(text.slice(Math.max(0, start - 40), start));
      const [written, ...address] =
        (!isWhole && isInline && matchAt(SPACED_ADDRESS, text, start, max)) || [];
      if (!written) return result;
      return { ok: true, pos: start + written.length, str: oneLine(address.join("")) };
    },
  };
}

function matchAt(
  pattern: RegExp,
  text: string,
  start: number,
  max: number,
): RegExpExecArray | null {
  pattern.lastIndex = start;
  const match = pattern.exec(text);
  return pattern.lastIndex <= max ? match : null;
}

/** `[[Page]]`, `[[Page#Heading|words]]` and `![[picture.png|300]]`. */
function wikiLink(state: StateInline, silent: boolean): boolean {
  const [whole, embeds, ...parts] = matchAt(WIKI_LINK, state.src, state.pos, state.posMax) ?? [];
  const [target = "", words = ""] = parts.map((part) => oneLine(part ?? "").replace(/\\$/, ""));
  // Looking ahead inside a link's text, the library would take this for a link within a link.
  if (!whole || silent) return false;
  state.pos += whole.length;
  // The reader has contents of its own.
  if (/^_?toc_?$/i.test(target)) return true;
  const address = (name: string): string =>
    name
      .split("#")
      .map((part) => encodeURIComponent(part))
      .join("#");
  const isWeb = /^https?:\/\//.test(target);
  if (PICTURE_FILE.test(target) && (embeds || !words || words.startsWith("alt="))) {
    const width = /^\d+/.exec(words)?.[0];
    const picture = state.push("wiki_picture", "img", 0);
    picture.attrs = [
      ["src", isWeb ? target : address(target)],
      [WIKI_ATTRIBUTE, ""],
    ];
    picture.attrPush(
      width ? ["width", width] : ["alt", words.replace(/^alt=/, "") || stemOf(target)],
    );
    return true;
  }
  state.push("link_open", "a", 1).attrs = [
    ["href", isWeb ? target : address(target)],
    [WIKI_ATTRIBUTE, words && (/^https?:\/\//.test(words) ? words : address(words))],
  ];
  state.push("text", "", 0).content = words || target.replace(/^#/, "").replaceAll("#", " › ");
  state.push("link_close", "a", -1);
  return true;
}

/** `{width=300 .spoiler}` straight after a picture or a link. */
function attributes(state: StateInline, silent: boolean): boolean {
  const last = state.tokens.at(-1);
  const isTag = last?.type === "html_inline" && /^<(img|\/a)\b/i.test(last.content);
  if (silent || state.pending || !(isTag || last?.tag === "img" || last?.type === "link_close"))
    return false;
  const [whole] = matchAt(ATTRIBUTES, state.src, state.pos, state.posMax) ?? [];
  if (!whole) return false;
  // At the end of a task they are the step's settings.
  const endsTask = state.pos + whole.length === state.src.length && /^\[[ xX]\]\s/.test(state.src);
  if (endsTask && last?.type === "link_close" && !whole.startsWith("{:")) return false;
  state.pos += whole.length;
  const owner =
    last?.type === "link_close" ? state.tokens.findLast(({ type }) => type === "link_open") : last;
  const width = /\bwidth="?(\d+)(?:px)?(?![\d%])/.exec(whole)?.[1];
  if (width) owner?.attrSet("width", width);
  if (/\.spoiler\b/.test(whole)) owner?.attrSet("class", "spoiler");
  return true;
}

/** `2*3*4` is a product, which as emphasis would read 234. */
function timesSign(state: StateInline, silent: boolean): boolean {
  const { src, pos } = state;
  if (src[pos] !== "*" || !/^(?:[\d)]\*[\w(]|[\w)]\*[\d(])$/.test(src.slice(pos - 1, pos + 2)))
    return false;
  if (!silent) state.pending += "*";
  state.pos++;
  return true;
}
