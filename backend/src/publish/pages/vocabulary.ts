function words(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

export const MARKUP_FILE = /\.(md|markdown|x?html?)$/i;
export const TEXT_FILE = /\.txt$/i;
export const PAGE_FILE = /\.(md|markdown|x?html?|txt)$/i;
export const INDEX_FILE = /(^|\/)(readme|_?index)\.[a-z]+$/i;
export const PICTURE_FILE = /\.(png|jpe?g|webp|gif|avif|tiff?|svg)$/i;

export const BLOCKS = words(`p h1 h2 h3 h4 h5 h6 ul ol li dl dt dd blockquote aside pre hr details
  summary figure figcaption table caption thead tbody tfoot tr th td`);

export const INLINES = words(`a img br span strong em u del ins mark small sub sup code kbd abbr q
  bdi bdo ruby rt rp`);

export const VOID = words("img br hr");

/** Blocks whose loose text is wrapped in paragraphs. */
export const SECTIONS = words("blockquote aside details figure");

/** Blocks that hold only other blocks, so that white space in them means nothing. */
export const FRAMES = words("ul ol dl table thead tbody tfoot tr");

/** Layout that is dissolved, leaving its content as blocks. */
export const WRAPPERS = words(`html body div section article main header footer center address
  hgroup form fieldset`);

export const MEDIA = words("iframe video audio embed object");

/** Removed with everything inside. */
export const DROPPED = words(`head title script style noscript template link meta base nav dialog
  button input select textarea option datalist svg canvas map area colgroup col source track
  param applet frame frameset noframes noembed annotation`);

/** Elements that mean the same as another. */
export const SYNONYMS = new Map(
  Object.entries({
    b: "strong",
    i: "em",
    cite: "em",
    dfn: "em",
    var: "em",
    s: "del",
    strike: "del",
    tt: "code",
    samp: "code",
    menu: "ul",
    xmp: "pre",
    legend: "p",
    acronym: "abbr",
  }),
);

const UNWRAPPED = words(
  "font big label picture time wbr nobr data math spoiler tg-spoiler rb blink marquee",
);

export function isHtmlTag(tag: string): boolean {
  const sets = [BLOCKS, INLINES, WRAPPERS, MEDIA, DROPPED, SYNONYMS, UNWRAPPED];
  return sets.some((set) => set.has(tag));
}

export const CALLOUT_KINDS = new Map(
  Object.entries({
    note: "note",
    info: "note",
    important: "note",
    tip: "tip",
    hint: "tip",
    warning: "warning",
    caution: "warning",
    danger: "warning",
  }),
);

/** The attributes that survive besides `id`, `dir`, `lang` and our own classes. */
export const ATTRIBUTES: Record<string, string[]> = {
  a: ["href", "title"],
  img: ["src", "alt", "title", "width", "height"],
  abbr: ["title"],
  ol: ["start", "reversed", "type"],
  th: ["colspan", "rowspan", "scope", "align"],
  td: ["colspan", "rowspan", "align"],
};

/** Scripts that are written without spaces, where a wrapped line is not a gap between words. */
export const UNSPACED = String.raw`[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]`;
