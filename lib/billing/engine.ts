import type { SettingsStore } from "@/lib/settings/store";

import type { BillingService } from "./types";

/** Copies the store's answer into the settings, where it can be read without waiting. */
export function createBillingEngine({ service, settings }: { service: BillingService; settings: SettingsStore }) {
  async function refresh(): Promise<boolean> {
    const premium = await service.isPremium();
    await settings.update({ premium });
    return premium;
  }

  return {
    refresh,
    products: () => service.getProducts(),
    purchase: (id: string) => service.purchase(id).then(refresh),
    /** Resolves with whether there was a purchase to restore. */
    restore: () => service.restore().then(refresh),
  };
}
