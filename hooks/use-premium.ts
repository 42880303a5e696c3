import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { hasFeature, type GatedFeature } from "@/lib/billing/gate";
import { billingEngine, endPremium } from "@/runtime/billing";
import { settings } from "@/runtime/settings";
import { showToast } from "@/runtime/toast";

import { useAction } from "./use-action";
import { useSetting } from "./use-settings";

export const usePremium = () => useSetting("premium");

export function useFeature(feature: GatedFeature): boolean {
  return useStore(settings.store, (state) => hasFeature(state, feature));
}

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
