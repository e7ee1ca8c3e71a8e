import type { ScreenTable } from "../../navigation/screenTable";

export type MembershipParams = {
  /** With `gameId`, it also offers that game's Map Pass. */
  Membership: { gameId?: string } | undefined;
};

export const membershipScreens: ScreenTable<MembershipParams> = {
  Membership: { path: "membership", load: () => import("./MembershipScreen") },
};
