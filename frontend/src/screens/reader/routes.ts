import type { ScreenTable } from "../../navigation/screenTable";

export type ReaderParams = {
  /**
   * Without `pageId` it continues reading. With `peek`, looking does not move the reading place.
   * With `top`, the page opens at its start even when it is the saved one.
   */
  Reader: { id: string; pageId?: string; peek?: "1"; top?: "1" };
  Bookmarks: { id: string };
  Preferences: undefined;
};

export const readerScreens: ScreenTable<ReaderParams> = {
  Reader: { path: "guides/:id/read/:pageId?", load: () => import("./ReaderScreen") },
  Bookmarks: { path: "guides/:id/bookmarks", load: () => import("./BookmarksScreen") },
  Preferences: { path: "preferences", load: () => import("./PreferencesScreen") },
};
