export type DecimalMark = "." | ",";

const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const GROUPED = { ".": /^[-+]?\d{1,3}(,\d{3})+(\.\d*)?$/, ",": /^[-+]?\d{1,3}(\.\d{3})+(,\d*)?$/ };
const SPACE_BETWEEN_THOUSANDS = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;

/** A number as spreadsheets write it with that decimal mark; undefined when it is not one. */
export function parseNumber(cell: string, mark: DecimalMark): number | undefined {
  let text = cell.normalize("NFKC").replace(/^[−–]/, "-").replace(SPACE_BETWEEN_THOUSANDS, "");
  const other = mark === "." ? "," : ".";
  if (text.includes(other)) {
    if (!GROUPED[mark].test(text) || /^[-+]?0/.test(text)) return undefined;
    text = text.replaceAll(other, "");
  }
  text = text.replace(",", ".");
  return PLAIN.test(text) && Number.isFinite(Number(text)) ? Number(text) : undefined;
}

/** The decimal mark that the cells prove, when they prove just one. */
export function provenMark(cells: Iterable<string>): DecimalMark | undefined {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    const withPoint = parseNumber(cell, ".") !== undefined;
    if (withPoint !== (parseNumber(cell, ",") !== undefined)) proven.add(withPoint ? "." : ",");
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
