import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useSummaryServer } from "@/hooks/use-summary";
import { summaryEngine } from "@/runtime/summary";

const FIELDS = [
  "The contact's name",
  "The call's direction",
  "The call's duration",
  "The note's text",
  "The templates that you tapped",
];

export function ConsentSheet({ onClose }: { onClose: () => void }) {
  const server = useSummaryServer();
  const agree = useAction(() => summaryEngine.giveConsent().then(onClose));
  return (
    <ConfirmSheet title="Turn on AI summaries?" confirmLabel="Turn on" onConfirm={agree.run} onClose={onClose}>
      <Text>
        {server
          ? `For each summary, these are sent to ${new URL(server.endpoint).host}, where the model ${server.model} reads them:`
          : "No server is set, so summaries are written on this phone and nothing is sent. They are made from:"}
      </Text>
      <View className="gap-1.5">
        {FIELDS.map((field) => (
          <View key={field} className="flex-row items-center gap-2">
            <Icon name="check" size={18} tone="primary" />
            <Text>{field}</Text>
          </View>
        ))}
      </View>
      <Text variant="detail">
        The phone number is never sent, no audio is recorded, and older notes stay where they are. Another server will
        need your consent again.
      </Text>
    </ConfirmSheet>
  );
}
