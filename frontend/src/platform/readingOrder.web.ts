/** Props for the outermost view of a recycled list's cell, by which `sortCells` finds it. */
export function cellMark(index: number): object {
  return { dataSet: { cell: index } };
}

/**
 * A recycling list draws its cells in order but leaves them shuffled in the document, which is what
 * the Tab key and screen readers follow. This puts them back in order.
 */
export function sortCells(scroller: unknown): void {
  const cells = (scroller as Element | undefined)?.querySelectorAll<HTMLElement>("[data-cell]");
  const holders = [...(cells ?? [])]
    .sort((a, b) => Number(a.dataset.cell) - Number(b.dataset.cell))
    .map((cell) => cell.parentElement!);
  // Moving an element takes the focus from it, so the others move around that one.
  const focused = holders.findIndex((holder) => holder.contains(document.activeElement));
  const fixed = focused < 0 ? holders.length >> 1 : focused;
  for (let at = fixed - 1; at >= 0; at--) {
    if (holders[at]!.nextSibling !== holders[at + 1]) holders[at + 1]!.before(holders[at]!);
  }
  for (let at = fixed + 1; at < holders.length; at++) {
    if (holders[at]!.previousSibling !== holders[at - 1]) holders[at - 1]!.after(holders[at]!);
  }
}
