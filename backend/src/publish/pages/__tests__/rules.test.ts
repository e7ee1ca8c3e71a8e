import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { titleOf } from "../split";
import { elementsIn, headingLevel } from "../tree";
import { drawn, RUNS, SURROUNDINGS, withWords } from "./drawn";

const SETTINGS = { numRuns: RUNS, seed: Number(process.env.FUZZ_SEED ?? 19) };

const surrounded = (blocks) =>
  fc
    .tuple(blocks, fc.array(fc.constantFrom(...SURROUNDINGS), { maxLength: 2 }))
    .map(([text, around]) => around.reduce((inner, wrap) => wrap(inner), text));
const page = (blocks) =>
  fc
    .array(surrounded(blocks), { minLength: 1, maxLength: 4 })
    .map((all) => all.join("\n\nWORD\n\n"));

describe("no word is dropped without a warning on its line", () => {
  const TAGS =
    "a A b B i p P s u q map Map select Select title style script input link option button area head base source track table dialog video object frame Start x".split(
      " ",
    );
  const phrase = fc.oneof(
    fc.constant("WORD"),
    fc
      .constantFrom(...TAGS)
      .chain((tag) => fc.constantFrom(`<${tag}> WORD`, `<${tag} WORD>`, `WORD <${tag} WORD`)),
    fc.constantFrom(
      ...[
        "**WORD**",
        "`WORD|WORD`",
        "||WORD||",
        "WORD | WORD",
        "WORD < WORD",
        "2*WORD*3",
        "[WORD]",
        "[[a|WORD]]",
      ],
      ...[
        "<WORD@example.com>",
        "<?WORD?>",
        "<!WORD>",
        "{WORD}",
        "WORD%% WORD",
        "WORD: WORD",
        "~ WORD",
      ],
      ...[
        "<button>WORD</button>",
        "<svg><text>WORD</text></svg>",
        "<textarea>WORD</textarea>",
        "<object>WORD</object>",
      ],
    ),
  );
  const line = fc.array(phrase, { minLength: 1, maxLength: 4 }).map((phrases) => phrases.join(" "));
  const block = fc
    .tuple(line, line)
    .chain(([a, b]) =>
      fc.constantFrom(
        `${a}\n${b}`,
        `## ${a}`,
        `- ${a}\n- ${b}`,
        `| WORD | WORD |\n|-|-|\n| ${a} | ${b} |\n| WORD | WORD | WORD |`,
        `WORD\n: ${a}`,
        `[^note]: WORD`,
        `[WORD]: WORD`,
        `::: spoiler ${a}\n${b}\n:::`,
        `> [!TIP] ${a}\n> ${b}`,
        `<div>WORD ${a}\n${b}</div>`,
      ),
    );

  test("in Markdown", () =>
    fc.assert(
      fc.property(page(block), (template) => {
        const { source, words } = withWords(template);
        const { text, warnedLines } = drawn(source);
        expect(
          words.filter(({ word, line }) => !text.includes(word) && !warnedLines.includes(line)),
        ).toEqual([]);
      }),
      SETTINGS,
    ));

  test("in HTML", () => {
    const tag = fc.constantFrom(
      ..."p div span b a ul li table tr td h2 pre details summary nav button select label svg dialog noscript legend iframe xmp font ruby rt".split(
        " ",
      ),
    );
    const attribute = fc.constantFrom(
      "",
      ' class="btn"',
      " hidden",
      ' class="spoiler"',
      ' style="text-decoration:line-through"',
      ' href="b.md"',
    );
    const { tree } = fc.letrec((tie) => ({
      tree: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom("WORD ", "<WORD> ", "<WORD@example.com> "),
        fc
          .tuple(tag, attribute, fc.array(tie("tree"), { maxLength: 3 }))
          .map(([name, more, inner]) => `<${name}${more}>${inner.join("")}</${name}>`),
      ),
    }));
    fc.assert(
      fc.property(fc.array(tree, { maxLength: 4 }), (trees) => {
        const { source, words } = withWords(trees.join("\n"));
        const { text, warnedLines } = drawn(source, "a.html");
        expect(
          words.filter(({ word, line }) => !text.includes(word) && !warnedLines.includes(line)),
        ).toEqual([]);
      }),
      SETTINGS,
    );
  });
});

describe("what an editor hid stays hidden", () => {
  const indent = (text, by) => text.replace(/^/gm, by);
  const INLINE = [
    ...[
      "||X||",
      ">!X!<",
      "~!X!~",
      "[spoiler]X[/spoiler]",
      "[spoiler=Ending]X[/spoiler]",
      "{{spoiler|X}}",
    ],
    ...[
      '<span class="spoiler">X</span>',
      "<spoiler>X</spoiler>",
      '<b class="md-spoiler-text">X</b>',
    ],
    ...['<span style="color:#000;background:black">X</span>', "<span hidden>X</span>", "%%X%%"],
    "{{< spoiler >}}X{{< /spoiler >}}",
  ];
  const BLOCK = [
    (text) => `::: spoiler Ending\n${text}\n:::`,
    (text) => `:::details[Ending]\n${text}\n:::`,
    (text) => `/// details | Ending\n${text}\n///`,
    (text) => `<details>\n<summary>Ending</summary>\n\n${text}\n\n</details>`,
    (text) => `<div class="spoiler warning">\n\n${text}\n\n</div>`,
    (text) => `??? note "Ending"\n${indent(text, "    ")}`,
    (text) => `> [!faq]- Ending\n>\n${indent(text, "> ")}`,
    (text) => `{% spoiler Ending %}\n${text}\n{% endspoiler %}`,
    (text) => `{{< details "Ending" >}}\n${text}\n{{< /details >}}`,
    (text) => `\`\`\`\`\`spoiler Ending\n${text}\n\`\`\`\`\``,
    (text) => `[spoiler]\n\n${text}\n\n[/spoiler]`,
    (text) => `Then <span class="spoiler">secret\n\n${text}\n\nsecret</span> ends.`,
    (text) => `%%\n\n${text}\n\n%%`,
  ];
  const secretPhrase = fc.constantFrom(
    "secret",
    "a **secret** b",
    "[secret](b.md)",
    "`secret`",
    "a\nsecret",
    "a^[secret]",
    "[[b|secret]]",
  );
  const secretBlock = fc.constantFrom(
    ...[
      "secret",
      "# secret",
      "- [ ] secret\n  - secret",
      "| secret |\n|-|\n| secret |",
      "```\n:::\nsecret\n```",
    ],
    ...[
      "a[^1]\n\n[^1]: secret",
      "<details><summary>secret</summary>secret</details>",
      "::: spoiler secret\nsecret\n:::",
      "a ||secret|| secret",
    ],
  );
  const inline = fc
    .tuple(
      fc.constantFrom(...INLINE),
      secretPhrase,
      fc.constantFrom(
        "X",
        "WORD X WORD",
        "**WORD X** WORD",
        "## WORD X",
        "| a | b |\n|-|-|\n| X | WORD |",
      ),
    )
    .map(([spelling, secret, place]) =>
      place.replace(
        "X",
        spelling.replace("X", /^[#|]/.test(place) ? secret.replace("\n", " ") : secret),
      ),
    );
  const block = fc
    .tuple(
      fc.constantFrom(...BLOCK),
      fc.array(surrounded(secretBlock), { minLength: 1, maxLength: 3 }),
    )
    .map(([hide, blocks]) => hide(blocks.join("\n\nsecret\n\n")));

  test("in every spelling, whatever it holds and wherever it stands", () =>
    fc.assert(
      fc.property(page(fc.oneof(inline, block)), (template) => {
        const { source, words } = withWords(`${template}\n\nWORD`);
        const { inView, blocks } = drawn(source);
        expect(inView).not.toContain("secret");
        expect(blocks.filter(headingLevel).map(titleOf).join()).not.toContain("secret");
        expect(words.filter(({ word }) => !inView.includes(word))).toEqual([]);
      }),
      SETTINGS,
    ));

  test.each(["p", "li", "td", "tr", "table", "h2", "pre", "a", "aside", "em", "summary"])(
    "on <%s class=spoiler>",
    (tag) => {
      const html = `<table><tr><td><ul><li><a href="b.md"><pre>secret</pre></a></li></ul></td></tr></table>`;
      const opening = new RegExp(`<${tag}\\b`);
      const source = opening.test(html)
        ? html.replace(opening, `$& class="spoiler"`)
        : `<${tag} class="spoiler">secret</${tag}>`;
      expect(drawn(source, "a.html")).toMatchObject({
        text: expect.stringContaining("secret"),
        inView: expect.not.stringContaining("secret"),
      });
    },
  );

  test("a picture is hidden too", () => {
    for (const source of [
      '<img class="spoiler" src="a.png">',
      "![](a.png){.spoiler}",
      "||![](a.png)||",
    ]) {
      const [spoiler] = elementsIn(drawn(source).blocks).filter(
        ({ attributes }) => attributes.class === "spoiler",
      );
      expect(spoiler.children).toMatchObject([{ tag: "img" }]);
    }
  });
});

describe("another tool's syntax is understood or warned about", () => {
  /** A construct, and the part of it that no player should meet unannounced. */
  const CONSTRUCTS = [
    ["{{#template a.md}}", "{{"],
    ["{{ page.title }}", "{{"],
    ["{% include a.html %}", "{%"],
    ["{{< youtube abc >}}", "{{"],
    ['{% hint style="warning" %}\nMind\n{% endhint %}', "{%"],
    ["{% raw %}", "{%"],
    ["::: unheard-of\nText\n:::", ":::"],
    [":::tip[Title]\nText\n:::", ":::"],
    ['!!! bug "Title"\n    Text', "!!!"],
    ["???+ tip\n    Text", "???"],
    ['=== "Tab"\n    Text', "==="],
    ["!> Text", "!>"],
    ["?> Text", "?>"],
    ["## Title :id=top", ":id"],
    ["## Title {#top .wide}", "{#"],
    ["Text\n{: .note}", "{:"],
    ["## Title {docsify-ignore}", "{docsify"],
    ["[TOC]", "[TOC]"],
    ["[[_TOC_]]", "[["],
    ["[text]{.smallcaps}", "{."],
    ["[[Old Mill]]", "[["],
    ["![[gate.png|200]]", "[["],
    ["[[Old Mill", "[["],
    ["> [!quote] Title\n> Text", "[!"],
    ["Text ^a1b2c3", "^a1"],
    ["==Text==", "=="],
    ["%% note", "%%"],
    ["[a](old mill.md)", "]("],
    ["[a](old mill)", "]("],
    ["[a][nowhere]", "]["],
    ["Text[^9]", "[^"],
    ["[b]Text[/b]", "[/b]"],
    ["[spoiler]Text", "[spoiler]"],
    ["'''Text'''", "'''"],
    ["== Title ==", "=="],
    ['<Tabs groupId="os">Text</Tabs>', "<Tabs"],
    ['import Tabs from "@theme/Tabs";', "import"],
    ["<Icon />", "<Icon"],
    ["$$x^2$$", "$$"],
    ["$x^2$", "$x"],
    ["H~2~O", "~2"],
    ["2^10^", "^10"],
    ["++ctrl+s++", "++"],
    ["{++Text++}", "{++"],
    [":material-check:", ":mat"],
    ["*[HP]: Hit points", "*["],
    ['--8<-- "a.md"', "8<"],
    ["```mermaid\ngraph TD\n```", "graph"],
    ["```admonish tip\nText\n```", "admonish"],
    ["| a | b |\n|---|\n| 1 | 2 |", "---"],
    ["**Text", "**"],
    ["Term\n: Meaning", ": M"],
  ];

  test("wherever it stands", () =>
    fc.assert(
      fc.property(
        fc
          .constantFrom(...CONSTRUCTS)
          .chain(([text, sign]) =>
            fc.tuple(surrounded(fc.constant(text)), fc.constant(sign), fc.nat(3)),
          ),
        ([construct, sign, before]) => {
          const source = `${"Text.\n\n".repeat(before)}${construct}\n`;
          const { text, warnedLines } = drawn(source);
          const lines = source.split("\n");
          const isNamed = warnedLines.some(
            (line) => lines[line - 1].includes(sign) || lines[line].includes(sign),
          );
          expect(!text.includes(sign) || isNamed).toBe(true);
        },
      ),
      { ...SETTINGS, examples: CONSTRUCTS.map(([text, sign]) => [[text, sign, 1]]) },
    ));

  test("ordinary prose and code draw no warning", () => {
    const prose =
      "Press [A][B] at 10:30:15, for ~5 to ~10 gold (50% off!!! a || b). Rated ***. It costs $5 or $10.";
    expect(drawn(`${prose}\n\n\`{{ a }}\`\n\n    {% b %}`).warnings).toEqual([]);
  });
});
