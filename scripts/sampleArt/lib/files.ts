import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import Papa from "papaparse";
import sharp, { type Sharp } from "sharp";
import type { Point } from "./geometry";

export const inSamples = (path: string): string =>
  join(import.meta.dirname, "../../../samples", path);

export function save(path: string, content: string | Buffer): void {
  mkdirSync(dirname(inSamples(path)), { recursive: true });
  writeFileSync(inSamples(path), content);
}

export async function savePicture(path: string, from: string | Sharp, quality = 82): Promise<void> {
  const picture = typeof from === "string" ? sharp(Buffer.from(from)) : from;
  save(path, await picture.webp({ quality, smartSubsample: true }).toBuffer());
}

export const saveTable = (path: string, rows: object[]): void =>
  save(path, `${Papa.unparse(rows, { newline: "\n" })}\n`);

export const readTable = <Row>(path: string): Row[] =>
  Papa.parse<Row>(readFileSync(inSamples(path), "utf8"), { header: true, skipEmptyLines: true })
    .data;

export interface Place {
  id: string;
  title: string;
  category: string;
  at: Point;
}

/** Written markers are the source of truth: the land is drawn to fit them. */
export const readPlaces = (path: string): Place[] =>
  readTable<Omit<Place, "at"> & { x: string; y: string }>(path).map((row) => ({
    ...row,
    at: [Number(row.x), Number(row.y)],
  }));
