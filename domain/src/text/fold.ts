const PLAIN_ASCII = /^[ -~\t\r\n]*$/;
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]/g;
const NOT_WORD_OR_SPACE = /[^\p{L}\p{N}\p{M}\s]/gu;
/** Unicode would spell these as letters or spaces, or counts them as letters already. */
const MARKS_AND_APOSTROPHES = /[™®©´ʼ]/g;
/** Letters that Unicode does not take apart, spelled as people type them. */
const TYPED_AS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ı: "i",
  ς: "σ",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(TYPED_AS).join("")}]`, "g");

/** Lower case without accents or width variants. Punctuation stays. */
export function foldLetters(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(MARKS_AND_APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(UNDECOMPOSED, (letter) => TYPED_AS[letter] ?? letter)
    .normalize("NFC");
}

/** The form in which text is searched: folded letters, digits and spaces. */
export function fold(text: string): string {
  return foldLetters(text).replace(NOT_WORD_OR_SPACE, "");
}

/**
 * Joins folded pieces that are to be kept. One accent or curly quote in the source leaves them at
 * two bytes a character, and parsing is what makes an engine see that one will do.
 */
export function joinKeys(keys: readonly string[], between = ""): string {
  return JSON.parse(JSON.stringify(keys.join(between))) as string;
}
