export const ENTITLEMENT_KINDS = ["adfree", "mapexplorer", "premium", "legend", "mappass"] as const;
export type EntitlementKind = (typeof ENTITLEMENT_KINDS)[number];
export type Benefit = "noAds" | "mapExtras" | "downloads" | "sync";

/** What each purchase gives. The app, its membership screen and the server all read this. */
export const BENEFITS: Record<EntitlementKind, readonly Benefit[]> = {
  adfree: ["noAds"],
  mapexplorer: ["mapExtras"],
  mappass: ["mapExtras"],
  premium: ["noAds", "downloads", "sync"],
  legend: ["noAds", "downloads", "sync"],
};

interface Held {
  kind: EntitlementKind;
  gameId: string | null;
  active: boolean;
}

/** A Map Pass counts only for its own game. */
export function hasBenefit(held: readonly Held[], benefit: Benefit, gameId?: string): boolean {
  return held.some(
    (entitlement) =>
      entitlement.active &&
      BENEFITS[entitlement.kind].includes(benefit) &&
      (entitlement.kind !== "mappass" || entitlement.gameId === gameId),
  );
}
