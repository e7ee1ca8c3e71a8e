import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { modulesOf, SCRIPTS, writeScript } from "./exportedScripts";

const SHARED_TAG = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
/** The chunks that a visit soon needs. Shared code is grouped by which of them use it. */
const EARLY = ["TokenProvider", "PickerMenu", "GuideOverviewScreen", "ReaderScreen", "MapScreen"];

/**
 * The export gathers all code that two lazy screens share into one chunk, and loads it before the
 * first screen. This cuts it into parts, and lists in the page which of them each chunk needs:
 * see `startUp.web.ts`.
 */
export async function splitSharedChunk(folder: string): Promise<void> {
  const page = join(folder, "index.html");
  const html = await readFile(page, "utf8");
  const [tag, sharedUrl = ""] = SHARED_TAG.exec(html) ?? [];
  if (!tag) throw new Error(`${page} names no shared chunk.`);
  const read = async (url: string): Promise<ReturnType<typeof modulesOf>> =>
    modulesOf(await readFile(join(folder, url), "utf8"));
  const shared = new Map((await read(sharedUrl)).map((module) => [module.id, module]));

  const needs = new Map<string, Set<number>>();
  for (const name of await readdir(join(folder, SCRIPTS))) {
    if (html.includes(name)) continue;
    const imports = (await read(SCRIPTS + name)).flatMap((module) => module.imports);
    const needed = new Set(imports.filter((id) => shared.has(id)));
    for (const id of needed) {
      for (const next of shared.get(id)!.imports) if (shared.has(next)) needed.add(next);
    }
    needs.set(name, needed);
  }

  const early = EARLY.map((chunk) => {
    const [, needed] = [...needs].find(([name]) => name.startsWith(`${chunk}-`)) ?? [];
    if (!needed) throw new Error(`The export has no chunk named ${chunk}.`);
    return needed;
  });
  const groups = new Map<string, number[]>();
  for (const id of shared.keys()) {
    const users = early.map((needed) => needed.has(id)).join();
    groups.set(users, [...(groups.get(users) ?? []), id]);
  }
  const parts = await Promise.all(
    [...groups.values()].map(async (ids) => {
      const code = ids.map((id) => shared.get(id)!.code).join("");
      return { ids, url: await writeScript(folder, "shared", code) };
    }),
  );

  const table = {
    parts: parts.map(({ url }) => url),
    // By name without its hash, which keeps the page short. Chunks of one name pool their needs.
    needs: {} as Record<string, number[]>,
  };
  for (const [name, needed] of needs) {
    const key = name.replace(/-\w+\.js$/, "");
    const own = parts.flatMap(({ ids }, index) => (ids.some((id) => needed.has(id)) ? index : []));
    table.needs[key] = [...new Set([...(table.needs[key] ?? []), ...own])];
  }
  const meta = `<meta name="shared-chunks" content='${JSON.stringify(table)}'>`;
  await writeFile(page, html.replace(tag, "").replace("</head>", `${meta}</head>`));
  await rm(join(folder, sharedUrl));
}
