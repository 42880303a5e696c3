import { useQuery } from "@tanstack/react-query";

import { billingEngine, endPremium } from "@/runtime/billing";
import { showToast } from "@/runtime/toast";

import { useAction } from "./use-action";
import { useSetting } from "./use-settings";

export const usePremium = () => useSetting("premium");

export const useProducts = () => useQuery({ queryKey: ["products"], queryFn: billingEngine.products });

export function usePurchases() {
  return {
    purchase: useAction(billingEngine.purchase),
    end: useAction(endPremium),
    restore: useAction(async () => {
      const found = await billingEngine.restore();
      showToast({ message: found ? "Your purchase was restored." : "There is no earlier purchase to restore." });
    }),
  };
}
