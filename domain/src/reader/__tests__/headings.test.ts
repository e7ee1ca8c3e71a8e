import { expect, test } from "vitest";
import { headingsOf } from "../headings";
import { markerIdsIn } from "../links";

test("headings nest by what stands above them, whichever levels the editor used", () => {
  const html = `<h4 id="a">Fish &amp; <em>chips</em></h4><p>Text</p><h2 class="typed" id="b&amp;c">Two
lines</h2><h5 id="d">Deep</h5><h3 id="e">Less</h3><h2 id="f"><img src="/media/x"></h2>`;
  expect(headingsOf(html)).toEqual([
    { fragment: "a", title: "Fish & chips", depth: 0 },
    { fragment: "b&c", title: "Two lines", depth: 0 },
    { fragment: "d", title: "Deep", depth: 1 },
    { fragment: "e", title: "Less", depth: 1 },
  ]);
});

test("no heading gives a spoiler away", () => {
  const html = `<details><summary>End</summary><details></details><h2 id="a">The traitor</h2></details>
<h2 id="b">Fighting <span class="spoiler">your brother</span> again</h2>`;
  expect(headingsOf(html).map(({ title }) => title)).toEqual(["Fighting … again"]);
});

test("a page's markers are those of its links, not of its words", () => {
  const html = `<a href="marker:g~m~b">b</a> <a title="t" href="marker:g~m~a">a</a>
<code>href="marker:g~m~c"</code> <a href="item:g~i">i</a> <a href="marker:g~m~b">again</a>`;
  expect(markerIdsIn(html)).toEqual(["g~m~b", "g~m~a"]);
});
