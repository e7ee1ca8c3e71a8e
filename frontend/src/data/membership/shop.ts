import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "../api/client";
import { publicQuery, refresh } from "../api/queries";
import { queryClient } from "../api/queryClient";
import { ownerOf, queryKeyOf } from "../api/queryKey";
import { session$ } from "../session/session";
import type { Billing, PricedProduct } from "./billing";
import { localBilling } from "./localBilling";

const billing: Billing = localBilling(() => session$.peek()?.userId);

/** Whether purchases here are pretend ones. */
export const TAKES_NO_MONEY = billing.store === "local";

billing.onEntitlementChanged(async (receipt) => {
  await api("POST /api/receipts", { body: receipt });
  // Ads, maps and downloads all answer differently now.
  await queryClient.invalidateQueries({ predicate: (query) => ownerOf(query) !== null });
});

export function useProducts(gameId: string | undefined): UseQueryResult<PricedProduct[]> {
  return useQuery({
    queryKey: queryKeyOf("products", { gameId }, null),
    queryFn: () => billing.getProducts(gameId),
  });
}

/** Whether the server takes this store's receipts; undefined until it has said. */
export function useStoreAccepted(): boolean | undefined {
  return useQuery(publicQuery("GET /api/stores", {}, { keep: true })).data?.items.includes(
    billing.store,
  );
}

export function usePurchase(): UseMutationResult<boolean, Error, string> {
  return useMutation({
    mutationFn: (productId) => billing.purchase(productId),
    // It may have reached the server, and only the answer been lost.
    onError: () => void refresh("GET /api/entitlements"),
  });
}

/** Gives how many purchases the store sent again, and how many the account now holds. */
export function useRestore(): UseMutationResult<{ sent: number; held: number }, Error, void> {
  return useMutation({
    async mutationFn() {
      const sent = await billing.restore();
      const { items } = await api("GET /api/entitlements");
      void refresh("GET /api/entitlements");
      return { sent, held: items.filter(({ active }) => active).length };
    },
  });
}
