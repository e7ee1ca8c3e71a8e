import type { ColumnNames } from "./folder/columnNames";
import type { GuideFolder } from "./folder/guideFolder";
import type { Ledger } from "./identity/ledger";
import type { Pictures } from "./media/pictures";
import type { ParsedFiles } from "./parsedFiles";
import type { Problems } from "./problems";

/** What every reader of a guide folder works with. */
export interface Build {
  gameId: string;
  folder: GuideFolder;
  problems: Problems;
  columnNames: ColumnNames;
  ledger: Ledger;
  pictures: Pictures;
  parsed: ParsedFiles;
  /** Each page's HTML as it is published now, by id. */
  publishedHtml: ReadonlyMap<string, string>;
}
