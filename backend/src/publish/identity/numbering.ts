/** Digits anywhere, and a Roman numeral or a single letter at the end of a lower-case title. */
const NUMBER = /\p{Nd}+|(?<=\s)(?:x{0,3}(?:ix|iv|v?i{1,3}|v|x)|[a-z])$/gu;

/** "seed 12" and "seed 13" have one stem, as an editor may renumber them at any time. */
export function stemOfTitle(title: string): string {
  return title.replace(NUMBER, "#");
}

export function isNumbered(title: string): boolean {
  return stemOfTitle(title) !== title;
}

/** Orders titles of one stem by their numbers. */
export function byNumber(a: string, b: string): number {
  return a.length - b.length || (a < b ? -1 : Number(a > b));
}
