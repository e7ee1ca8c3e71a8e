import { describe, expect, test } from "vitest";
import { plainPicture } from "../../testing/guideFolder";
import { markdownToSafeHtml } from "../pages/standalone";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();

async function htmlOf(source, file = "pages/a.md") {
  const game = await publisher.published({ [file]: source });
  return (await game.rows("pages"))[0].html;
}

async function outline(files) {
  const game = await publisher.published(files);
  return (await game.rows("pages")).map(({ depth, title }) => "-".repeat(depth) + title);
}

describe("markup", () => {
  test.each([
    ["> [!TIP]\n> Duck.", '<aside class="callout callout-tip"><p>Duck.</p></aside>'],
    [
      "::: warning Mind\nGap\n:::",
      '<aside class="callout callout-warning"><p><strong>Mind</strong></p><p>Gap</p></aside>',
    ],
    [
      "::: spoiler End\nShe lives.\n:::",
      "<details><summary>End</summary><p>She lives.</p></details>",
    ],
    [
      "It is ||the *cook*||, a || b",
      '<p>It is <span class="spoiler">the <em>cook</em></span>, a || b</p>',
    ],
    ["```\n+-+\n\n| |  <x>\n```", "<pre><code>+-+\n\n| |  &lt;x&gt;</code></pre>"],
    [
      "|a|\n|-:|\n|1|",
      '<table><thead><tr><th align="right">a</th></tr></thead><tbody><tr><td align="right">1</td></tr></tbody></table>',
    ],
    ["Type /give <player> now", "<p>Type /give &lt;player&gt; now</p>"],
    ["旗帜\n玩家 and\nmore", "<p>旗帜玩家 and more</p>"],
    [
      "Hi\n\n#### Deep {#own}\n\n###### Deeper",
      '<p>Hi</p><h2 id="deep">Deep</h2><h3 id="deeper">Deeper</h3>',
    ],
    [
      '<iframe src="https://www.youtube.com/embed/abc"></iframe>',
      '<p><a href="https://www.youtube.com/watch?v=abc">Watch the video</a></p>',
    ],
    [
      "![Map](https://example.com/m.png){.wide}",
      '<p><a href="https://example.com/m.png">Map</a></p>',
    ],
    ["---\ndir: rtl\nlang: ar\n---\nمرحبا", '<p dir="rtl" lang="ar">مرحبا</p>'],
  ])("%j", async (source, html) => expect(await htmlOf(source)).toBe(html));

  test("nothing that runs, submits or styles survives", async () => {
    const html = await htmlOf(
      `<head><style>p{}</style></head><nav>Menu</nav><script>alert(1)</script>
       <div onclick="x()" style="color:red">Stay <a href=" jAva&#9;script:x()">here</a>
       <img src=x onerror=x()><svg onload=x()><a href="data:text/html,x">y</a></svg></div>
       <form action="/x"><input value="v"><button>Go</button></form><p title='"><b>'>&lt;i&gt;</p>`,
      "pages/a.html",
    );
    expect(html.replace(/\s/g, "")).toBe("<p>Stayhere</p><p>&lt;i&gt;</p>");
  });

  test("an HTML page is decoded as it declares", async () => {
    const page = Buffer.from('<meta charset="windows-1252"><p>Caf\xe9</p>', "latin1");
    expect(await htmlOf(page, "pages/a.html")).toBe("<p>Café</p>");
  });

  test("Markdown outside a guide keeps only web and anchor links", () => {
    expect(
      markdownToSafeHtml("# About\n[a](https://example.com) [b](javascript:x) ![c](c.png)"),
    ).toEqual({
      title: "About",
      html: '<p><a href="https://example.com/">a</a> b c</p>',
    });
  });
});

describe("contents", () => {
  test("without a summary: natural order, and a folder's index holds its pages", async () => {
    expect(
      await outline({
        "pages/10-end.md": "No heading",
        "pages/2-town/shop.md": "---\ntitle: The shop\n---\n# Other",
        "pages/2-town/README.md": "# Town",
        "pages/index.html": "<title>Welcome</title><p>Hello",
      }),
    ).toEqual(["Welcome", "Town", "-The shop", "10 end"]);
  });

  test("a summary orders, names and nests; drafts are skipped and unlisted pages follow", async () => {
    expect(
      await outline({
        "pages/SUMMARY.md": "- [Zed](z.md)\n  - [Draft]()\n    - [Bee](b.md)\n- [Gone](x.md)",
        "pages/a.md": "# Unlisted",
        "pages/b.md": "# B",
        "pages/z.md": "# Z",
      }),
    ).toEqual(["Zed", "-Bee", "Unlisted"]);
  });

  test("one file is split into chapters, long ones further, and its links follow", async () => {
    const long = `<p>${"word ".repeat(25_000)}</p>`;
    const game = await publisher.published({
      "guide.yaml": "title: T\npages: all.html",
      "all.html": `<h1>Book</h1><a href="#two">2</a> <a href="#spot">s</a>
        <div><h2>One</h2><p id="spot">Here</p></div>
        <div id="two"><h2>Two</h2><h3>A</h3>${long}<h3>B</h3>${long}</div>`,
    });
    const pages = await game.rows("pages");
    expect(pages.map(({ title, depth }) => title + depth)).toEqual([
      "Book0",
      "One0",
      "Two0",
      "A1",
      "B1",
    ]);
    expect(pages[0].html).toBe(
      `<p><a href="page:${game.id}~two">2</a> <a href="page:${game.id}~one#spot">s</a></p>`,
    );
    expect(pages[1].html).toBe('<p id="spot">Here</p>');
  });
});

describe("links and pictures", () => {
  test("resolve as documentation generators resolve them, and reach other content", async () => {
    const game = await publisher.published({
      ...GRID,
      "maps/m/a.csv": "id,x,y\nk1,1,1",
      "items.csv": "name\nOld Key",
      "checklists/all-keys.csv": "marker\nk1",
      "art/a b+c.png": await plainPicture(3200, 100),
      "pages/sub/b.md": "# B\n## The End",
      "pages/sub/a.md": `[1](b.md#the-end) [2](/sub/b.html) [3](?id=sub/b) [4](B) [5](marker:m/k1)
        [6](<item:old key>) [7](checklist:all-keys) ![p](art/a%20b+c.png)`,
    });
    const [{ html, imageUrls }] = await game.rows("pages");
    expect(
      [...html.matchAll(/href="(.*?)"/g)].map(([, href]) => href.replace(game.id, "")),
    ).toEqual([
      "page:~sub-b#the-end",
      "page:~sub-b",
      "page:~sub-b",
      "page:~sub-b",
      "marker:~m~k1",
      "item:~old-key",
      "checklist:~all-keys",
    ]);
    expect(html).toContain(
      `<img src="${JSON.parse(imageUrls)[0]}" alt="p" width="1600" height="50" />`,
    );
    const mentions = publisher
      .context()
      .db.selectFrom("pageMentions")
      .selectAll()
      .where("gameId", "=", game.id);
    expect(await mentions.execute()).toHaveLength(3);
    expect(game.report.problems).toEqual([]);
  });

  test("what is broken is a warning with its line, and stays as text", async () => {
    const game = await publisher.published({
      "pages/a.md":
        "---\ntitle: A\n---\n[one](no.md)\n\n![two](../../../secret.png)\n\n[three](no.md) [four](marker:x)",
    });
    expect(game.report.problems.map(({ line, message }) => `${line} ${message}`)).toEqual([
      expect.stringMatching(/^4 .*not in the guide folder/),
      expect.stringMatching(/^6 .*outside the guide folder/),
      expect.stringMatching(/^8 .*not in the guide folder/),
      expect.stringMatching(/^8 .*no marker "x"/),
    ]);
    expect((await game.rows("pages"))[0].html).toBe("<p>one</p><p>two</p><p>three four</p>");
  });
});

test("updates give the row its videos and its latest score, and summaries hide spoilers", async () => {
  const game = await publisher.published({
    "updates/a.md": "---\nkind: review\ndate: 2024-01-01\nscore: 6\n---\n# Early\nRough.",
    "updates/b.md":
      "---\nkind: Review\ntitle: Again\ndate: 2024/2/1\nscore: 8.5\n---\n||He dies.||\n\nBetter.",
    "updates/2024-03-01-run.md": "---\nkind: video\nurl: https://example.com/v\n---",
  });
  expect(game.report.guide).toMatchObject({ hasReview: true, reviewScore: 8.5, videoCount: 1 });
  expect(await game.records("articles")).toMatchObject([
    { kind: "video", date: "2024-03-01" },
    { title: "Early", html: "<p>Rough.</p>" },
    { date: "2024-02-01", summary: "Better." },
  ]);
});
