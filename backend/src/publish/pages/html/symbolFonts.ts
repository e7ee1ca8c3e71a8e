import { quote } from "../../problems";
import { REDRAWN, type Warn } from "../remarks";

function pairs(list: string): Map<string, string> {
  return new Map(list.split(" ").map(([typed = "", ...drawn]) => [typed, drawn.join("")]));
}

/** What Word's bullets and automatic corrections use: the letter typed, then the sign drawn. */
const WINGDINGS = pairs(
  "à→ ß← á↑ â↓ ã↖ ä↗ å↙ æ↘ è➔ ç⬅ é⬆ ê⬇ ï⇦ ð⇨ ó⬄ §▪ Ø➢ l● n■ o□ q❑ u◆ v❖ ¨☐ ü✓ û✗ þ☑ ý☒ «★ J☺ K😐 L☹",
);
const SYMBOL = pairs(
  "·• ®→ ¬← \u00ad↑ ¯↓ «↔ Þ⇒ Ü⇐ ´× ¸÷ ³≥ £≤ ¹≠ »≈ ¥∞ ±± °° -− ¨♦ ©♥ ª♠ §♣ aα bβ gγ dδ DΔ mμ pπ SΣ WΩ",
);
const SYMBOL_FONT = /^["']?(symbol|wingdings(?: \d)?|webdings|(?:itc )?zapf ?dingbats)["']?(?:,|$)/;
/** Word may save a symbol's code in this private range. */
const PRIVATE_CODES = 0xf000;

/** Text in a picture font is letters that only that font draws as signs. */
export function readSymbols(
  text: string,
  font: string,
  line: number | undefined,
  warn: Warn,
): string {
  const name = SYMBOL_FONT.exec(font)?.[1];
  if (!name) return text;
  const signs = name === "symbol" ? SYMBOL : name === "wingdings" ? WINGDINGS : undefined;
  let unknown = "";
  const read = text.replace(/[!-~\u00a1-\u00ff\u0152-\u2122\uf021-\uf0ff]/g, (character) => {
    const typed =
      character >= "\uf000"
        ? String.fromCharCode(character.charCodeAt(0) - PRIVATE_CODES)
        : character;
    const sign =
      signs?.get(typed) ??
      (name === "symbol" && /[\d!#%&()+,./:;<=>?[\]]/.test(typed) ? typed : undefined);
    if (!sign) unknown += typed;
    return sign ?? typed;
  });
  if (unknown) {
    warn(
      line,
      `${quote(unknown)} is a sign in the font ${name}, and shows as that letter. Type the sign itself.`,
      REDRAWN,
    );
  }
  return read;
}
