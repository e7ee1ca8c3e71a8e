/** One value, made again only when what it is made from has changed. */
export class Kept<Value> {
  private held: { from: readonly unknown[]; value: Value } | null = null;

  constructor(private readonly release: (value: Value) => void = () => {}) {}

  get value(): Value | undefined {
    return this.held?.value;
  }

  from(from: readonly unknown[], make: () => Value): Value {
    if (this.held?.from.every((input, place) => input === from[place])) return this.held.value;
    const value = make();
    this.clear();
    this.held = { from, value };
    return value;
  }

  clear(): void {
    if (this.held) this.release(this.held.value);
    this.held = null;
  }
}
