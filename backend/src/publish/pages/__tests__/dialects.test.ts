import { describe, expect, test } from "vitest";
import { drawn } from "./drawn";

const callout = (kind, html) => `<aside class="callout callout-${kind}">${html}</aside>`;
const spoiler = (html) => `<span class="spoiler">${html}</span>`;

describe("Markdown", () => {
  test.each([
    [
      "Tap <A>, then <Select> or <title>.\n\nRest.",
      "<p>Tap &lt;A&gt;, then &lt;Select&gt; or &lt;title&gt;.</p><p>Rest.</p>",
    ],
    ["- <Select> *opens* it", "<ul><li>&lt;Select&gt; <em>opens</em> it</li></ul>"],
    [
      "<B> or <b>bold</b><br>`<a>`",
      "<p>&lt;B&gt; or <strong>bold</strong><br><code>&lt;a&gt;</code></p>",
    ],
    ["Deals 2*ATK*3, *twice*", "<p>Deals 2*ATK*3, <em>twice</em></p>"],
    [
      "**警告：**門の前で**「赤い鍵」**を使う",
      "<p><strong>警告：</strong>門の前で<strong>「赤い鍵」</strong>を使う</p>",
    ],
    [
      "Parry\n  : A block.\n\nCost\n~ 5 gold",
      "<dl><dt>Parry</dt><dd>A block.</dd></dl><p>Cost ~ 5 gold</p>",
    ],
    [
      "::: spoiler *Who*\n::: tip\nSave.\n:::\nThe cook.\n:::\nGo on.",
      `<details><summary><em>Who</em></summary>${callout("tip", "<p>Save.</p>")}<p>The cook.</p></details><p>Go on.</p>`,
    ],
    [
      '!!! danger "Missable"\n\n    Take **it**.\n\nGo on.',
      `${callout("warning", "<p><strong>Missable</strong></p><p>Take <strong>it</strong>.</p>")}<p>Go on.</p>`,
    ],
    [
      '??? question\n    The cook.\n\n=== "PC"\n\n    Press E.',
      "<details><summary>Question</summary><p>The cook.</p></details><p><strong>PC</strong></p><p>Press E.</p>",
    ],
    [
      "> [!warning]- Ending\n> The cook.",
      "<details><summary>Ending</summary><p>The cook.</p></details>",
    ],
    ["> [!tip] Early\n> Run.", callout("tip", "<p><strong>Early</strong><br>Run.</p>")],
    ['{% hint style="danger" %}\nMind.\n{% endhint %}', callout("warning", "<p>Mind.</p>")],
    ["?> Save.\n\n## Loft :id=top", `${callout("tip", "<p>Save.</p>")}<h2 id="loft">Loft</h2>`],
    [
      ">! The cook\n>! did it.",
      "<details><summary>Spoiler</summary><p>The cook did it.</p></details>",
    ],
    ['[Ending](/s "The cook")', `<p>Ending ${spoiler("The cook")}</p>`],
    [
      "It is ||one\n\n- two\n\nthree|| now",
      `<p>It is ${spoiler("one")}</p><ul><li>${spoiler("two")}</li></ul><p>${spoiler("three")} now</p>`,
    ],
    ["Go %% or not %%north.\n\n%%\n- check\n%%", "<p>Go north.</p>"],
  ])("%j", (source, html) => {
    expect(drawn(source)).toMatchObject({ html, warnings: [] });
  });

  test("a table keeps every cell", () => {
    const { text, inView, warnings } = drawn(
      "| a | b | c |\n|-|-|-|\n| Red | ||77|| | Lamp |\n|Blue||Rope|\n| [[x|Mill]] | `p|q` | Oil |\n| Green | 1 | Key | gone |",
    );
    expect(text).toBe("a b c\nRed 77 Lamp\nBlue Rope\nMill p|q Oil\nGreen 1 Key | gone");
    expect(inView).not.toContain("77");
    expect(warnings).toEqual([expect.stringMatching(/^6 .*"gone"/)]);
  });

  test.each([
    ["One\n\n::: spoiler\nTwo", /^3 .*never closed/],
    ["One\n\n<!-- later\n\nTwo", /^3 .*comment is never closed/],
    ['One\n\n<script src="a.js">\n\nTwo', /^3 .*<script> is never closed/],
    ["One\ntwo\nand {{ three }}", /^3 .*template/],
    ["One\n\n[Boss]: weak", /^3 .*link that nothing uses/],
  ])("%j is a warning", (source, warning) => {
    expect(drawn(source).warnings).toEqual([expect.stringMatching(warning)]);
  });
});

describe("exports", () => {
  test("Google Docs says with classes what is struck out, raised, hidden and nested", () => {
    const list = (level, start, text) =>
      `<ol class="lst-kix_q-${level}" start="${start}"><li>${text}</li></ol>`;
    const { html, warnings } = drawn(
      `<style>.a{font-weight:700}.b{text-decoration:line-through}.c{vertical-align:super}
         .d{color:#000000;background-color:#000}.lst-kix_q-1>li:before{content:counter(x,lower-latin)}</style>
       <h1><span class="a">Gate</span></h1>
       <p><span class="b">11</span> <span class="a">Stop</span> 2<span class="c">8</span> <span class="d">cook</span></p>
       ${list(0, 1, "In")}${list(1, 1, "Key")}${list(0, 2, "Out")}
       <div><p><a href="#cmnt_ref1" id="cmnt1">[a]</a>Is this right?</p></div>`,
      "a.html",
    );
    expect(html).toBe(
      `<h1 id="gate">Gate</h1><p><del>11</del> <strong>Stop</strong> 2<sup>8</sup> ${spoiler("cook")}</p>` +
        '<ol><li>In<ol type="a"><li>Key</li></ol></li><li>Out</li></ol>',
    );
    expect(warnings).toEqual([expect.stringMatching(/^6 .*Is this right/)]);
  });

  test("Word's lists are paragraphs, and its signs are letters", () => {
    const item = (level, mark, text) =>
      `<p style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span>${mark}<span>&nbsp; </span></span><![endif]>${text}</p>`;
    const sign = (letter) => `<span style='font-family:Wingdings'>${letter}</span>`;
    const { html, warnings } = drawn(
      `${item(1, "1.", "In")}\n${item(2, sign("§"), "Key")}\n${item(1, "2.", "Out")}\n<p>Menu ${sign("à")} Map ${sign("Z")}`,
      "a.html",
    );
    expect(html).toBe("<ol><li>In<ul><li>Key</li></ul></li><li>Out</li></ol><p>Menu → Map Z</p>");
    expect(warnings).toEqual([expect.stringMatching(/^4 "Z" is a sign in the font wingdings/)]);
  });

  test("tabs that a script shows in turn stay open, with their headings", () => {
    const source =
      '<style>.pane{display:none}</style><div class="pane"><h2>One</h2>Text</div><div class="pane">Answer</div>';
    expect(drawn(source, "a.html").inView).toBe("One\nText\nSpoiler\n");
  });
});
