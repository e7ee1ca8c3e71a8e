import type { Work } from "@ggr/domain/chunks";

/** How long one piece of long work runs before other requests are heard. */
const SLICE_MS = 5;

const waiting: (() => void)[] = [];
let sliceEnd = 0;

function resumeNext(): void {
  sliceEnd = performance.now() + SLICE_MS;
  waiting.shift()?.();
  if (waiting.length > 0) setImmediate(resumeNext);
}

/**
 * Await this between the steps of long work. All such work shares one slice of each turn of the
 * event loop, so however many long requests there are, a short one waits for a single slice.
 */
export function giveWay(): Promise<void> | undefined {
  return performance.now() < sliceEnd ? undefined : nextTurn();
}

/** Waits in line for a turn of the event loop of one's own. */
export function nextTurn(): Promise<void> {
  return new Promise((resume) => {
    if (waiting.push(resume) === 1) setImmediate(resumeNext);
  });
}

/** Does work from `domain/`, giving way where it yields. */
export async function workInTurns<Result>(work: Work<Result>): Promise<Result> {
  for (;;) {
    const turn = giveWay();
    if (turn) await turn;
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** `values.map(convert)`, giving way as it goes. */
export async function mapInTurns<Value, Result>(
  values: Iterable<Value>,
  convert: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const value of values) {
    const turn = giveWay();
    if (turn) await turn;
    results.push(convert(value));
  }
  return results;
}
