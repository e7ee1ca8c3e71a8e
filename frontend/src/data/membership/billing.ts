import type { Receipt } from "@ggr/domain/api/billing";
import type { Product } from "@ggr/domain/billing/products";

export interface PricedProduct extends Product {
  /** As the store writes it, in the player's currency. */
  price: string;
}

/** What the app needs of a store. A store release implements it with that store's library. */
export interface Billing {
  store: Receipt["store"];
  /** The memberships, and the Map Pass of the game if one is named. */
  getProducts(gameId?: string): Promise<PricedProduct[]>;
  /** False when the player cancels. It rejects when the purchase fails; neither changes anything. */
  purchase(productId: string): Promise<boolean>;
  /** Announces every earlier purchase again, and gives their number. */
  restore(): Promise<number>;
  /** Hears each purchase, renewal and restore. One is finished only when the listener resolves. */
  onEntitlementChanged(listener: (receipt: Receipt) => Promise<void>): () => void;
}
