import type { Work } from "@ggr/domain/chunks";

/** Half a frame. */
const SLICE_MS = 8;

/** For a long loop: await what it gives between the steps, and the screen draws between slices. */
export function pacer(): () => Promise<void> | undefined {
  let since = Date.now();
  let last = since;
  return () => {
    const now = Date.now();
    // The next step is taken to be as long as the last, so that long steps do not overrun a slice.
    const nextEnd = now + (now - last);
    last = now;
    if (nextEnd - since < SLICE_MS) return undefined;
    return new Promise((resume) => setTimeout(resume)).then(() => void (since = last = Date.now()));
  };
}

export async function workInSlices<Result>(work: Work<Result>): Promise<Result> {
  let result!: Result;
  function* steps(): Work {
    result = yield* work;
  }
  await inSlices(steps(), () => {});
  return result;
}

/** Calls `each` in order, and lets the screen draw and hear taps between slices of the work. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  each: (item: Item) => void,
): Promise<void> {
  const pace = pacer();
  for (const item of items) {
    const pause = pace();
    if (pause) await pause;
    each(item);
  }
}
