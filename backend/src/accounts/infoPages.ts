import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { notFound } from "../http/refusal";
import { PACKAGE_ROOT } from "../packageFiles";

/** In the package and, for the operator's own pages, in `DATA_DIR`. */
const INFO_FOLDER = "info";
const NAMES = ["about", "team", "privacy", "terms"];

interface InfoPage {
  title: string;
  html: string;
}

const rendered = new LRUCache<string, InfoPage>({
  max: NAMES.length,
  fetchMethod: async (source) =>
    (await import("../publish/pages/standalone")).markdownToSafeHtml(source),
});

/** Read on every call, so that an edit shows without a restart. */
export async function infoPage({ settings }: Context, name: string): Promise<InfoPage> {
  if (!NAMES.includes(name)) throw notFound("page");
  const [own, packaged] = [settings.DATA_DIR, PACKAGE_ROOT].map((root) =>
    join(root, INFO_FOLDER, `${name}.md`),
  );
  const bytes = await readFile(existsSync(own!) ? own! : packaged!);
  return rendered.forceFetch(new TextDecoder().decode(bytes));
}
