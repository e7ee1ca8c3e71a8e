/** Keeps a statement under both databases' limits on parameters. */
const ROWS_AT_ONCE = 500;

export function* batches<Value>(values: Value[]): Generator<Value[]> {
  for (let start = 0; start < values.length; start += ROWS_AT_ONCE) {
    yield values.slice(start, start + ROWS_AT_ONCE);
  }
}
