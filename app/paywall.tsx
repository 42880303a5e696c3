import { PremiumFeatures } from "@/components/billing/premium-features";
import { PurchaseButtons } from "@/components/billing/purchase-buttons";
import { Banner } from "@/components/ui/banner";
import { Page, ScrollBody } from "@/components/ui/screen";
import { usePremium, usePurchases } from "@/hooks/use-premium";

export default function PaywallRoute() {
  const owned = usePremium();
  const { end } = usePurchases();
  return (
    <Page title="Premium" footer={<PurchaseButtons owned={owned} />}>
      <ScrollBody>
        <PremiumFeatures owned={owned} />
        <Banner
          icon="info-outline"
          tone="primary"
          message="No store is connected to this version, so nothing is charged."
          action={owned ? { label: "Turn off", onPress: end.run } : undefined}
        />
      </ScrollBody>
    </Page>
  );
}
