const KB = 1024;
const MB = 1024 * KB;

/** What one guide folder may hold. docs/writing-a-guide.md lists them for editors. */
export const LIMITS = {
  files: 200_000,
  folderDepth: 32,
  yamlBytes: 512 * KB,
  yamlAliases: 100,
  pageBytes: 4 * MB,
  /** Pages, tables and settings together. */
  allTextBytes: 96 * MB,
  pages: 10_000,
  /** Of other files in one page. */
  includes: 1_000,
  steps: 100_000,
  tags: 100,
  /** Of HTML elements, and of YAML and GeoJSON values. */
  nesting: 100,
  tableBytes: 32 * MB,
  tableLineBytes: 1 * MB,
  /** With the empty rows that a spreadsheet may save. */
  tableLines: 1_100_000,
  geoJsonPositions: 2_000_000,
  /** In all tables and GeoJSON files together. */
  rows: 300_000,
  columns: 200,
  maps: 500,
  categoriesPerMap: 500,
  types: 64,
  creatures: 20_000,
  pictureBytes: 64 * MB,
  picturePixels: 8192 * 8192,
  mapPictureBytes: 256 * MB,
  mapPicturePixels: 16_384 * 16_384,
  pictureSeconds: 300,
  titleLength: 500,
  idLength: 60,
} as const;

export function sizeInWords(bytes: number): string {
  return bytes >= MB ? `${Math.ceil(bytes / MB)} MB` : `${Math.ceil(bytes / KB)} KB`;
}

export function countInWords(count: number): string {
  return count.toLocaleString("en-US");
}
