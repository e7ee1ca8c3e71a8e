import { readdirSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";

/** For each file or folder, what it imports, with one import statement that shows it. */
type Graph = Map<string, Map<string, string>>;

const SOURCE = /(?<!\.d)\.tsx?$/;
const NOT_SHIPPED = /(^|[\\/])(__tests__|testing)[\\/]/;
const PLATFORM = /\.(native|web)\.tsx?$/;
const BACKEND_FOLDER = /^backend\/src\/[^/]+\//;

/** Every import that runs as a module loads. Types and `import()` cannot make a circle. */
async function importsIn(root: string, folders: string[], platform: string): Promise<string[][]> {
  const files = folders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => SOURCE.test(name) && !NOT_SHIPPED.test(name))
      .filter((name) => (PLATFORM.exec(name)?.[1] ?? platform) === platform)
      .map((name) => `./${folder}/${name}`),
  );
  const contents = files.map((file) => `import ${JSON.stringify(file)};`).join("");
  const { metafile } = await build({
    absWorkingDir: root,
    stdin: { contents, resolveDir: root },
    bundle: true,
    write: false,
    metafile: true,
    logLevel: "error",
    format: "esm",
    packages: "external",
    external: ["*.json", "*.png"],
    resolveExtensions: [`.${platform}.tsx`, `.${platform}.ts`, ".tsx", ".ts"],
  });
  return Object.entries(metafile.inputs).flatMap(([from, { imports }]) =>
    imports
      .filter(({ external, kind }) => !external && kind !== "dynamic-import")
      .map(({ path }) => [from, path]),
  );
}

function graphOf(imports: string[][], nodeOf: (file: string) => string | undefined): Graph {
  const graph: Graph = new Map();
  for (const files of imports) {
    const [from, to] = files.map(nodeOf);
    if (!from || !to || from === to) continue;
    graph.set(from, (graph.get(from) ?? new Map()).set(to, files.join(" imports ")));
  }
  return graph;
}

function circlesOf(graph: Graph): string[] {
  const circles: string[] = [];
  const done = new Set<string>();
  function visit(node: string, trail: { node: string; because: string }[]): void {
    const start = trail.findIndex((step) => step.node === node);
    if (start >= 0)
      circles.push(
        trail
          .slice(start)
          .map(({ because }) => because)
          .sort()
          .join("\n"),
      );
    if (start >= 0 || done.has(node)) return;
    for (const [next, because] of graph.get(node) ?? []) visit(next, [...trail, { node, because }]);
    done.add(node);
  }
  for (const node of graph.keys()) visit(node, []);
  return circles;
}

/** Circles between files, and between the backend's folders. Each is its imports, one a line. */
export async function findCircles(root: string, folders: string[]): Promise<string[]> {
  const circles: string[] = [];
  for (const platform of ["native", "web"]) {
    const imports = await importsIn(root, folders, platform);
    circles.push(
      ...circlesOf(graphOf(imports, (file) => file)),
      ...circlesOf(graphOf(imports, (file) => BACKEND_FOLDER.exec(file)?.[0])),
    );
  }
  return [...new Set(circles)];
}
