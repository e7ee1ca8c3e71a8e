import { pageText } from "@ggr/domain/reader/pageText";
import { foldLetters } from "@ggr/domain/text/fold";
import { diffArrays } from "diff";
import { append } from "../directory";
import { wordsIn } from "../identity/pageRules";

/** A page as some release drew it. */
export interface Drawing {
  title: string;
  html: string;
}

/** Words on each side of a difference that say where in the source it is. */
const CONTEXT = 4;
/** Words of markup, such as an address or a table's attributes, that may part two drawn words. */
const LONGEST_MARKUP = 80;
/** No release draws this many of a page's words differently. */
const MOST_DIFFERENCES = 3000;

const TOP_HEADING = /^# (.*)|^(.+)\n=+$|<h1[^>]*>(.{0,500}?)<\/h1>/im;

function wordsOf(text: string): string[] {
  return wordsIn(foldLetters(text));
}

/** A page's file as it is written now, markup and all. */
export class PageSource {
  private readonly words: string[];
  private readonly heading: string[];
  private readonly places = new Map<string, number[]>();

  constructor(
    readonly file: string,
    readonly text: string,
  ) {
    // Entities are read, and tags left as they are.
    this.words = wordsOf(pageText(text.replace(/[<>]/g, " ")).text);
    const [, ...forms] = TOP_HEADING.exec(text) ?? [];
    this.heading = wordsOf(pageText(forms.join("")).text);
    this.words.forEach((word, place) => append(this.places, word, place));
  }

  /** Whether these words are written in this order, with nothing but markup's room between. */
  says([first, ...rest]: string[]): boolean {
    if (first === undefined) return true;
    return (this.places.get(first) ?? []).some((start) => {
      let place = start;
      return rest.every((word) => {
        const next = this.words.slice(place + 1, place + 2 + LONGEST_MARKUP).indexOf(word);
        place += next + 1;
        return next >= 0;
      });
    });
  }

  /** The same for a stretch of a drawing, between its neighbours. Those may be the drawing's own. */
  saysAt(drawn: string[], start: number, end: number): boolean {
    const written = (words: string[]): string[] => words.filter((word) => this.places.has(word));
    return this.says([
      ...written(drawn.slice(Math.max(0, start - CONTEXT), start)),
      ...drawn.slice(start, end),
      ...written(drawn.slice(end, end + CONTEXT)),
    ]);
  }

  /** A release may show the file's top heading on the page, or leave it to the title. */
  belowHeading({ html }: Drawing): string[] {
    const words = wordsOf(pageText(html).text);
    const { heading } = this;
    return heading.every((word, place) => words[place] === word)
      ? words.slice(heading.length)
      : words;
  }

  /** Whether the page has words, and its opening ones are from here. */
  opens({ html }: Drawing): boolean {
    const opening = wordsOf(pageText(html).text).slice(0, 2 * CONTEXT);
    return opening.length > 0 && this.says(opening);
  }
}

type Stretch = [start: number, end: number];

function differences(was: string[], now: string[]): Record<"lost" | "gained", Stretch[]> | null {
  const parts = diffArrays(was, now, { maxEditLength: MOST_DIFFERENCES });
  if (!parts) return null;
  const lost: Stretch[] = [];
  const gained: Stretch[] = [];
  let [inWas, inNow] = [0, 0];
  for (const { added, removed, count } of parts) {
    if (removed) lost.push([inWas, inWas + count]);
    if (added) gained.push([inNow, inNow + count]);
    if (!added) inWas += count;
    if (!removed) inNow += count;
  }
  return { lost, gained };
}

function addresses({ html }: Drawing, attribute: "src" | "href"): Set<string> {
  const found = html.matchAll(new RegExp(` ${attribute}="([^"#]+)`, "g"));
  return new Set([...found].map(([, address = ""]) => address.replaceAll("&amp;", "&")));
}

function onlyIn(these: Set<string>, those: Set<string>): string[] {
  return [...these].filter((value) => !those.has(value));
}

/** Releases differ in which they take for the title: the file's name, a heading or a menu's line. */
function wasRetitled(was: string[], now: string[], body: string[], source: PageSource): boolean {
  if (was.join() === now.join() || source.says(was)) return false;
  const wasFileName = wordsOf(source.file).join().includes(was.join());
  return !wasFileName || (source.says(now) && !body.join().includes(now.join()));
}

/**
 * Whether an editor changed a page between two drawings by different releases. The earlier source
 * is not at hand, so each difference is held against the present one. Words that have gone from the
 * page but are still written there are markup that is now understood. Words that have come and are
 * not written there are the new drawing's own, such as a label. All else is news to players.
 *
 * `wasWarnedOf` says that the earlier release could not draw all of the file.
 */
export function wasEdited(
  was: Drawing,
  now: Drawing,
  source: PageSource,
  wasWarnedOf: boolean,
): boolean {
  const title = wordsOf(was.title);
  const [before, after] = [source.belowHeading(was), source.belowHeading(now)];
  if (wasRetitled(title, wordsOf(now.title), wordsOf(pageText(was.html).text), source)) return true;
  const found = differences(before, after);
  if (!found) return true;
  const lost = found.lost.map((stretch) => before.slice(...stretch));
  const gained = found.gained.map((stretch) => after.slice(...stretch));
  // The same letters may be parted in other places, as "103" is when it becomes "10³".
  const isReparted = (words: string[]): boolean =>
    gained.some((others) => others.join("") === words.join("") && others.join() !== words.join());
  const shownElsewhere = [title, ...lost].flat().join("");
  const deleted = found.lost.some(
    (stretch, index) => !source.saysAt(before, ...stretch) && !isReparted(lost[index]!),
  );
  const written = found.gained.some(
    (stretch, index) =>
      source.saysAt(after, ...stretch) && !shownElsewhere.includes(gained[index]!.join("")),
  );
  if (deleted || written) return true;

  const pictures = [addresses(was, "src"), addresses(now, "src")] as const;
  const mayBeNewlyDrawn = wasWarnedOf || lost.length > 0;
  return (
    onlyIn(...pictures).length > 0 ||
    (onlyIn(pictures[1], pictures[0]).length > 0 && !mayBeNewlyDrawn) ||
    onlyIn(addresses(was, "href"), addresses(now, "href")).some(
      (address) => !source.text.includes(address),
    )
  );
}
