import type { ScreenTable } from "../../navigation/screenTable";

export type ShelfParams = {
  MyGames: undefined;
  AddGame: undefined;
  AllGames: undefined;
};

export const shelfScreens: ScreenTable<ShelfParams> = {
  MyGames: { path: "my-games", load: () => import("./MyGamesScreen") },
  AddGame: { path: "my-games/add", load: () => import("./AddGameScreen") },
  AllGames: { path: "games", load: () => import("./AllGamesScreen") },
};
