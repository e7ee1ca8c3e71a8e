import { looseName } from "../names";

function isList(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !isList(value);
}

/** A column holds a record as JSON, or a plain value. */
function opened(column: unknown): unknown {
  if (typeof column !== "string" || !/^[[{]/.test(column)) return column;
  try {
    return JSON.parse(column);
  } catch {
    return column;
  }
}

function letters(text: string): string {
  return looseName(text).replace(/(?<=\p{L}) (?=\p{L})/gu, "");
}

/** `now` itself, wherever `was` did not hold the value at all or only spelt it otherwise. */
function withDrawingOf(was: unknown, now: unknown): unknown {
  if (was === undefined || was === now || (was === null && isList(now))) return now;
  if (typeof was === "string" && typeof now === "string") {
    return letters(was) === letters(now) ? now : was;
  }
  if (isList(was) && isList(now) && was.length === now.length) {
    return was.map((value, index) => withDrawingOf(value, now[index]));
  }
  if (!isObject(was) || !isObject(now)) return was;
  return Object.fromEntries(
    Object.entries(now).map(([name, value]) => [name, withDrawingOf(was[name], value)]),
  );
}

/**
 * A row that another release stored, as this one would have. Fields that only one of the two has,
 * and labels spelt another way, are the release's doing. Values that differ are left as they were.
 */
export function redrawnRow<Row extends object>(was: Row, now: Row): Row {
  const columns = Object.entries(now).map(([name, column]): [string, unknown] => {
    const earlier: unknown = was[name as keyof Row];
    if (earlier === column) return [name, column];
    const value = withDrawingOf(opened(earlier), opened(column));
    return [name, isList(value) || isObject(value) ? JSON.stringify(value) : value];
  });
  return Object.fromEntries(columns) as Row;
}
