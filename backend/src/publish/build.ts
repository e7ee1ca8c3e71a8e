import type { ColumnNames } from "./folder/columnNames";
import type { GuideFolder } from "./folder/guideFolder";
import type { Ledger } from "./identity/ledger";
import type { Pictures } from "./media/pictures";
import type { Problems } from "./problems";

/** What every reader of a guide folder works with. */
export interface Build {
  gameId: string;
  folder: GuideFolder;
  problems: Problems;
  columnNames: ColumnNames;
  ledger: Ledger;
  pictures: Pictures;
}
