import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import sharp from "sharp";
import { ROOT } from "../run";
import { writeFonts } from "./writeFonts";

const ICON_SIZES = [192, 512];
const FONT_RULES = "</style>";

/** Adds what the page needs before the app: its fonts, its icons and its one inline script. */
export async function finishPage(folder: string): Promise<void> {
  const fonts = await writeFonts(folder);
  const { outputFiles } = await build({
    entryPoints: [join(ROOT, "frontend/src/platform/beforeApp.web.ts")],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome90"],
    define: { PAGE_FONTS: JSON.stringify(fonts.latin.filter(({ weight }) => weight !== "600")) },
  });
  const script = outputFiles[0]!.text;

  const page = join(folder, "index.html");
  const html = await readFile(page, "utf8");
  // In the head they are asked for before a drawing has arrived. They still run after it.
  const deferred = /<script src="[^"]*" defer><\/script>/g;
  await writeFile(
    page,
    html
      .replace(deferred, "")
      .replace(FONT_RULES, fonts.css + FONT_RULES)
      .replace("</head>", `${html.match(deferred)?.join("")}</head>`)
      .replace("</body>", () => `<script>${script}</script></body>`),
  );

  // The server's policy allows these two inline scripts, and no other, by their hashes.
  const bridge = await readFile(join(ROOT, "frontend/generated/page.bridge.json"), "utf8");
  const hashes = [
    (JSON.parse(bridge) as { hash: string }).hash,
    `sha256-${createHash("sha256").update(script).digest("base64")}`,
  ];
  await writeFile(join(folder, "script-hashes.txt"), hashes.join("\n"));

  for (const size of ICON_SIZES) {
    await sharp(join(ROOT, "frontend/assets/icon.png"))
      .resize(size)
      .png({ palette: true })
      .toFile(join(folder, `icon-${size}.png`));
  }
}
