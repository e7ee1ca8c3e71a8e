import type { Work } from "@ggr/domain/chunks";
import { useEffect, useMemo, useReducer, useRef } from "react";
import { inSlices } from "./inSlices";

interface Job<Result> {
  outcome?: { result: Result } | { fault: unknown };
  dropped: boolean;
  ended?: Promise<void>;
}

function run<Result>(work: Work<Result>): Job<Result> {
  const job: Job<Result> = { dropped: false };
  function* steps(): Work {
    try {
      while (!job.dropped && !job.outcome) {
        const step = work.next();
        if (step.done) job.outcome = { result: step.value };
        else yield;
      }
    } catch (fault) {
      job.outcome = { fault };
    }
  }
  job.ended = inSlices(steps(), () => {});
  return job;
}

/**
 * The result of work that may be long. Short work ends within the render. Longer work goes on
 * between frames, and the result before it stands until then. A new `start` drops the old work.
 */
export function useWork<Result>(start: () => Work<Result>): Result | undefined {
  const job = useMemo(() => run(start()), [start]);
  const [, render] = useReducer((count: number) => count + 1, 0);
  const latest = useRef<Result>(undefined);
  const { outcome } = job;
  const waits = !outcome;
  useEffect(() => {
    job.dropped = false;
    if (waits) void job.ended?.then(() => job.dropped || render());
    return () => void (job.dropped = true);
  }, [job, waits]);
  if (outcome && "fault" in outcome) throw outcome.fault;
  if (outcome) latest.current = outcome.result;
  return latest.current;
}
