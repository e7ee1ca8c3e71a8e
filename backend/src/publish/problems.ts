/** A path inside the guide folder, and a line from 1 where there is one. */
export interface Place {
  file: string;
  line?: number;
}

export interface Problem extends Place {
  /** An error stops the publish; a warning does not. */
  severity: "error" | "warning";
  message: string;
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

/** Ends the reading of a folder whose errors are already recorded. */
export class Abandoned extends Error {}

const MOST_ERRORS = 50;
const MOST_WARNINGS = 500;
const LONGEST_QUOTE = 80;

/** Collects what is wrong with a folder, so that an editor sees many causes in one run. */
export class Problems {
  readonly list: Problem[] = [];
  private errors = 0;
  private warnings = 0;

  get failed(): boolean {
    return this.errors > 0;
  }

  error({ file, line }: Place, message: string): void {
    this.list.push({ severity: "error", file, line, message });
    if (++this.errors >= MOST_ERRORS) throw new Abandoned();
  }

  /** `place` may be a function when the line is costly to find. */
  warn(place: Place | (() => Place), message: string): void {
    if (++this.warnings > MOST_WARNINGS) return;
    const { file, line } = typeof place === "function" ? place() : place;
    const last = this.warnings === MOST_WARNINGS ? " Further warnings are not shown." : "";
    this.list.push({ severity: "warning", file, line, message: message + last });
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
        if (!(error instanceof Fault) || error.isFatal) throw error;
        this.error(error.place, error.message);
      }
    }
    return outputs;
  }

  /** Call between steps where the later would only echo the earlier one's errors. */
  stopIfFailed(): void {
    if (this.failed) throw new Abandoned();
  }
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
