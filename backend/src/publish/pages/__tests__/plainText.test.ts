import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { usePublisher } from "../../__tests__/publisher";
import { titleOf } from "../split";
import { elementsIn, headingLevel, textIn } from "../tree";
import { drawn, RUNS, withWords } from "./drawn";

const publisher = usePublisher();

const PROSE = `Leave the harbour by the north gate and follow the cliff path until it forks at
the broken signpost, where the keeper's dog is waiting with a lamp in its mouth.`;

const oneLine = (text) => text.replace(/\s+/g, " ").trim();
const blocksOf = (source) => drawn(source, "a.txt").blocks;
const outlineOf = (source) =>
  blocksOf(source)
    .filter(headingLevel)
    .map((node) => "-".repeat(headingLevel(node) - 1) + titleOf(node));
const original = (nodes) =>
  nodes
    .map((node) =>
      typeof node === "string" ? node : (node.attributes["data-raw"] ?? original(node.children)),
    )
    .join("");
/** Each block's tag, with the lines that a phone shows. */
const shapeOf = (source) =>
  blocksOf(source).map(({ tag, children }) =>
    tag === "ul"
      ? children.map((item) => oneLine(textIn([item])))
      : tag === "pre"
        ? tag
        : oneLine(textIn(children)),
  );

describe("headings", () => {
  test.each([
    ["underlined", (title) => `${title}\n${"~".repeat(title.length)}`],
    ["between rules", (title) => `${"=".repeat(79)}\n${" ".repeat(30)}${title}\n${"=".repeat(79)}`],
    [
      "boxed",
      (title) =>
        `+${"-".repeat(20)}+\n|${" ".repeat(20)}|\n|${`   ${title}`.padEnd(20)}|\n+${"-".repeat(20)}+`,
    ],
    ["flanked", (title) => `-=-=[ ${title} ]=-=-`],
    ["with a code", (title, index) => `${title.padEnd(60)}[WLK0${index}]`],
    ["after a code", (title, index) => `[WLK0${index}] ${title}`],
    [
      "with columns",
      (title) => `${"-".repeat(60)}\n  ${title}        Chests: 3\n${"-".repeat(60)}`,
    ],
    ["spaced out", (title) => `${[...title].join(" ")}\n${"=".repeat(30)}`],
    ["standing alone", (title) => `\n${title}`],
  ])("%s give clean titles", (_, draw) => {
    const titles = ["The Harbour", "Old Mill", "Lighthouse"];
    expect(
      outlineOf(titles.map((title, index) => `${draw(title, index)}\n\n${PROSE}\n`).join("\n")),
    ).toEqual(titles);
  });

  test("inside a drawing are found by the table of contents", () => {
    const titles = ["1.0.0  Start", "2.0.1  Harbour", "2.0.2  Old Mill"];
    const oar = (title) =>
      `   ____________________________  __\n  <  ${title.padEnd(25)}>==|__>\n   ~~~~~~~~~~~~~~~~~~~~~~~~~~~~  ''`;
    const source = `${titles.join("\n")}\n${titles.map((title) => `${oar(title)}\n${PROSE}\n`).join("")}`;
    expect(outlineOf(source)).toEqual(titles.map(oneLine));
  });

  test("nest by their numbers, and by how they are drawn", () => {
    const numbered = [
      "1.0 Basics",
      "1.1 Moving",
      "2.0 Route",
      "2.1 Harbour",
      "2.1.1 Pier",
      "2.2 Mill",
    ];
    expect(outlineOf(numbered.map((title) => `${title}\n\n${PROSE}\n`).join("\n"))).toEqual([
      "1.0 Basics",
      "-1.1 Moving",
      "2.0 Route",
      "-2.1 Harbour",
      "--2.1.1 Pier",
      "-2.2 Mill",
    ]);
    expect(
      outlineOf(
        `Route\n=====\n\nPier\n----\n${PROSE}\n\nMill\n----\n${PROSE}\n\nItems\n=====\n${PROSE}`,
      ),
    ).toEqual(["Route", "-Pier", "-Mill", "Items"]);
  });

  test.each([
    ["short steps", "1. Go north\n\n2. Take the lamp\n\n3. Rest"],
    ["a table's header", "Item      Cost\n--------------\nRope        10"],
    ["a boxed table", "------------\n|   Shop   |\n------------\n| Rope | 5 |\n------------"],
    ["a room on a map", "+------+\n| Hall |\n+------+\n|      |\n+------+"],
    ["a sentence over a rule", `${PROSE}\n\nThat is all there is.\n${"-".repeat(79)}`],
  ])("%s is none", (_, source) => expect(outlineOf(source)).toEqual([]));
});

describe("text", () => {
  test.each([
    ["wrapped prose reflows", PROSE, [oneLine(PROSE)]],
    [
      "short lines stay apart",
      "Crabs leave these:\nShell - sells well.\nClaw - opens jars.",
      [["Crabs leave these:", "Shell - sells well.", "Claw - opens jars."]],
    ],
    [
      "an item's wrapped lines join",
      `- ${PROSE.replace("\n", "\n  ")}\n- Rest.`,
      [[`- ${oneLine(PROSE)}`, "- Rest."]],
    ],
    [
      "full lines that start alike stay apart",
      [1, 2]
        .map(
          (n) =>
            `Day ${n}: row out past the reef, drop the long net and wait until the tide turns.`,
        )
        .join("\n"),
      [[expect.stringMatching(/^Day 1.*turns.$/), expect.stringMatching(/^Day 2/)]],
    ],
    [
      "columns keep their lines",
      `${PROSE}\nItem  Cost\nRope  10\nOil   25`,
      [oneLine(PROSE), "pre"],
    ],
    [
      "a map keeps its labels and its gaps",
      "    N\n+---+---+\n| S |   |\n\n|     X |\n+---+---+\n  Cellar",
      ["pre"],
    ],
    [
      "no-break spaces are spaces",
      "Item\u00a0\u00a0\u00a0Cost\nRope\u00a0\u00a0\u00a0\u00a0 10",
      ["pre"],
    ],
    [
      "a split word is joined, and loses a hyphen that is not its own",
      `The lighthouse stands on the far side of the bay, and you can reach the light-\nhouse only at low tide, when the stones of the causeway are bare and the well-\nworn steps are dry.`,
      [expect.stringMatching(/the lighthouse only .* well-worn steps/)],
    ],
    [
      "a script without spaces gains none",
      `${"北の門を出て崖の道を進む".repeat(3)}\n看板の前で犬に話す。`,
      [`${"北の門を出て崖の道を進む".repeat(3)}看板の前で犬に話す。`],
    ],
  ])("%s", (_, source, shape) => expect(shapeOf(source)).toEqual(shape));

  test("a drawing is shown without its indent", () => {
    expect(textIn(blocksOf("      +--+\n\n    --+  |"))).toBe("  +--+\n\n--+  |\n");
  });

  test("a forum's spoiler hides, and other markup is only text", () => {
    const { inView, html } = drawn("It is [spoiler]the cook[/spoiler], <b>**so** ||go||", "a.txt");
    expect(inView).toBe("It is , <b>**so** ||go||");
    expect(elementsIn(blocksOf("See https://example.com/a."))[1].attributes.href).toBe(
      "https://example.com/a",
    );
    expect(html).not.toContain("<b>");
  });

  test("any text keeps every word in view, and spells its original", () => {
    const line = fc.constantFrom(
      ...[
        "",
        "",
        "",
        "WORD",
        "WORD WORD",
        "1. WORD",
        "2.1 WORD WORD",
        "  - WORD",
        "      WORD   WORD",
        "WORD ...... 12",
        "WORD: WORD.",
      ],
      ...[
        "=======",
        "-".repeat(70),
        "+----+",
        "| WORD |",
        "*** WORD ***",
        "Mill [ML01]",
        "Mill ..... [ML01]",
        "M I L L S",
        "WORD-",
      ],
      "WORD and then WORD along the WORD until the path ends at the edge of the",
    );
    fc.assert(
      fc.property(fc.array(line, { maxLength: 40, size: "max" }), (lines) => {
        const { source, words } = withWords(lines.join("\n"));
        const capitals = source.replaceAll("word", "Word");
        const { blocks, text } = drawn(capitals, "a.txt");
        expect(original(blocks).trim()).toBe(capitals.trim());
        expect(words.filter(({ word }) => !text.toLowerCase().includes(word))).toEqual([]);
      }),
      { numRuns: RUNS, seed: Number(process.env.FUZZ_SEED ?? 19) },
    );
  });
});

describe("a text guide", () => {
  const chapter = (title, code) =>
    `${"=".repeat(60)}\n${title.padEnd(50)}${code}\n${"=".repeat(60)}\n\n`;
  const FAQ = `${"*".repeat(30)}\n*      TIDE ISLE  FAQ        *\n${"*".repeat(30)}

  1. Basics ............ [BAS01]
  2. Walkthrough ....... [WLK00]
     The Old Mill ...... [WLK01]

${chapter("1. Basics", "[BAS01]")}${PROSE} See [WLK01].

${chapter("2. Walkthrough", "[WLK00]")}${PROSE}

Old Mill  [WLK01]
--------
Turn the crank.
`;

  test("becomes chapters, which its own contents and codes link to", async () => {
    const game = await publisher.published({
      "pages/faq.txt": FAQ.replaceAll("\n", "\r\n") + "\x1a",
    });
    const pages = await game.rows("pages");
    expect(pages.map(({ title, depth }) => title + depth)).toEqual([
      "TIDE ISLE FAQ0",
      "1. Basics0",
      "2. Walkthrough0",
    ]);
    const linksOf = ({ html }) =>
      [...html.matchAll(/<a href="page:\w+~(.*?)">(.*?)</g)].map((link) => link.slice(1).join(" "));
    expect(linksOf(pages[0])).toEqual([
      "1-basics 1. Basics",
      "2-walkthrough 2. Walkthrough",
      "2-walkthrough#old-mill The Old Mill",
    ]);
    expect(linksOf(pages[1])).toEqual(["2-walkthrough#old-mill [WLK01]"]);
    expect(game.report.problems).toEqual([]);

    const { changes } = await game.publish({
      "pages/faq.txt": `Version 2\n\n${FAQ}`.replace("crank", "wheel"),
    });
    expect(changes.map(({ action, targetId }) => `${action} ${targetId}`)).toEqual([
      `changed ${pages[0].id}`,
      `changed ${pages[2].id}`,
    ]);
  });

  test("beside other pages holds its chapters, and a long chapter its sections", async () => {
    const section = (title) =>
      `${title}\n${"-".repeat(title.length)}\n${`${PROSE}\n\n`.repeat(60)}`;
    const game = await publisher.published({
      "pages/a.md": "# About\nHi",
      "pages/route.txt": `By a fan.\n\nAct I\n=====\n\n${section("Pier")}${section("Mill")}Act II\n======\n${PROSE}`,
    });
    expect((await game.rows("pages")).map(({ title, depth }) => "-".repeat(depth) + title)).toEqual(
      ["About", "Route", "-Act I", "--Pier", "--Mill", "-Act II"],
    );
  });
});
