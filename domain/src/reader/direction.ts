const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const LETTERS = /\p{L}+/gu;
/** Enough of a text to tell. */
const SAMPLE = 2000;

function lettersIn(text: string, kind: RegExp): number {
  return (text.match(kind) ?? []).reduce((sum, run) => sum + run.length, 0);
}

/**
 * The way that a text runs, by its letters as a whole: its first word may be a name in another
 * script. Undefined for a text without letters.
 */
export function directionOf(text: string): "ltr" | "rtl" | undefined {
  const sample = text.slice(0, SAMPLE);
  const all = lettersIn(sample, LETTERS);
  if (all === 0) return undefined;
  // Hebrew and Arabic leave out most vowels, and so need fewer letters to say as much.
  return lettersIn(sample, RIGHT_TO_LEFT) / all > 0.3 ? "rtl" : "ltr";
}
