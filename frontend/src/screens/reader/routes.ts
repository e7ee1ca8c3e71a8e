import type { ScreenTable } from "../../navigation/screenTable";

export type ReaderParams = {
  /** Without `pageId` it continues reading. With `peek`, looking does not move the reading place. */
  Reader: { id: string; pageId?: string; peek?: "1" };
  Bookmarks: { id: string };
  Preferences: undefined;
};

export const readerScreens: ScreenTable<ReaderParams> = {};
