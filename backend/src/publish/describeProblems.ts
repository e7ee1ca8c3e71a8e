import { join } from "node:path";
import { append } from "./directory";
import { countInWords } from "./limits";
import { countOf, placeInWords, type Problem } from "./problems";
import { EFFECTS, type WarningKind } from "./warningKinds";

const SHOWN: Record<WarningKind["effect"] | "error", number> = {
  error: 10,
  lost: 25,
  changed: 3,
  advice: 3,
};

/** One file's errors, or the warnings of one kind. */
export interface ProblemGroup {
  /** Null for errors. */
  heading: string | null;
  shown: Problem[];
  leftOut: number;
}

/** Errors, then warnings with lost content first. */
export function groupProblems(problems: Problem[], all = false): ProblemGroup[] {
  const groups = new Map<string, Problem[]>();
  for (const problem of problems) {
    append(groups, problem.kind?.heading ?? `${problem.severity} ${problem.file}`, problem);
  }
  const rank = ([first]: Problem[]): number =>
    first?.kind ? EFFECTS.indexOf(first.kind.effect) : -1;
  return [...groups.values()]
    .sort((a, b) => rank(a) - rank(b))
    .map((group) => {
      const kind = group[0]?.kind;
      const most = SHOWN[kind?.effect ?? "error"];
      // A line that counts one more would take the room of that one.
      const shown = all || group.length <= most + 1 ? group : group.slice(0, most);
      return { heading: kind?.heading ?? null, shown, leftOut: countOf(group) - shown.length };
    });
}

/** Each problem is in the form that editors and terminals link to the line. */
export function describeProblems(
  location: string,
  { problems }: { problems: Problem[] },
  all = false,
): string[] {
  return groupProblems(problems, all)
    .flatMap(({ heading, shown, leftOut }) => [
      heading ? `${heading} (${countInWords(shown.length + leftOut)}):` : [],
      shown.map(
        ({ file, line, severity, message }) =>
          `${placeInWords({ file: join(location, file), line })}: ${severity}: ${message}`,
      ),
      leftOut > 0 ? leftOutInWords(leftOut, heading ? "like these" : "errors", all) : [],
    ])
    .flat()
    .map(printable);
}

function leftOutInWords(count: number, what: string, all: boolean): string {
  return `  and ${countInWords(count)} more ${what}${all ? "" : " (see --all)"}`;
}

/** An editor's text must not be able to steer the terminal. */
export function printable(line: string): string {
  return line.replace(/\p{Cc}/gu, " ");
}
