import type { ScreenTable } from "../../navigation/screenTable";

export type MembershipParams = {
  /** With `gameId`, it also offers that game's Map Pass. The plans that give `wants` come first. */
  Membership: { gameId?: string; wants?: "downloads" | "mapExtras" } | undefined;
};

export const membershipScreens: ScreenTable<MembershipParams> = {
  Membership: { path: "membership", load: () => import("./MembershipScreen") },
};
