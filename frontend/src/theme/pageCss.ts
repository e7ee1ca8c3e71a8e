import { GUTTER, RADIUS, TARGET } from "./metrics";
import { CRATE, icon, PIN, picture, RETRY, TICK, TICK_IN_DISC, ZOOM } from "./pageIcons";
import type { Paper } from "./papers";
import type { Typeface } from "./typefaces";

/** The values of the custom properties that `PAGE_CSS` uses. */
export function pageVariables(paper: Paper, face: Typeface, size: number): Record<string, string> {
  const { body, headings, lineHeight } = face;
  const tick = picture(TICK, paper.onTicked);
  const values = { ...paper, body, headings, lineHeight, size: `${size}px`, tick };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`--${name}`, String(value)]),
  );
}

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
a.is-found[href]::before { background: var(--found); ${icon(TICK_IN_DISC)} }

img { display: inline-block; max-width: 100%; height: auto; vertical-align: middle; }
img.large { margin: 0.2em 0; border-radius: ${RADIUS.small - 4}px; background: var(--tint); }
img[role="button"], a[href^="/media/"] { cursor: zoom-in; }
.failed {
  display: inline-flex; flex-direction: column; align-items: center; justify-content: center; gap: 6px;
  max-width: 100%; border: 1px dashed var(--outline); border-radius: ${RADIUS.small - 4}px;
  color: var(--muted); vertical-align: middle; cursor: pointer;
}
.failed img { display: none; }
.failed::before { content: ""; width: 24px; max-width: 100%; aspect-ratio: 1; background: currentColor; ${icon(RETRY)} }
.failed.large { max-height: 14em; min-width: min(100%, 9em); min-height: ${TARGET}px; margin: 0.2em 0; padding: 8px; background: var(--tint); }
.failed.large::after { content: attr(data-words); font-size: max(12px, 0.75em); line-height: 1.3; text-align: center; }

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
.lines > * { transform-origin: 0 0; }
.lines.shrunk { overflow: hidden; background: var(--cover); cursor: zoom-in; }
.lines.enlarged { cursor: zoom-out; }
.lines.wrapped > pre { width: auto; white-space: pre-wrap; overflow-wrap: anywhere; }
.enlarge { display: none; }
.enlarge.offered {
  display: flex; align-items: center; gap: 4px; width: fit-content; min-height: ${TARGET}px;
  margin-top: -0.6em; margin-inline-start: auto; color: var(--link); font-size: max(12px, 0.72em); font-weight: 700; cursor: pointer;
}
.enlarge::before { content: ""; width: 1.3em; height: 1.3em; background: currentColor; ${icon(ZOOM)} }
.enlarge::after { content: attr(aria-label); }
table { min-width: 100%; border-collapse: collapse; font-size: max(12px, 0.85em); line-height: 1.45; }
th, td { padding: 0.55em 0.6em; border-bottom: 1px solid var(--rule); vertical-align: top; }
:is(th, td):not([align]) { text-align: start; }
.wordy { min-width: min(13em, 46vw); }
.unspaced { min-width: calc(var(--room) * 1em + 1.2em); }
.long { overflow-wrap: anywhere; }
.long:not(.wordy) { min-width: min(11em, 38vw); }
:is(th, td) img { max-width: min(60vw, 20rem); }
code, kbd, samp, pre, .original {
  font-family: ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace;
  font-size: max(12px, 0.82em);
}
code, kbd { padding: 0.1em 0.3em; border-radius: 5px; background: var(--tint); }
kbd { border: 1px solid var(--rule); border-bottom-width: 2px; }
pre { width: max-content; margin: 0; padding: 0.9em 1em; direction: ltr; line-height: 1.3; tab-size: 4; }
pre code { padding: 0; background: none; font-size: 1em; }
u, ins { text-decoration-thickness: 1px; text-underline-offset: 0.18em; }
ins { text-decoration-style: double; text-decoration-color: var(--tip); }
rt { font-size: max(10px, 0.55em); }

/* Plain text holds its lines, and reflows unless it is inside .original. */
ul.typed, .typed ul { list-style: none; padding-inline-start: 0; }
.typed li { margin: 0.15em 0; padding-inline-start: 1.2em; text-indent: -1.2em; }
.typed li > ul { margin: 0; }
.original { width: max-content; line-height: 1.3; tab-size: 8; }
.original :is(.typed, .typed li, .typed ul) {
  width: auto; margin: 0; padding: 0; font: inherit; white-space: pre; text-indent: 0; tab-size: 8;
}
.original :is(h1, h2, h3, h4, h5, h6).typed { font-weight: 700; }
.original small { font-size: inherit; }
.original [data-raw]::before { content: attr(data-raw); }
pre.typed { tab-size: 8; }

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
.spoiler.with-picture { display: inline-block; max-width: 100%; }

/* New since it was read. The bar stands in the margin, so that no line moves. */
.new { --glow: color-mix(in srgb, var(--tip) 11%, var(--ground)); background: var(--tint); background: var(--glow); }
.new:not(tr, details) { border-radius: 2px; box-shadow: -6px 0 var(--glow), 6px 0 var(--glow), -9px 0 var(--tip); }
[dir="rtl"] .new:not(tr, details), .new[dir="rtl"] { box-shadow: -6px 0 var(--glow), 6px 0 var(--glow), 9px 0 var(--tip); }
tr.new, details.new, pre.new { box-shadow: inset 3px 0 var(--tip); }

mark { border-radius: 3px; background: var(--match); color: var(--ink); }
mark.current { background: var(--currentMatch); color: var(--onCurrentMatch); }
.current:not(mark) { outline: 3px solid var(--currentMatch); outline-offset: 1px; }
`;
