import { posix } from "node:path";
import ignore, { type Ignore } from "ignore";
import { parse as parseToml, TomlError } from "smol-toml";
import { z } from "zod";
import type { Build } from "../../build";
import * as field from "../../folder/fields";
import { joinPath, leavesFolder } from "../../folder/guideFolder";
import { readText } from "../../folder/text";
import { readYaml, type Settings } from "../../folder/yaml";
import type { GuideSettings } from "../../guideSettings";
import { LIMITS } from "../../limits";
import { Fault, type Place } from "../../problems";
import { PAGE_FILE } from "../vocabulary";

/** Where a guide's pages are, and what the tool that they were written for says about them. */
export interface Site {
  /** The pages folder. */
  root: string;
  /** Set when the guide is this one file. */
  file?: string;
  /** The setting that names the folder, where one does. */
  namedAt?: Place;
  /** Where the site is published: a whole address, or only its path. */
  address?: string;
  /** The `nav` of `mkdocs.yml`. */
  nav?: Pick<Settings<unknown>, "value" | "at">;
  /** The drafts and other files that the site itself leaves out, by their paths from `root`. */
  withheld?: Ignore;
  /** A GitHub wiki titles its pages by their files, and links to them from any folder. */
  isWiki: boolean;
}

type Generated = Omit<Site, "isWiki">;

const MkDocs = field.group(
  {
    docsDir: field.text.default("docs"),
    siteUrl: field.text.optional().catch(undefined),
    nav: z.unknown().optional(),
    excludeDocs: z.string().optional(),
    draftDocs: z.string().optional(),
  },
  true,
);
const Book = z.object({
  book: z.object({ src: z.string().optional() }).optional().catch(undefined),
  output: z
    .object({ html: z.object({ "site-url": z.string() }) })
    .optional()
    .catch(undefined),
});

export function siteOf(build: Build, { value, at }: GuideSettings): Site {
  const { folder } = build;
  const generated = mdBook(build) ?? mkDocs(build);
  const hasPages = (root: string): boolean => folder.under(root, PAGE_FILE).length > 0;
  const hasMenu = (root: string): boolean =>
    ["SUMMARY.md", "_Sidebar.md", "Home.md"].some((name) => folder.find(posix.join(root, name)));
  const unnamed = (): string =>
    hasPages("pages")
      ? "pages"
      : (generated?.root ?? [".", "docs", "wiki"].find(hasMenu) ?? "pages");
  const path = value.pages ? joinPath(".", value.pages) : unnamed();
  const own = generated?.root.toLowerCase() === path.toLowerCase() ? generated : undefined;
  const namedAt = value.pages ? at("pages") : own?.namedAt;
  if (leavesFolder(path)) throw new Fault(namedAt ?? at(), folder.whyMissing(path, ["."]));

  const file = folder.find(path);
  if (file && PAGE_FILE.test(file)) return { root: posix.dirname(file), file, isWiki: false };
  const has = (name: string): boolean => !!folder.find(posix.join(path, name));
  const isWiki =
    has("Home.md") &&
    !has("SUMMARY.md") &&
    !own &&
    (path === "." || has("_Sidebar.md") || has("_Footer.md"));
  return { ...own, root: path, namedAt, isWiki };
}

export function isWithheld({ root, withheld }: Site, file: string): boolean {
  const path = posix.relative(root, file);
  return !leavesFolder(path) && !!withheld?.ignores(path);
}

function mdBook({ folder }: Build): Generated | undefined {
  const file = folder.find("book.toml");
  if (!file) return undefined;
  try {
    const { book, output } = Book.parse(parseToml(readText(folder, file, LIMITS.yamlBytes)));
    return {
      root: joinPath(".", book?.src ?? "src"),
      namedAt: { file },
      address: output?.html["site-url"],
    };
  } catch (error) {
    if (!(error instanceof TomlError)) throw error;
    throw new Fault({ file, line: error.line }, `${error.message.split("\n")[0]}.`);
  }
}

function mkDocs(build: Build): Generated | undefined {
  const file = build.folder.find("mkdocs.yml") ?? build.folder.find("mkdocs.yaml");
  if (!file) return undefined;
  const { value, at } = readYaml(build, file, MkDocs);
  return {
    root: joinPath(".", value.docsDir),
    namedAt: at("docsDir"),
    address: value.siteUrl,
    withheld: ignore().add(`${value.excludeDocs ?? ""}\n${value.draftDocs ?? ""}`),
    nav: value.nav ? { value: value.nav, at: (...path) => at("nav", ...path) } : undefined,
  };
}
