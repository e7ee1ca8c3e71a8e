import type { Build } from "../build";
import { type PageTraits, pageTraits } from "../identity/pageRules";
import { keyOf } from "../parsedFiles";
import { type Problem, Problems } from "../problems";
import { type Draft, draftPages } from "./drafts";
import { plainText } from "./render";
import type { Chapter } from "./site/contents";
import type { Site } from "./site/site";
import { type Element, headingLevel, isElement, type Node } from "./tree";

/**
 * A page whose `blocks` hold only what depends on the rest of the guide or is depended on by it:
 * links, pictures, anchors, headings and steps. That is all that an unchanged file needs, until
 * one of those turns out differently.
 */
export interface Outline extends Draft {
  traits: PageTraits;
  /** Names the page as it stands now, with all that has been done to its `blocks`. */
  keyFor(kind: string, ...inputs: unknown[]): string;
  /** All of the page, with its outline in place. It may have to parse the file. */
  whole(): Element[];
}

interface Kept {
  pages: Omit<Outline, "document" | "keyFor" | "whole">[];
  warnings: Problem[];
}

/** What `draftPages` gives, without parsing a file that the last publish parsed. */
export function outlinePages(
  build: Build,
  site: Site,
  chapter: Chapter,
  isAlone: boolean,
): Outline[] {
  const { folder, parsed, problems } = build;
  const { source, ...line } = chapter;
  const files = source ? [source.file, ...source.included] : [];
  const hashes = files.map((file) => folder.hashOf(file));
  const key = keyOf("pages", site.root, site.file, isAlone, line, files, hashes);
  const own = new Problems();
  let drafts: Draft[] | undefined;
  const parse = (): Draft[] =>
    (drafts ??= draftPages({ ...build, problems: own }, site, chapter, isAlone));

  let kept = parsed.get<Kept>(key);
  try {
    kept ??= parsed.set(key, { pages: parse().map(keptPage), warnings: own.list });
  } finally {
    problems.adopt(kept?.warnings ?? own.list);
  }
  const document: Draft["document"] = {
    file: source?.file ?? "",
    locate: (node) => source?.placeOf(node.line) ?? { file: site.root },
  };
  return kept.pages.map((page, index) => {
    const outline = page.blocks.values();
    let whole: Element[] | undefined;
    return {
      ...page,
      document,
      keyFor: (kind, ...inputs) => keyOf(kind, key, index, page.blocks, inputs),
      whole: () =>
        (whole ??= (parse()[index]?.blocks ?? []).map((block) => withOutline(block, outline))),
    };
  });
}

function keptPage({ document, ...draft }: Draft): Kept["pages"][number] {
  const traits = pageTraits(draft.path, draft.title, plainText(draft.blocks));
  return { ...draft, traits, blocks: outlineOf(draft.blocks) };
}

/** `all`: with everything in it. `itself`: with only the outline of what is in it. */
function partInOutline(node: Element): "all" | "itself" | "none" {
  if (node.tag === "a" || node.tag === "img" || node.step || headingLevel(node)) return "all";
  return node.anchors.length > 0 || node.tag === "details" ? "itself" : "none";
}

function outlineOf(nodes: Node[]): Element[] {
  return nodes.flatMap((node): Element[] => {
    if (!isElement(node)) return [];
    const part = partInOutline(node);
    if (part === "all") return [structuredClone(node)];
    const children = outlineOf(node.children);
    return part === "itself"
      ? [{ ...node, attributes: { ...node.attributes }, children }]
      : children;
  });
}

/** Shares the outline's elements, so that later changes to them show too. */
function withOutline(node: Element, outline: Iterator<Node>): Element {
  const part = partInOutline(node);
  const own = part === "none" ? node : (outline.next().value as Element);
  if (part === "all") return own;
  const inner = part === "none" ? outline : own.children.values();
  const children = node.children.map((child) =>
    isElement(child) ? withOutline(child, inner) : child,
  );
  return { ...own, children };
}
