import fc from "fast-check";
import { expect, test } from "vitest";
import { plainPicture } from "../../../testing/guideFolder";
import { usePublisher } from "../../__tests__/publisher";
import { drawn, RUNS } from "./drawn";

const publisher = usePublisher();

const INLINE = [
  ...[
    "plain words",
    "**bold words** *and more*",
    "~~struck out~~",
    "==marked words==",
    "`some code`",
    "||hidden words||",
    ">!hidden words!<",
  ],
  ...[
    '[two words](b.md "a title")',
    "[two words](old mill.md)",
    "[two words](<old mill.md>)",
    "[two words][a label]",
    "[[old mill|two words]]",
  ],
  ...[
    "![alt words](gate.png)",
    "![alt words](missing.png)",
    "![alt words](https://example.com/a.png)",
    "![[gate shot.png]]",
  ],
  ...[
    '![a b](gate.png){.framed tooltip="two words" width=20}',
    "[a b](b.md){: .button .wide }",
    "![a b](gate.png ':size=20 :no-zoom')",
  ],
  ...[
    '<img alt="two words" src="gate.png"> **then bold**',
    '<span class="spoiler"> **two words** </span>',
    '<abbr title="hit points">H P</abbr>',
  ],
  ...[
    "<Left Stick>",
    "<Select> *then this*",
    "<map name>",
    "<!-- a note --> *then this*",
    "%% a note %%",
    "a^[a short note]",
    "[spoiler=The end]two words[/spoiler]",
  ],
];
const PLACES = [
  ["", ""],
  ["> ", "> "],
  ["- ", "  "],
  ["- [ ] ", "  "],
  ["> [!TIP] ", "> "],
  ["!> ", ""],
  ["!!! tip\n    ", "    "],
];

/** A paragraph on one line, and the same broken at any of its spaces. */
const wrappings = (most) =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...INLINE), { minLength: 1, maxLength: most, size: "max" }),
      fc.constantFrom(...PLACES),
      fc.infiniteStream(fc.boolean()),
    )
    .map(([constructs, [first, rest], breaks]) => {
      const text = constructs.join(" ");
      const wrapped = text.replace(/ /g, () => (breaks.next().value ? `\n${rest}` : " "));
      return [text, wrapped].map((each) => `${first}${each}\n\n[a label]: b.md\n`);
    });

test("a line broken at any space in any inline construct is drawn the same", () =>
  fc.assert(
    fc.property(wrappings(4), ([whole, wrapped]) => {
      // The first line of a callout is its title, in bold.
      const read = ({ text, html }) =>
        whole.includes("[!TIP]") ? text.replaceAll("\n", " ") : html;
      expect(read(drawn(wrapped))).toBe(read(drawn(whole)));
    }),
    { numRuns: RUNS * 2, seed: Number(process.env.FUZZ_SEED ?? 17) },
  ));

test("and is no content update", async () => {
  const picture = await plainPicture(40, 40);
  const samples = fc.sample(wrappings(INLINE.length), { numRuns: 12, seed: 17 });
  const folder = (which, more) => ({
    ...Object.fromEntries(samples.map((pair, index) => [`pages/${index}.md`, pair[which]])),
    "pages/b.md": "B",
    "pages/old mill.md": "Mill",
    "pages/gate.png": picture,
    "pages/gate shot.png": picture,
    ...more,
  });
  const prose =
    "Walk north along the pier until the planks run out, then climb down the old ladder and follow the sand to the cave where the keeper waits.";
  const game = await publisher.published(
    folder(0, {
      "pages/cjk.md": "![红队 蓝队](x.png)夺取对方旗帜",
      "pages/faq.txt": prose.replace("the old ", "the\nold "),
    }),
  );
  const { changes } = await game.publish(
    folder(1, {
      "pages/cjk.md": "![红队\n蓝队](x.png)夺取对\n方旗帜",
      "pages/faq.txt": prose.replace("climb ", "climb\n").replace("cave ", "cave\n"),
    }),
  );
  expect(changes).toEqual([]);
});
