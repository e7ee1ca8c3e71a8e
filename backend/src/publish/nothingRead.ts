import type { Build } from "./build";
import { countInWords } from "./limits";

const MOST_NAMED = 8;

/** For a folder that gave no content. One that holds only its settings and cover announces a game. */
export function refuseIgnoredFiles({ folder, problems }: Build): void {
  const read = new Set(folder.filesRead());
  const ignored = folder.under(".", /./).filter((file) => !read.has(file));
  if (ignored.length === 0 || problems.failed) return;
  const more = ignored.length - MOST_NAMED;
  const names =
    ignored.slice(0, MOST_NAMED).join(", ") + (more > 0 ? ` and ${countInWords(more)} more` : "");
  problems.error(
    { file: "guide.yaml" },
    `Nothing in this folder can be published. Ignored: ${names}. Put Markdown, HTML or .txt pages in "pages", or name their folder or file here, as in "pages: walkthrough.txt".`,
  );
}
