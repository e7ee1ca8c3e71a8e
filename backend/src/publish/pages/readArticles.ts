import { Article } from "@ggr/domain/content/article";
import type { Build } from "../build";
import * as field from "../folder/fields";
import { storable } from "../folder/text";
import { FILE_RULES, namedTraits } from "../identity/namedRules";
import { oneLine, readable, slug, stemOf } from "../names";
import { Fault } from "../problems";
import { Linker, type Targets } from "./links";
import { openFile } from "./openFile";
import { plainText, safeHtml } from "./render";
import { readSource } from "./site/includes";
import type { SiteMap } from "./siteMap";
import { openingPart, titleOf, underTitle, withoutTitle } from "./split";
import { type Element, elementsIn } from "./tree";
import { MARKUP_FILE } from "./vocabulary";

const SUMMARY_LENGTH = 200;

const FrontMatter = field.group(
  {
    kind: field.oneOf(Article.shape.kind.options).default("news"),
    title: field.title.optional(),
    date: field.date.optional(),
    score: field.number
      .refine((score) => score >= 0 && score <= 10, "must be from 0 to 10.")
      .optional(),
    url: field.webAddress.optional(),
    lang: field.text.optional(),
    dir: field.text.optional(),
  },
  true,
);

export async function readArticles(
  build: Build,
  siteMap: SiteMap,
  targets: Targets,
): Promise<Article[]> {
  const { folder, problems, gameId } = build;
  const linker = new Linker(build, siteMap, targets);
  const claimants = await problems.each(folder.under("updates", MARKUP_FILE), async (file) => {
    folder.budget.spend("pages", 1, { file });
    const { front, document } = openFile(build, readSource(build, file, "updates"), FrontMatter);
    const { value, at } = front;
    const date = value.date ?? field.date.safeParse(stemOf(file).slice(0, 10)).data;
    if (!date) throw new Fault(at(), 'An update needs a "date", such as 2024-03-09.');
    if (value.kind === "video" && !value.url) throw new Fault(at(), 'A video needs a "url".');

    const opening = openingPart(document.blocks);
    const title = value.title || titleOf(opening.heading) || readable(stemOf(file));
    const blocks = underTitle(
      titleOf(opening.heading) === title ? withoutTitle(opening, title) : document.blocks,
    );
    siteMap.add(file, "", [], blocks);
    await linker.link(document, "", blocks);
    const text = oneLine(plainText(blocks));
    return {
      traits: namedTraits(value.kind, title, file, text),
      wanted: () => slug(stemOf(file)),
      article: {
        kind: value.kind,
        title,
        date,
        score: value.score ?? null,
        url: value.url ?? null,
        summary: summaryOf(blocks),
        html: safeHtml(blocks),
      },
    };
  });
  return build.ledger
    .assign(gameId, "articles", claimants, FILE_RULES)
    .map(([id, { article }]) => ({ id, gameId, ...article }));
}

/** The opening paragraphs, cut at a word. A list shows it, so it has nothing hidden or struck out. */
function summaryOf(blocks: Element[]): string {
  const open = blocks.filter(
    (block) =>
      block.tag === "p" &&
      !elementsIn([block]).some(
        ({ tag, attributes }) => tag === "del" || attributes.class === "spoiler",
      ),
  );
  const text = oneLine(plainText(open));
  if (text.length <= SUMMARY_LENGTH) return text;
  return `${storable(text.slice(0, SUMMARY_LENGTH)).replace(/ \S*$/, "")}…`;
}
