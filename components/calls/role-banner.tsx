import { Banner } from "@/components/ui/banner";
import { useAction } from "@/hooks/use-action";
import { usePhoneAccess } from "@/hooks/use-phone-access";
import { retryRole } from "@/runtime/phone-access";

/** Draws nothing while this is the default phone app. */
export function RoleBanner({ className }: { className?: string }) {
  const access = usePhoneAccess();
  const retry = useAction(retryRole);
  if (!access || access.roleHeld) return null;
  return (
    <Banner
      message="Not your default phone app, so calls are not logged here."
      action={{ label: "Retry", onPress: retry.run }}
      className={className}
    />
  );
}
