const BLOCKS =
  "aside blockquote br caption dd details div dl dt figcaption figure h1 h2 h3 h4 h5 h6 hr li ol p pre section summary table tr ul";

const BREAKS = new Map<string, string>([
  ...BLOCKS.split(" ").map((tag) => [tag, "\n"] as const),
  ["td", " "],
  ["th", " "],
]);

/** What parts an element's text from the text around it. Nothing does, for most. */
export function breakAt(tag: string): string | undefined {
  return BREAKS.get(tag);
}
