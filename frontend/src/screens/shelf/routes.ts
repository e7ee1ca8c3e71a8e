import type { ScreenTable } from "../../navigation/screenTable";

export type ShelfParams = {
  MyGames: undefined;
};

export const shelfScreens: ScreenTable<ShelfParams> = {};
