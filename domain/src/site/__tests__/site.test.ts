import fc from "fast-check";
import { expect, test } from "vitest";
import { anchorOf, fitOf } from "../../reader/anchor";
import { arrivalAt } from "../../reader/journey";
import { pageText } from "../../reader/pageText";
import { anchorAt, pageAddress } from "../addresses";
import { openingOf, withoutSpoilers, wordsOf } from "../publicPage";

const sharedAt = (anchor) =>
  anchorAt(new URL(pageAddress("game~page", anchor), "https://x").searchParams.get("at"));

test("a shared address leads to its paragraph, and opens no spoiler", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.lorem(), { minLength: 1 }), fc.nat(), (texts, n) => {
      const spot = { index: n % texts.length, share: 0.25 };
      const anchor = sharedAt(anchorOf(texts, spot, { opened: ["abc"], atEnd: true }));
      expect(fitOf(texts, anchor)?.spot).toEqual(spot);
      expect(anchor).not.toContain("+");
    }),
  );
  expect(anchorAt("1_2_0.5_a_+open:abc")).toBe("1 2 0.5 a");
});

test("a shared top of a page is a look-up of the top, even on the saved page", () => {
  const saved = { pageId: "game~page", anchor: "1 9 0" };
  expect(arrivalAt({ pageId: "game~page", anchor: sharedAt("") }, saved)).toEqual({
    pageId: "game~page",
    target: { anchor: "" },
    lookingUp: true,
  });
});

test("nothing that a spoiler hides is left, however deep", () => {
  const inline = (hidden, depth) =>
    fc.oneof(
      fc.constant(hidden ? "secret" : "open"),
      fc.constant(`<img src="/media/${hidden ? "secret" : "open"}.webp" />`),
      ...(depth === 0
        ? []
        : [
            inline(hidden, depth - 1).map((html) => `<span>${html}</span>`),
            inline(true, depth - 1).map(
              (html) => `<span class="spoiler"><a href="page:secret">${html}</a></span>`,
            ),
            fc
              .tuple(inline(hidden, depth - 1), inline(true, depth - 1))
              .map(([name, body]) => `<details><summary>${name}</summary><p>${body}</p></details>`),
          ]),
    );
  const count = (html, pattern) => html.match(pattern)?.length ?? 0;
  fc.assert(
    fc.property(fc.array(inline(false, 3)), (parts) => {
      const html = parts.join(" ");
      const shown = withoutSpoilers(html);
      expect(shown).not.toContain("secret");
      expect(count(shown, /open/g)).toBe(count(html, /open/g));
      expect(count(shown, /<\//g)).toBe(count(shown, /<(?!\/|img)/g));
      expect(pageText(shown).spoilers).toEqual([]);
    }),
  );
});

test("a summary marks where a spoiler was", () => {
  const html = '<p>It is <span class="spoiler">the <em>cook</em></span>.</p>';
  expect(wordsOf(withoutSpoilers(html, "…"))).toEqual(["It is …."]);
  expect(wordsOf("<table><tr><td>Lark</td><td>12</td></tr></table>")).toEqual(["Lark 12"]);
});

test("a long page is never cut inside a tag or an entity", () => {
  for (let lead = 0; lead < 24; lead++) {
    const opening = openingOf("x".repeat(lead) + '<p id="a">b &amp; c</p>'.repeat(5000));
    expect(opening.length).toBeGreaterThan(59_900);
    expect(opening).not.toMatch(/(<[^>]*|&\w*)$/);
  }
});
