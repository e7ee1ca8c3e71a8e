import { BROKEN_LINK, OTHER, type WarningKind } from "./warningKinds";

/** A path inside the guide folder, and a line from 1 where there is one. */
export interface Place {
  file: string;
  line?: number;
}

export interface Problem extends Place {
  /** An error stops the publish; a warning does not. */
  severity: "error" | "warning";
  message: string;
  /** Of a warning. */
  kind?: WarningKind;
  /** How many more followed this one and were only counted. */
  unlisted?: number;
}

/** An error that makes the rest of a file or row unreadable. */
export class Fault extends Error {
  /** True when the other files should not be read either. */
  readonly isFatal: boolean = false;

  constructor(
    readonly place: Place,
    message: string,
  ) {
    super(message);
  }
}

/** Ends the reading of something whose error is already recorded. */
export class Abandoned extends Error {}

/** Past these, problems are only counted. */
const MOST_IN_GROUP = 500;
const MOST_GROUPS = 100;
const LONGEST_QUOTE = 80;

/**
 * Collects what is wrong with a folder, so that an editor sees every cause in one run. Errors are
 * grouped by file and warnings by kind, so a flood in one group hides nothing in another.
 */
export class Problems {
  /** In the order found. */
  readonly list: Problem[] = [];
  /** The place of every error so far. */
  readonly refused: Place[] = [];
  private readonly groups = new Map<string, Problem[]>();

  get failed(): boolean {
    return this.refused.length > 0;
  }

  error(place: Place, message: string): void {
    this.refused.push(place);
    const isFlood = this.groups.size >= MOST_GROUPS && !this.groups.has(place.file);
    this.add(isFlood ? "/" : place.file, place, { severity: "error", message });
  }

  /** `place` may be a function when the line is costly to find. */
  warn(place: Place | (() => Place), message: string, kind: WarningKind = OTHER): void {
    if (kind.heading === BROKEN_LINK.heading && this.failed) return;
    this.add(`/${kind.heading}`, place, { severity: "warning", message, kind });
  }

  /** Reads each input in turn. One that throws a `Fault` is recorded and left out. */
  async each<Input, Output>(
    inputs: Iterable<Input>,
    read: (input: Input) => Output | Promise<Output>,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (const input of inputs) {
      try {
        const output = read(input);
        outputs.push(output instanceof Promise ? await output : output);
      } catch (error) {
        if (error instanceof Abandoned) continue;
        if (!(error instanceof Fault) || error.isFatal) throw error;
        this.error(error.place, error.message);
      }
    }
    return outputs;
  }

  /** Takes over what another collection has listed. */
  adopt(list: Problem[]): void {
    for (const { severity, message, kind, unlisted = 0, ...place } of list) {
      for (let count = 0; count <= unlisted; count++) {
        if (severity === "error") this.error(place, message);
        else this.warn(place, message, kind);
      }
    }
  }

  /** Like `each`, for one thing. Undefined when it failed. */
  async attempt<Output>(read: () => Output | Promise<Output>): Promise<Output | undefined> {
    return (await this.each([read], (only) => only()))[0];
  }

  private add(
    key: string,
    place: Place | (() => Place),
    problem: Omit<Problem, keyof Place>,
  ): void {
    const group = this.groups.get(key) ?? [];
    this.groups.set(key, group);
    const last = group[MOST_IN_GROUP - 1];
    if (last) return void (last.unlisted = (last.unlisted ?? 0) + 1);
    const { file, line } = typeof place === "function" ? place() : place;
    const listed = { file, line, ...problem };
    group.push(listed);
    this.list.push(listed);
  }
}

/** With those that were only counted. */
export function countOf(problems: Problem[]): number {
  return problems.reduce((total, { unlisted = 0 }) => total + 1 + unlisted, 0);
}

/** An editor's text, short and safe to print. */
export function quote(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}

export function placeInWords({ file, line }: Place): string {
  return line ? `${file}:${line}` : file;
}

/** The line, from 1, of an offset into text. */
export function lineAt(text: string, offset: number): number {
  let line = 1;
  for (let at = text.indexOf("\n"); at >= 0 && at < offset; at = text.indexOf("\n", at + 1)) line++;
  return line;
}
