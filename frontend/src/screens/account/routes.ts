import type { ScreenTable } from "../../navigation/screenTable";

export type AccountParams = {
  SignIn: undefined;
  SignedIn: undefined;
  Account: undefined;
  /** Without `id`, the member's own. */
  Profile: { id?: string } | undefined;
  Info: { name: "about" | "team" | "privacy" | "terms" };
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { path: "sign-in", load: () => import("./SignInScreen") },
  SignedIn: { path: "signed-in", load: () => import("./SignedInScreen") },
  Account: { path: "account", load: () => import("./AccountScreen") },
  Info: { path: "info/:name", load: () => import("./InfoScreen") },
  Profile: { path: "profile/:id?", load: () => import("./ProfileScreen") },
};
