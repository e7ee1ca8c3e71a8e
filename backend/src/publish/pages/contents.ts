import { posix } from "node:path";
import type { Build } from "../build";
import { naturalOrder } from "../folder/guideFolder";
import { readText } from "../folder/text";
import { LIMITS } from "../limits";
import { oneLine, withoutExtension } from "../names";
import { parseAddress } from "./addresses";
import { parseDocument } from "./document";
import { findPageFile, INDEX_FILE, PAGE_FILE } from "./siteMap";
import { type Element, isElement, textIn } from "./tree";

export interface ContentsLine {
  file: string;
  depth: number;
  /** From the summary. */
  title?: string;
}

/** The page files under a folder, in reading order. */
export function listPageFiles(build: Build, root: string): ContentsLine[] {
  const summary = build.folder.find(posix.join(root, "SUMMARY.md"));
  const listed = summary ? readSummary(build, summary, root) : [];
  const seen = new Set([summary, ...listed.map(({ file }) => file)]);
  const unlisted = build.folder
    .under(root, PAGE_FILE)
    .filter((file) => !seen.has(file) && !(root === "." && /^updates\//i.test(file)));
  return [...listed, ...inPathOrder(unlisted, root)];
}

function readSummary({ folder, problems }: Build, summary: string, root: string): ContentsLine[] {
  const source = readText(folder, summary, LIMITS.pageBytes);
  const document = parseDocument(summary, source, source);
  const lines = new Map<string, ContentsLine>();

  /** True when the link adds a page. */
  const add = (link: Element, depth: number): boolean => {
    const href = link.attributes.href ?? "";
    const address = parseAddress(href);
    if (address.kind !== "file" || !address.path) return false;
    const file = findPageFile(folder, address.path, [root, "."]);
    if (!file) {
      const cause = folder.whyMissing(address.path, [root, "."]);
      problems.warn(() => document.locate(href), `The page ${cause}`);
    }
    if (!file || file === summary || lines.has(file)) return false;
    lines.set(file, { file, depth, title: oneLine(textIn(link.children)) });
    return true;
  };
  /** Lines under a draft or a plain label take its place, so that no level is skipped. */
  const visit = (node: Element, depth: number): boolean => {
    if (node.tag === "a") return add(node, depth);
    let added = false;
    for (const child of node.children.filter((each) => isElement(each))) {
      const nests = added && node.tag === "li" && (child.tag === "ul" || child.tag === "ol");
      const adds = visit(child, depth + Number(nests));
      added ||= adds && child.tag !== "ul" && child.tag !== "ol";
    }
    return added;
  };
  for (const block of document.blocks) visit(block, 0);
  return [...lines.values()];
}

/** A folder's README or index, or a page named like the folder, comes first and holds the rest. */
function inPathOrder(files: string[], root: string): ContentsLine[] {
  const pages = files.map((file) => {
    const steps = withoutExtension(root === "." ? file : file.slice(root.length + 1)).split("/");
    return { file, steps: INDEX_FILE.test(file) ? steps.slice(0, -1) : steps };
  });
  const parents = new Set(pages.map(({ steps }) => steps.join("/")));
  return pages
    .sort((a, b) => {
      const at = a.steps.findIndex((step, index) => step !== b.steps[index]);
      if (at < 0) return a.steps.length - b.steps.length;
      return naturalOrder(a.steps[at] ?? "", b.steps[at] ?? "");
    })
    .map(({ file, steps }) => ({
      file,
      depth: steps.filter((_, end) => end > 0 && parents.has(steps.slice(0, end).join("/"))).length,
    }));
}
