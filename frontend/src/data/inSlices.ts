import type { Work } from "@ggr/domain/chunks";

/** Half a frame. */
const SLICE_MS = 8;

/** For a long loop: await what it gives between the steps, and the screen draws between slices. */
export function pacer(): () => Promise<void> | undefined {
  let since = Date.now();
  return () => {
    if (Date.now() - since < SLICE_MS) return undefined;
    return new Promise((resume) => setTimeout(resume)).then(() => void (since = Date.now()));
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
