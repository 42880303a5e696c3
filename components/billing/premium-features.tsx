import { View } from "react-native";

import { IconTile } from "@/components/ui/icon";
import { OptionGroup, OptionInfo } from "@/components/ui/options";
import { Text } from "@/components/ui/text";

export function PremiumFeatures({ owned }: { owned: boolean }) {
  return (
    <>
      <View className="items-center gap-1.5">
        <IconTile
          name={owned ? "verified" : "workspace-premium"}
          tone={owned ? "success" : "primary"}
          size={72}
          round
        />
        <Text role="heading" aria-level={2} variant="title" className="mt-1.5 text-center">
          {owned ? "Premium is on" : "Less to do after each call"}
        </Text>
        <Text className="text-center text-muted">Calls, notes, action items, tasks and reminders are always free.</Text>
      </View>
      <OptionGroup title="What Premium adds">
        <OptionInfo
          icon="auto-awesome"
          tone="violet"
          label="Automatic summaries"
          hint="Each note is summarised as you finish it, with no extra tap."
        />
        <OptionInfo
          icon="cloud-sync"
          tone="teal"
          label="Daily sync"
          hint="An encrypted copy on your own drive, merged between your phones."
        />
      </OptionGroup>
    </>
  );
}
