/** Work that yields now and then, so that its caller can let the screen draw between the parts. */
export type Work<Result = void> = Generator<void, Result>;

/** A few milliseconds of a loop that folds text, on an engine without a JIT. */
export const CHUNK = 256;

/** Calls `each` for consecutive ranges from 0 up to `count`, end excluded. */
export function* inChunks(count: number, each: (start: number, end: number) => void): Work {
  for (let start = 0; start < count; start += CHUNK) {
    each(start, Math.min(count, start + CHUNK));
    yield;
  }
}

/** Does all that is left of the work at once. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
