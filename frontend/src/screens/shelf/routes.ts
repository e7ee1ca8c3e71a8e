import type { ScreenTable } from "../../navigation/screenTable";

export type ShelfParams = {
  MyGames: undefined;
  AddGame: undefined;
};

export const shelfScreens: ScreenTable<ShelfParams> = {
  MyGames: { path: "my-games", load: () => import("./MyGamesScreen") },
  AddGame: { path: "my-games/add", load: () => import("./AddGameScreen") },
};
