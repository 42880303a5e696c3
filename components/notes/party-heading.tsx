import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useShownName } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { partyPath, partyTitle, type Party } from "@/lib/contacts/party";

/** Who a note is about. It leads to their page, where they have one. */
export function PartyHeading({
  party,
  children,
}: {
  party: Party & { photoUri?: string | null };
  children?: ReactNode;
}) {
  const region = useHomeRegion();
  const name = useShownName()(party);
  const path = partyPath(party);
  const Body = path ? Pressable : View;
  return (
    <Body
      role={path ? "link" : undefined}
      onPress={path ? () => router.push(path) : undefined}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Avatar name={name} photoUri={party.photoUri} size={48} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1} className="text-[19px] leading-[25px]">
          {partyTitle({ name, number: party.number }, region)}
        </Text>
        {children}
      </View>
      {path && <Icon name="chevron-right" />}
    </Body>
  );
}
