import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { requestPhoneAccess } from "@/runtime/phone-access";
import { settings } from "@/runtime/settings";

export function Onboarding() {
  const finish = useAction(async () => {
    await requestPhoneAccess();
    await settings.update({ onboarded: true });
  });
  return (
    <View className="flex-1 p-5">
      <EmptyState icon="call" title="Call Manager" message="A phone app that remembers what you promised." />
      <Button label="Continue" busy={finish.pending} onPress={finish.run} />
    </View>
  );
}
