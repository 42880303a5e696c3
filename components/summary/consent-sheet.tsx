import { View } from "react-native";

import { Card, SectionLabel } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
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

export function ConsentSheet({ onAgreed, onClose }: { onAgreed?: () => void; onClose: () => void }) {
  const server = useSummaryServer();
  const agree = useAction(async () => {
    await summaryEngine.giveConsent();
    onClose();
    onAgreed?.();
  });
  return (
    <ConfirmSheet title="Turn on AI summaries?" confirmLabel="Turn on" onConfirm={agree.run} onClose={onClose}>
      <Card className="flex-row items-center gap-3 p-3">
        <IconTile name={server ? "dns" : "smartphone"} tone={server ? "violet" : "success"} />
        <View className="flex-1">
          <Text variant="label">{server ? "Sent to a server" : "Written on this phone"}</Text>
          <Text variant="detail">
            {server
              ? `Notes go to ${new URL(server.endpoint).host}, where the model ${server.model} reads them.`
              : "No server is set, so nothing is sent."}
          </Text>
        </View>
      </Card>
      <View className="gap-1.5">
        <SectionLabel>{server ? "What is sent" : "What is used"}</SectionLabel>
        {FIELDS.map((field) => (
          <View key={field} className="flex-row items-center gap-2">
            <Icon name="check" size={18} tone="primary" />
            <Text>{field}</Text>
          </View>
        ))}
      </View>
      <Text variant="detail">
        {server
          ? "The phone number and older notes are not sent, and no call is recorded. Another server needs your consent again."
          : "No call is recorded. If you add a server later, you will be asked again."}
      </Text>
    </ConfirmSheet>
  );
}
