import { posix } from "node:path";
import type { Build } from "../../build";
import { naturalOrder } from "../../folder/guideFolder";
import { readable, stemOf, withoutExtension } from "../../names";
import { UNREAD_FILE } from "../../warningKinds";
import { FURNITURE } from "../remarks";
import type { SiteMap } from "../siteMap";
import { INDEX_FILE, PAGE_FILE, TEXT_FILE } from "../vocabulary";
import { readSource, type Source } from "./includes";
import { type ContentsLine, readMenu } from "./menus";
import { isWithheld, type Site } from "./site";

/** A page with its text, or a section, which has none. */
export interface Chapter extends ContentsLine {
  source?: Source;
}

/** What a wiki or Docsify draws around every page. */
const SURROUND = /(^|\/)_(sidebar|footer|header|navbar|coverpage|404)\.md$/i;
/** Text files that lie beside pages for other reasons. */
const NO_PAGE =
  /(^|\/)(licen[cs]e|copying|copyright|notice|source|ofl|robots|humans|ads|llms|requirements|cmakelists)[^/]*\.txt$/i;
const OTHER_FORMAT =
  /\.(docx?|odt|rtf|pdf|epub|mdx|rst|a(scii)?doc|textile|org|(media)?wiki|creole)$/i;

/** Reads the pages, in reading order. */
export async function readChapters(build: Build, site: Site, siteMap: SiteMap): Promise<Chapter[]> {
  const { folder, problems } = build;
  const menu = site.file ? undefined : readMenu(build, site, siteMap);
  const listed = (site.file ? [{ file: site.file, depth: 0 }] : (menu?.lines ?? [])).filter(
    ({ file }) => !file || !isWithheld(site, file),
  );
  const seen = new Set([menu?.file, ...listed.map(({ file }) => file)]);
  const unlisted = site.file ? [] : unlistedFiles(build, site, seen, !!menu);

  const files = [...listed.flatMap(({ file }) => file ?? []), ...unlisted];
  folder.budget.spend("pages", files.length, { file: site.root });
  const read = await problems.each(files, (file) => readSource(build, file, site.root));
  const sources = new Map(read.map((source) => [source.file, source]));
  const included = new Set(read.flatMap((source) => source.included));
  const rest = inPathOrder(
    unlisted.filter((file) => !included.has(file)),
    site,
    !menu,
  );
  // A wiki opens at its home page, which its sidebar need not name.
  const isHome = ({ file = "" }: ContentsLine): boolean =>
    site.isWiki && /^home$/i.test(stemOf(file));
  const lines: ContentsLine[] = [
    ...rest.filter(isHome),
    ...listed,
    ...rest.filter((line) => !isHome(line)),
  ];
  return withoutEmptySections(lines).flatMap((line): Chapter[] => {
    if (!line.file) return [line];
    const title = line.title || (site.isWiki ? readable(stemOf(line.file)) : undefined);
    return sources.has(line.file) ? [{ ...line, title, source: sources.get(line.file) }] : [];
  });
}

function unlistedFiles(
  { folder, problems }: Build,
  site: Site,
  seen: Set<unknown>,
  hasMenu: boolean,
): string[] {
  const { root } = site;
  const under = (pattern: RegExp): string[] =>
    folder
      .under(root, pattern)
      .filter((file) => !isWithheld(site, file))
      .filter((file) => !seen.has(file) && !(root === "." && /^(updates|maps)\//i.test(file)));
  const pages = under(PAGE_FILE).filter((file) => !NO_PAGE.test(file));
  const stems = new Set([...seen, ...pages].map((file) => withoutExtension(String(file))));
  for (const file of under(OTHER_FORMAT).filter((each) => !stems.has(withoutExtension(each)))) {
    problems.warn(
      { file },
      "Pages are read from Markdown, HTML and .txt files. Save it as one of those.",
      UNREAD_FILE,
    );
  }
  return pages.filter((file) => {
    if (SURROUND.test(file)) {
      problems.warn({ file }, "It surrounds the site's pages, and is no page itself.", FURNITURE);
    } else if (hasMenu && TEXT_FILE.test(file)) {
      problems.warn({ file }, "To publish this text file, add it to the contents.", UNREAD_FILE);
    } else return true;
    return false;
  });
}

/**
 * A folder's README or index, or a page named like the folder, comes first and holds the rest. A
 * folder without one becomes a section, after the pages beside it unless it is numbered.
 */
function inPathOrder(files: string[], { root }: Site, hasSections: boolean): ContentsLine[] {
  const pages: { file?: string; steps: string[] }[] = files.map((file) => {
    const steps = withoutExtension(root === "." ? file : file.slice(root.length + 1)).split("/");
    return { file, steps: INDEX_FILE.test(file) ? steps.slice(0, -1) : steps };
  });
  const pathsTo = (steps: string[]): string[] =>
    steps.map((_, end) => steps.slice(0, end + 1).join("/"));
  const parents = new Set(pages.map(({ steps }) => steps.join("/")));
  const paths = new Set(pages.flatMap(({ steps }) => pathsTo(steps)));
  const held = new Map<string, number>();
  for (const path of paths) held.set(posix.dirname(path), (held.get(posix.dirname(path)) ?? 0) + 1);
  // A folder with nothing beside it divides nothing.
  const sections = new Set(
    [...paths].filter(
      (path) => hasSections && !parents.has(path) && (held.get(posix.dirname(path)) ?? 0) > 1,
    ),
  );
  for (const path of sections) pages.push({ steps: path.split("/") });

  const isLate = (steps: string[], at: number): number =>
    Number(!/^\d/.test(steps[at] ?? "") && sections.has(steps.slice(0, at + 1).join("/")));
  return pages
    .sort((a, b) => {
      const at = a.steps.findIndex((step, index) => step !== b.steps[index]);
      if (at < 0 || at === b.steps.length) return a.steps.length - b.steps.length;
      return (
        isLate(a.steps, at) - isLate(b.steps, at) ||
        naturalOrder(a.steps[at] ?? "", b.steps[at] ?? "")
      );
    })
    .map(({ file, steps }) => ({
      file,
      title: file ? undefined : readable(steps.at(-1)?.replace(/^\d+[-_. ]+(?=.)/, "") ?? ""),
      depth: pathsTo(steps)
        .slice(0, -1)
        .filter((path) => parents.has(path) || sections.has(path)).length,
    }));
}

function withoutEmptySections(lines: ContentsLine[]): ContentsLine[] {
  const kept: ContentsLine[] = [];
  for (const line of lines.toReversed()) {
    if (line.file || (kept.at(-1)?.depth ?? 0) > line.depth) kept.push(line);
  }
  return kept.reverse();
}
