import { BENEFITS, type EntitlementKind, hasBenefit } from "./benefits";

export type Period = "month" | "year" | "life";

export interface Product {
  /** As it is registered with the stores. */
  id: string;
  kind: EntitlementKind;
  period: Period;
  gameId: string | null;
}

const MAP_PASS = "mappass.";

export const MEMBERSHIPS: readonly Product[] = [
  ...(["adfree", "mapexplorer", "premium"] as const).flatMap((kind) =>
    (["month", "year"] as const).map((period) => ({
      id: `${kind}.${period}`,
      kind,
      period,
      gameId: null,
    })),
  ),
  { id: "legend", kind: "legend", period: "life", gameId: null },
];

/** The stores allow no hyphen in a product's id, so a dot stands for each. */
export function mapPass(gameId: string): Product {
  return { id: MAP_PASS + gameId.replace(/-/g, "."), kind: "mappass", period: "life", gameId };
}

export function findProduct(id: string): Product | undefined {
  if (id.startsWith(MAP_PASS)) return mapPass(id.slice(MAP_PASS.length).replace(/\./g, "-"));
  return MEMBERSHIPS.find((product) => product.id === id);
}

type Plan = Omit<Product, "id">;

function outlasts(held: Plan, product: Plan): boolean {
  if (product.period === "life") return held.period === "life";
  return !(held.kind === product.kind && held.period === "month" && product.period === "year");
}

/**
 * Whether buying it would give nothing. What lasts for life still adds to a subscription, and a
 * monthly member can go annual.
 */
export function isCovered(product: Plan, held: readonly (Plan & { active: boolean })[]): boolean {
  const rivals = held.filter((plan) => outlasts(plan, product));
  return BENEFITS[product.kind].every((benefit) =>
    hasBenefit(rivals, benefit, product.gameId ?? undefined),
  );
}

/** The subscriptions that will be charged again, and give nothing that `others` do not. */
export function needlessBeside<Held extends Plan & { renewsAt: string | null }>(
  held: readonly Held[],
  others: readonly (Plan & { active: boolean })[],
): Held[] {
  const besides = (plan: Plan) => others.filter((other) => other !== plan);
  return held.filter((plan) => plan.renewsAt !== null && isCovered(plan, besides(plan)));
}
