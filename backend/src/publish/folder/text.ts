import { isUtf8 } from "node:buffer";
import { decodeBuffer } from "encoding-sniffer";
import { Fault, lineAt } from "../problems";
import type { GuideFolder } from "./guideFolder";

const BYTE_ORDER_MARK_LENGTH = 3;

export function isHtml(file: string): boolean {
  return /\.x?html?$/i.test(file);
}

/** UTF-8 unless a byte-order mark or an HTML page says otherwise. Lines end in `\n`. */
export function readText(folder: GuideFolder, file: string, limit: number): string {
  const bytes = folder.bytes(file, limit);
  folder.budget.spend("text", bytes.length, { file });
  return textOf(bytes, file);
}

/** For a file that the budget has already counted. */
export function textOf(bytes: Buffer, file: string): string {
  const isValid = isUtf8(bytes);
  const text = decodeBuffer(bytes, {
    defaultEncoding: "utf-8",
    // A page may name its encoding anywhere, and browsers then read it again.
    maxBytes: !isHtml(file) ? BYTE_ORDER_MARK_LENGTH : isValid ? undefined : bytes.length,
  }).replace(/\r\n?/g, "\n");
  const damage = text.search(isValid ? /\0/ : /[\0\ufffd]/);
  if (damage >= 0) {
    throw new Fault(
      { file, line: lineAt(text, damage) },
      'This is not UTF-8 text. Save the file as UTF-8 (in a spreadsheet, "CSV UTF-8").',
    );
  }
  return text.normalize();
}

/** Drops what JSON and YAML escapes can spell but a database cannot store. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, "");
}
