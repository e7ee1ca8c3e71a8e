import { RADIUS, TARGET } from "./metrics";
import { FILTER, icon, TICK, WARNING } from "./pageIcons";

const BOX = 24;
/** The room around the drawn box that is still its target. */
const REACH = (TARGET - BOX) / 2;
const INDENT = TARGET - REACH + 2;
/** A list clips what it paints, so it leaves this much beside it for targets and marks. */
const SPILL = 14;

/**
 * Steps, and what stands between a page's title and its text. Nothing in a step is positioned,
 * because thousands of layers would slow every frame.
 */
export const STEP_CSS = `
.head > * { margin-bottom: 0.5em; }
.tally { display: flex; align-items: center; gap: 12px; color: var(--muted); font-size: max(13px, 0.75em); }
.tally .words { white-space: nowrap; font-variant-numeric: tabular-nums; }
.tally .bar { flex: 1; height: 4px; border-radius: 2px; background: var(--rule); overflow: hidden; }
.tally .bar > span { display: block; width: 0; height: 100%; background: var(--ticked); }
.chip {
  display: inline-flex; align-items: center; gap: 8px; min-height: ${TARGET}px; padding: 0 16px;
  border: 1px solid var(--rule); border-radius: ${RADIUS.pill}px; background: var(--tint); color: var(--ink);
  font-size: max(14px, 0.75rem); font-weight: 700; cursor: pointer; -webkit-user-select: none; user-select: none;
}
.chip:active { opacity: 0.65; }
.box:active::before { border-color: var(--ticked); }
.chip::after { content: attr(aria-label); }
.chip.filter::before { content: ""; width: 1.3em; height: 1.3em; background: currentColor; ${icon(FILTER)} }
.chip.layout::before {
  content: ""; width: 32px; height: 18px; border-radius: 9px;
  background: radial-gradient(circle at 9px, var(--ground) 6px, var(--outline) 7px);
}
.chip.layout[aria-checked="true"]::before {
  background: radial-gradient(circle at 23px, var(--onTicked) 6px, var(--ticked) 7px);
}

.steps { contain: layout; }
article > .steps {
  --indent: 1.4em; contain: layout paint;
  margin-inline: -${SPILL}px; padding-inline: calc(var(--indent) + ${SPILL}px) ${SPILL}px;
}
article > ol.steps { --indent: 1.8em; }
.steps.runs-on { margin-bottom: 0; }
li[data-step] {
  --line: calc(var(--lineHeight) * 1rem); --pad: max(4px, (${TARGET}px - var(--line)) / 2);
  min-height: ${TARGET}px; margin: 0; margin-inline-start: -1.4em; padding: var(--pad) 0;
  padding-inline-start: ${INDENT}px; list-style: none; color: var(--ink); cursor: pointer;
}
ol > li[data-step] { margin-inline-start: -1.8em; list-style: inside decimal; }
li[data-step] > :last-child { margin-bottom: 0; }
li[data-step] > :is(ul, ol):last-child { margin-bottom: calc(-1 * var(--pad)); }
li[data-step] > .box + p { display: inline; }
li[data-step] > .box + p + * { margin-top: 0.35em; }
.box {
  float: left; width: ${TARGET}px; height: ${TARGET}px; padding: ${REACH}px;
  margin: calc((var(--line) - ${TARGET}px) / 2) 0; margin-inline-start: -${INDENT + REACH}px;
}
[dir="rtl"] .box { float: right; }
[dir="rtl"] [dir="ltr"] .box { float: left; }
.box::before {
  content: ""; display: block; box-sizing: border-box; height: ${BOX}px;
  border: 2px solid var(--outline); border-radius: 7px;
}
.box[aria-checked="true"]::before { border-color: var(--ticked); background: var(--tick) center / 18px no-repeat var(--ticked); }
.box:focus-visible { outline-offset: -6px; border-radius: ${RADIUS.small}px; }
.fade li.done { color: var(--muted); }
.fade li.done a[href] { color: inherit; }
.fade li.done li:not(.done) a[href] { color: var(--link); }
li.away { display: none; }
li.sought { border-radius: ${RADIUS.small}px; background: var(--tint); box-shadow: 0 0 0 6px var(--tint); }
.ticked { padding-inline-start: 1em; margin-inline-end: 0.3em; background: var(--tip); ${icon(TICK)} }

.badge {
  display: inline-block; padding: 0.1em 0.6em; border-radius: 8px;
  background: var(--tint); color: var(--muted); font-size: max(12px, 0.68em); font-weight: 700;
  line-height: 1.6; vertical-align: 0.1em;
}
.badge::after { content: attr(data-name); }
.badge.warns { background: var(--missableTint); color: var(--missable); }
.badge.warns::before, .last-call h2::before {
  content: ""; margin-inline-end: 0.35em; padding-inline-start: 1em; background: currentColor; ${icon(WARNING)}
}
.fade li.done > .badges > .badge, .fade li.done > p > .badges > .badge { background: var(--tint); color: var(--muted); }

.last-call { padding: 0.7em 0.9em; border: 1px solid var(--missable); border-radius: ${RADIUS.tile}px; background: var(--missableTint); }
.last-call h2 { margin: 0.2em 0; color: var(--missable); font-size: max(14px, 0.9rem); text-wrap: wrap; }
.last-call ul { margin: 0; }
.last-call li { font-size: 0.9rem; --line: calc(var(--lineHeight) * 0.9rem); }
.last-call small { display: block; color: var(--muted); }
`;
