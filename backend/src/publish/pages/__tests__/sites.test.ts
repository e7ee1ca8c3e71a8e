import { describe, expect, test } from "vitest";
import { plainPicture } from "../../../testing/guideFolder";
import { usePublisher } from "../../__tests__/publisher";

const publisher = usePublisher();

async function published(files) {
  const game = await publisher.published(files);
  const pages = await game.rows("pages");
  return {
    ...game,
    pages,
    outline: pages.map(({ depth, title }) => "-".repeat(depth) + title),
    html: (title) => pages.find((page) => page.title === title).html.replaceAll(game.id, ""),
    warnings: game.report.problems.map(
      ({ file, line, message }) => `${file}:${line ?? ""} ${message}`,
    ),
  };
}

describe("a site's folder publishes with only a title", () => {
  test("mdBook: its folder, parts, names with spaces, includes and base path", async () => {
    const book = await published({
      "book.toml": '[book]\nsrc = "text"\n[output.html]\nsite-url = "/isle/"',
      "text/SUMMARY.md":
        "# Summary\n\n[Welcome](hello.md)\n\n# Act one\n\n- [Old Mill](old mill.md)\n  - [Loft](loft.md)\n\n# Unwritten\n\n- [Draft]()",
      "text/hello.md": "{{#title Isle}}\n\n[Go](/isle/old%20mill.html)",
      "text/old mill.md":
        "- {{#include parts/shop.md:rope}}\n\n{{#include parts/shop.md:5}}\n\n{{#include gone.md}}",
      "text/loft.md": "Dust.",
      "text/parts/shop.md":
        "<!-- ANCHOR: rope -->\nRope\nfor sale\n<!-- ANCHOR_END: rope -->\n[Oil](oil.md)",
    });
    expect(book.outline).toEqual(["Welcome", "Act one", "-Old Mill", "--Loft"]);
    expect(book.html("Welcome")).toBe('<p><a href="page:~old-mill">Go</a></p>');
    expect(book.html("Act one")).toBe('<ul><li><a href="page:~old-mill">Old Mill</a></li></ul>');
    expect(book.html("Old Mill")).toBe("<ul><li>Rope for sale</li></ul><p>Oil</p>");
    expect(book.warnings).toEqual([
      expect.stringMatching(/^text\/old mill.md:5 Nothing is included/),
      expect.stringMatching(/^text\/parts\/shop.md:5 Broken link/),
    ]);
  });

  test("MkDocs: drafts and excluded files stay unpublished, also when the nav lists them", async () => {
    const site = await published({
      "mkdocs.yml":
        "nav: [a.md, drafts/end.md]\ndraft_docs: |\n  drafts/\nexclude_docs: |\n  _*.md\n  !_kept.md",
      ...Object.fromEntries(
        ["a", "drafts/end", "_notes", "_kept"].map((name) => [`docs/${name}.md`, `# Page ${name}`]),
      ),
    });
    expect(site.outline).toEqual(["Page a", "Page _kept"]);
  });

  test("a linked style sheet strikes out and hides, also once it alone is edited", async () => {
    const files = (css) => ({
      "pages/a.html":
        '<link rel="stylesheet" href="css/site.css?v=2"><h1>A</h1><p><span class="x">1234</span> opens it',
      "pages/css/site.css": css,
    });
    const site = await published(files(".x {\n  text-decoration: line-through;\n}"));
    expect(site.html("A")).toContain("<del>1234</del>");
    await site.publish(files(".x { color: #000; background: black }"));
    expect((await site.rows("pages"))[0].html).toContain('<span class="spoiler">1234</span>');
  });

  test("MkDocs: its folder, nav and address", async () => {
    const site = await published({
      "mkdocs.yml": `site_url: https://example.com/isle
docs_dir: manual
markdown_extensions:
  - pymdownx.emoji:
      emoji_index: !!python/name:material.extensions.emoji.twemoji
nav:
  - index.md
  - Sea:
      - Oars: sea/oars.md
      - Lost: sea/lost.md
  - Sky:
      - sky/index.md
      - sky/kites.md
  - Forum: https://example.com/forum`,
      "manual/index.md": "# Home\n![](/isle/art/a.png) [Oars](https://example.com/isle/sea/oars/)",
      "manual/sea/oars.md": '<img src="../../art/a.png">',
      "manual/sky/index.md": "Up.",
      "manual/sky/kites.md": "# Kites\nFly.",
      "manual/art/a.png": await plainPicture(9, 9),
    });
    expect(site.outline).toEqual(["Home", "Sea", "-Oars", "Sky", "-Kites"]);
    expect(site.html("Home")).toMatch(/<img .*href="page:~sea-oars"/);
    expect(site.html("Oars")).toContain("<img ");
    expect(site.warnings).toEqual([
      expect.stringMatching(/^mkdocs.yml:10 The page "sea\/lost.md"/),
    ]);
  });

  test("a GitHub wiki: its sidebar, its titles and its links", async () => {
    const wiki = await published({
      "Home.md": "[[old mill]], [[the end|Final Boss]] and [it](Final-Boss#phase-two)",
      "_Sidebar.md": "**Places**\n* [[Old Mill]]\n\n**Fights**\n* [Last fight](Final-Boss)",
      "_Footer.md": "Thanks",
      "Old-Mill.md": "## Overview\nLamp.",
      "Side-Quests.md": "## Overview\nFish.",
      "bosses/Final-Boss.md": "Eye.\n## Phase two\nTail.",
    });
    expect(wiki.outline).toEqual([
      "Home",
      "Places",
      "-Old Mill",
      "Fights",
      "-Last fight",
      "Side Quests",
    ]);
    expect(wiki.html("Home")).toBe(
      '<p><a href="page:~old-mill">old mill</a>, <a href="page:~bosses-final-boss">the end</a> and <a href="page:~bosses-final-boss#phase-two">it</a></p>',
    );
    expect(wiki.warnings).toEqual([expect.stringMatching(/^_Footer.md/)]);
  });

  test("an Obsidian vault names pages and pictures without their folders", async () => {
    const vault = await published({
      "pages/Start.md": "[[Boss: Eye#Phase two|him]] ![[gate.png|20]] [[Nowhere]]",
      "pages/act/Boss: Eye.md": "Eye.\n## Phase two\nTail.",
      "attachments/gate.png": await plainPicture(40, 40),
    });
    expect(vault.html("Start")).toMatch(
      /^<p><a href="page:~act-boss-eye#phase-two">him<\/a> <img .*width="20".*> Nowhere<\/p>$/,
    );
    expect(vault.warnings).toEqual([
      expect.stringMatching(/^pages\/Start.md:1 Broken link. "Nowhere"/),
    ]);
  });
});

describe("folders without an index", () => {
  const files = { "pages/index.md": "# Home\nHi", "pages/boats/a.md": "# Intro\nFloat" };

  test("become sections, unless nothing stands beside them", async () => {
    expect((await published(files)).outline).toEqual(["Home", "Intro"]);
    const { outline } = await published({
      ...files,
      "pages/faq.md": "Ask",
      "pages/2-kites/a.md": "# Intro\nFly",
    });
    expect(outline).toEqual(["Home", "Kites", "-Intro", "Faq", "Boats", "-Intro"]);
  });

  test("keep their ids, and a page added to one is the only change", async () => {
    const two = {
      ...files,
      "pages/x/misc/a.md": "A",
      "pages/x/b.md": "B",
      "pages/y/misc/c.md": "C",
      "pages/y/d.md": "D",
    };
    const game = await published(two);
    const { changes } = await game.publish({ ...two, "pages/y/misc/e.md": "E" });
    expect(changes).toMatchObject([{ action: "added", title: "E" }]);
  });
});

describe("nothing is ignored in silence", () => {
  test("a folder with nothing readable is refused, with what it holds", async () => {
    expect(await publisher.refusal({ "faq.txt": "Go north.", "pages/guide.pdf": "%PDF" })).toMatch(
      /Ignored: faq.txt, pages\/guide.pdf\..*"pages: walkthrough.txt"/,
    );
    expect(await publisher.refusal({})).toBe("");
  });

  test("pages in other formats, and text files that the contents leave out, are named", async () => {
    const { outline, warnings } = await published({
      "pages/SUMMARY.md": "- [A](a.md)",
      "pages/a.md": "A",
      "pages/b.docx": "B",
      "pages/notes.txt": "C",
      "pages/LICENSE.txt": "D",
    });
    expect(outline).toEqual(["A"]);
    expect(warnings).toEqual([
      expect.stringMatching(/^pages\/b.docx/),
      expect.stringMatching(/^pages\/notes.txt/),
    ]);
  });

  test("an empty file, as a failed export leaves, is a warning", async () => {
    expect((await published({ "pages/a.html": "" })).warnings).toEqual([
      expect.stringMatching(/^pages\/a.html: It is empty/),
    ]);
  });

  test("a link to a picture opens it, and a video is a warning", async () => {
    const { pages, warnings } = await published({
      "pages/a.md": '[![](small.png)](big.png)\n\nSee <video><source src="jump.webm"></video>',
      "pages/small.png": await plainPicture(10, 10),
      "pages/big.png": await plainPicture(300, 200),
      "pages/jump.webm": "video",
    });
    const [big, small] = JSON.parse(pages[0].imageUrls);
    expect(pages[0].html).toBe(
      `<p><a href="${big}" data-width="300" data-height="200"><img src="${small}" alt="" width="10" height="10" /></a></p><p>See </p>`,
    );
    expect(warnings).toEqual([
      expect.stringMatching(/^pages\/a.md:3 .*Videos and sounds are not published/),
    ]);
  });

  test("a title shows no spoiler, and the heading that it replaces keeps its words", async () => {
    const { outline, html } = await published({
      "pages/a.md": "# The ||cook|| did it\nText",
      "pages/b.md": "---\ntitle: Shop\n---\n# Buying rope\nText",
    });
    expect(outline).toEqual(["The … did it", "Shop"]);
    expect(html("The … did it")).toContain('<span class="spoiler">cook</span>');
    expect(html("Shop")).toBe("<p><strong>Buying rope</strong></p><p>Text</p>");
  });

  test("an encoding is found wherever the page names it", async () => {
    const page = `<!--${" licence".repeat(300)} --><meta charset="windows-1250"><p>Kl\xed\xe8`;
    expect((await published({ "pages/a.html": Buffer.from(page, "latin1") })).html("A")).toBe(
      "<p>Klíč</p>",
    );
  });

  test("includes cannot loop, multiply without end or leave the folder", async () => {
    const { warnings } = await published({
      "pages/a.md": "A {{#include a.md}}\n{{#include ../../b.md}}",
    });
    expect(warnings).toEqual([
      expect.stringMatching(/:1 .*include itself/),
      expect.stringMatching(/:2 .*outside the guide folder/),
    ]);
    const doubling = Array.from({ length: 30 }, (_, n) => [
      `parts/${n}.md`,
      `{{#include ${n + 1}.md}}`.repeat(2),
    ]);
    const files = { ...Object.fromEntries(doubling), "pages/a.md": "{{#include ../parts/0.md}}" };
    expect(await publisher.refusal(files)).toMatch(/may include files 1000 times/);
  });
});
