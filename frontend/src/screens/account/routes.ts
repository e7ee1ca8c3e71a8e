import type { ScreenTable } from "../../navigation/screenTable";

export type AccountParams = {
  SignIn: undefined;
  Account: undefined;
  /** Without `id`, the member's own. */
  Profile: { id?: string } | undefined;
  Info: { name: "about" | "team" | "privacy" | "terms" };
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { path: "sign-in", load: () => import("./SignInScreen") },
};
