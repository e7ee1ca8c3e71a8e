import { looseName, plainId } from "./names";
import { Abandoned, Fault, type Place, placeInWords, quote } from "./problems";

const NAMING_COLUMNS = ["id", "title", "name"];

function isRow(place: Place): place is Place & { text(column: string): string } {
  return "text" in place && typeof place.text === "function";
}

/** Finds what an editor refers to: by id first, then by name in any letter case. */
export class Directory<Value> {
  private readonly byId = new Map<string, Value[]>();
  private readonly named: [string, Value][] = [];
  private byName: Map<string, Value[]> | undefined;
  private readonly excused = new Set<string>();
  private excusesAll = false;

  /** `subject` names the kind of thing in messages. */
  constructor(private readonly subject: string) {}

  add(value: Value, id: string | undefined, ...names: string[]): void {
    if (id) append(this.byId, plainId(id), value);
    for (const name of id ? [id, ...names] : names) this.named.push([name, value]);
    this.byName = undefined;
  }

  /**
   * Takes the places of the errors met while this was filled, so that a reference to a refused row
   * is not reported as a second error. After an error in a whole file, any reference may be one.
   */
  excuse(refused: Place[]): void {
    for (const place of refused) {
      if (!isRow(place)) this.excusesAll = true;
      else for (const column of NAMING_COLUMNS) this.excused.add(looseName(place.text(column)));
    }
  }

  has(reference: string): boolean {
    return this.matches(reference).length > 0;
  }

  /** The one thing meant, or the reason why there is none. */
  find(reference: string): { value: Value } | { value?: undefined; cause: string } {
    const [value, rival] = this.matches(reference);
    if (value === undefined) return { cause: `There is no ${this.subject} ${quote(reference)}.` };
    if (rival === undefined) return { value };
    return {
      cause: `${quote(reference)} fits more than one ${this.subject}. Use its id, or file/id.`,
    };
  }

  require(reference: string, place: Place): Value {
    const found = this.find(reference);
    if (!("cause" in found)) return found.value;
    const name = looseName(reference.slice(reference.lastIndexOf("/") + 1));
    if (this.excusesAll || this.excused.has(name)) throw new Abandoned();
    throw new Fault(place, found.cause);
  }

  private matches(reference: string): Value[] {
    return (
      this.byId.get(plainId(reference)) ??
      this.names().get(looseName(reference)) ??
      this.names().get(plainId(reference)) ??
      []
    );
  }

  /** Built on first use, as most references are ids. */
  private names(): Map<string, Value[]> {
    if (this.byName) return this.byName;
    const byName = new Map<string, Value[]>();
    for (const [name, value] of this.named) {
      const key = looseName(name);
      if (byName.get(key)?.at(-1) !== value) append(byName, key, value);
    }
    return (this.byName = byName);
  }
}

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** A check that throws when it is given an id for the second time. */
export function uniqueIds(): (id: string | undefined, place: Place) => void {
  const seen = new Map<string, Place>();
  return (id, place) => {
    if (!id) return;
    const first = seen.get(id);
    if (first) {
      throw new Fault(place, `The id ${quote(id)} is already used at ${placeInWords(first)}.`);
    }
    seen.set(id, place);
  };
}
