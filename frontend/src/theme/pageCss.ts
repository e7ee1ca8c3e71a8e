import { GUTTER, RADIUS } from "./metrics";
import type { Paper } from "./papers";
import type { Typeface } from "./typefaces";

/** The values of the custom properties that `PAGE_CSS` uses. */
export function pageVariables(paper: Paper, face: Typeface, size: number): Record<string, string> {
  const { body, headings, lineHeight } = face;
  const values = { ...paper, body, headings, lineHeight, size: `${size}px` };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`--${name}`, String(value)]),
  );
}

function icon(path: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill-rule="evenodd" d="${path}"/></svg>`;
  const image = `url("data:image/svg+xml,${encodeURIComponent(svg)}") center / contain no-repeat`;
  return `-webkit-mask: ${image}; mask: ${image};`;
}

const PIN = "M12 22 6.3 13A7 7 0 1 1 17.7 13ZM12 6.5a2.5 2.5 0 1 0 .01 0Z";
const CRATE = "M3 4h18v4H3ZM4 9.5h16V21H4ZM9 12v2h6v-2Z";
const TICK = "m3 12.5 2.2-2.2 4.3 4.3 9.3-9.3L21 7.5 9.5 19Z";

export const PAGE_CSS = `
* { box-sizing: border-box; }
html {
  background: var(--ground); color: var(--ink);
  font: var(--size) / var(--lineHeight) var(--body);
  /* Manrope would draw the button (R) as a trade mark. */
  font-variant-ligatures: none;
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
html, body { height: 100%; margin: 0; overflow: hidden; }
.leaf {
  position: absolute; inset: 0; overflow: hidden auto; contain: strict; visibility: hidden;
  background: var(--ground); color-scheme: var(--scheme);
  overflow-anchor: none; overscroll-behavior: contain; touch-action: pan-y pinch-zoom; outline: none;
  scrollbar-width: thin; scrollbar-color: var(--muted) transparent;
}
.leaf.open { visibility: visible; }
article {
  max-width: 40rem; margin: 0 auto; padding: ${GUTTER}px ${GUTTER + 4}px 72px;
  overflow-wrap: break-word;
}
article:lang(zh), article:lang(ja) { line-height: 1.8; line-break: strict; }
:focus-visible:not(.leaf) { outline: 2px solid var(--link); outline-offset: 2px; }

h1, h2, h3, h4, h5, h6 {
  margin: 1.5em 0 0.5em; font-family: var(--headings); font-size: 1rem; line-height: 1.3;
  text-wrap: balance;
}
h1, h2 { font-size: min(1.3rem, max(1.1rem, 7.5vw)); }
h3 { font-size: 1.1rem; }
h1.title { margin-top: 0.25em; font-size: min(1.6rem, max(1.2rem, 8.5vw)); line-height: 1.2; }
h1.title + :is(h1, h2, h3, h4) { margin-top: 0.8em; }
p, ul, ol, dl, blockquote, figure, details, aside, .wide { margin: 0 0 0.9em; }
p, li, dd, td, th { unicode-bidi: plaintext; }
ul, ol { padding-inline-start: 1.4em; }
ol { padding-inline-start: 1.8em; }
li { margin: 0.35em 0; }
li > :is(ul, ol, p) { margin-bottom: 0.35em; }
li::marker { color: var(--muted); }
dt { font-weight: 700; }
dd { margin: 0.2em 0 0.8em; margin-inline-start: 1em; }
dd:has(> dl:only-child), dd > dl:only-child { margin-bottom: 0.2em; }
hr { margin: 1.6em 0; border: 0; border-top: 1px solid var(--rule); }
sub, sup { line-height: 0; }
sub, sup, small { font-size: max(12px, 0.8em); }
figcaption, caption { padding: 0.4em 0; color: var(--muted); font-size: max(12px, 0.85em); }
blockquote { padding-inline-start: 0.9em; border-inline-start: 3px solid var(--rule); color: var(--muted); }
:is(blockquote, aside, details, td, th) > :last-child { margin-bottom: 0; }
:is(blockquote, aside, td, th) > :first-child { margin-top: 0; }

a[href] { color: var(--link); text-decoration-thickness: 1px; text-underline-offset: 0.18em; }
a[href]:active { opacity: 0.65; }
a:is([href^="marker:"], [href^="item:"], [href^="checklist:"]) { font-weight: 700; }
a:is([href^="marker:"], [href^="item:"], [href^="checklist:"])::before {
  content: "\\2060" / ""; padding-inline-start: 1em; background: currentColor; ${icon(PIN)}
}
a[href^="item:"]::before { ${icon(CRATE)} }
a[href^="checklist:"]::before { ${icon(TICK)} }

img { display: inline-block; max-width: 100%; height: auto; vertical-align: middle; }
img.large { margin: 0.2em 0; border-radius: ${RADIUS.small - 4}px; background: var(--tint); }
img[role="button"] { cursor: zoom-in; }

/* The shadows show at whichever side has more to scroll to. */
.wide {
  overflow-x: auto; overscroll-behavior-x: contain; scrollbar-width: thin;
  --cover: var(--ground); --shade: color-mix(in srgb, var(--ink) 22%, transparent);
  background:
    linear-gradient(to right, var(--cover) 50%, transparent) left / 40px 100% no-repeat local,
    linear-gradient(to left, var(--cover) 50%, transparent) right / 40px 100% no-repeat local,
    linear-gradient(to right, var(--shade), transparent) left / 14px 100% no-repeat scroll,
    linear-gradient(to left, var(--shade), transparent) right / 14px 100% no-repeat scroll
    var(--cover);
}
.wide.fits { touch-action: pan-y pinch-zoom; }
.wide.code { --cover: var(--tint); border-radius: ${RADIUS.small}px; }
table { min-width: 100%; border-collapse: collapse; font-size: max(12px, 0.85em); line-height: 1.45; }
th, td { padding: 0.55em 0.6em; border-bottom: 1px solid var(--rule); vertical-align: top; }
:is(th, td):not([align]) { text-align: start; }
.wordy { min-width: 13em; }
:is(th, td) img { max-width: min(60vw, 20rem); }
code, kbd, samp, pre {
  font-family: ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace;
  font-size: max(12px, 0.82em);
}
code, kbd { padding: 0.1em 0.3em; border-radius: 5px; background: var(--tint); }
kbd { border: 1px solid var(--rule); border-bottom-width: 2px; }
pre { width: max-content; margin: 0; padding: 0.9em 1em; direction: ltr; line-height: 1.3; tab-size: 4; }
pre code { padding: 0; background: none; font-size: 1em; }

.callout, details { padding: 0.7em 0.9em; border-radius: ${RADIUS.small}px; background: var(--tint); }
.callout { --kind: var(--link); border-inline-start: 4px solid var(--kind); }
.callout-tip { --kind: var(--tip); }
.callout-warning { --kind: var(--warning); }
.callout::before {
  content: attr(data-kind); display: block; color: var(--kind);
  font-size: max(12px, 0.7em); font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase;
}
:is(.callout, details) .wide { --cover: var(--tint); }
summary { margin: -0.7em -0.9em; padding: 0.7em 0.9em; min-height: 44px; font-weight: 700; cursor: pointer; }
details[open] > summary { margin-bottom: 0; }
.spoiler { border-radius: 4px; background: var(--tint); }
.spoiler.shut {
  background: repeating-linear-gradient(135deg, var(--muted) 0 2px, var(--rule) 2px 7px);
  cursor: pointer; -webkit-user-select: none; user-select: none;
}
.shut > span { visibility: hidden; }

.task { list-style: none; position: relative; }
.box {
  position: absolute; inset-inline-start: -1.3em; top: calc((var(--lineHeight) - 0.9) * 0.5em);
  width: 0.9em; height: 0.9em; border: 2px solid var(--muted); border-radius: 4px;
}
.task-done > .box { border: 0; background: var(--tip); ${icon(TICK)} }

mark { border-radius: 3px; background: var(--match); color: var(--ink); }
mark.current { background: var(--currentMatch); color: var(--onCurrentMatch); }
.current:not(mark) { outline: 3px solid var(--currentMatch); outline-offset: 1px; }
`;
