import { Parser } from "htmlparser2";

/** A narrower picture is an icon in a line of text. */
const LEAST_WIDTH = 200;

/** The first picture of an article that is no spoiler. */
export function leadPictureOf(html: string): string | null {
  let found: string | null = null;
  const hides: boolean[] = [];
  const parser = new Parser({
    onopentag(tag, { src, width, class: classes = "" }) {
      const hidden = !!hides.at(-1) || tag === "details" || classes.split(" ").includes("spoiler");
      hides.push(hidden);
      if (tag !== "img" || hidden || Number(width) < LEAST_WIDTH) return;
      found ??= src ?? null;
      parser.pause();
    },
    onclosetag: () => void hides.pop(),
  });
  if (html.includes("<img")) parser.write(html);
  return found;
}
