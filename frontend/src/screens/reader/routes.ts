import type { ScreenTable } from "../../navigation/screenTable";

export type ReaderParams = {
  /**
   * Without `pageId` it continues reading. Any page but the saved one is a look-up, which leaves the
   * place alone, and with `peek` so is that one. `step` looks up one step on the page, and
   * `at` a shared paragraph.
   * `find` looks up the best match of a search.
   */
  Reader: { id: string; pageId?: string; peek?: "1"; step?: string; find?: string; at?: string };
  Bookmarks: { id: string };
  Preferences: undefined;
};

export const readerScreens: ScreenTable<ReaderParams> = {
  Reader: { path: "guides/:id/read/:pageId?", load: () => import("./ReaderScreen") },
  Bookmarks: { path: "guides/:id/bookmarks", load: () => import("./BookmarksScreen") },
  Preferences: { path: "preferences", load: () => import("./PreferencesScreen") },
};
