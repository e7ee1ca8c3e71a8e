/** Half a frame. */
const SLICE_MS = 8;

/** Calls `each` in order, and lets the screen draw and hear taps between slices of the work. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  each: (item: Item) => void,
): Promise<void> {
  let since = Date.now();
  for (const item of items) {
    if (Date.now() - since >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume));
      since = Date.now();
    }
    each(item);
  }
}
