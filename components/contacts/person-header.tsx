import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { OptionGroup, OptionLink } from "@/components/ui/options";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useContactsPrompt } from "@/hooks/use-contacts-prompt";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useHomeRegion } from "@/hooks/use-region";
import type { Person } from "@/lib/contacts/person";
import { partyTitle } from "@/lib/contacts/party";
import { phoneLabel } from "@/lib/contacts/phones";
import { formatNumber } from "@/lib/numbers/engine";
import { contactEngine } from "@/runtime/contacts";

import { ContactsPrompt } from "./contacts-prompt";
import { SpeedDialOption } from "./speed-dial-option";

export function PersonHeader({ party, contact, toDial }: Person) {
  const region = useHomeRegion();
  const placeCall = usePlaceCall();
  const canReadContacts = useContactsPrompt() === null;
  const save = useAction(contactEngine.offerToSave);
  const { number, contactId } = party;
  const params = { ...(contactId && { contactId }), ...(number && { number }) };
  const subtitle = contact ? contact.company : "Unknown";

  return (
    <View className="gap-4 px-4 pt-4">
      <View className="items-center gap-0.5">
        <Avatar name={party.name} photoUri={contact?.photoUri} size={88} />
        <Text role="heading" aria-level={2} variant="title" selectable className="mt-2 max-w-full text-center">
          {partyTitle(party, region)}
        </Text>
        {subtitle && <Text className="text-center text-muted">{subtitle}</Text>}
      </View>
      <View className="gap-2">
        {toDial.number && (
          <Button label="Call" icon="call" tone="success" className="min-h-14" onPress={() => placeCall(toDial)} />
        )}
        <View className="flex-row gap-2">
          <Button
            label="Add note"
            icon="edit-note"
            look="tinted"
            tone="violet"
            className="flex-1"
            onPress={() => router.navigate({ pathname: "/notes/new", params })}
          />
          <Button
            label="Add task"
            icon="add-task"
            look="tinted"
            className="flex-1"
            onPress={() => router.navigate({ pathname: "/tasks/new", params })}
          />
        </View>
      </View>
      {!contact && <ContactsPrompt />}
      {number && (
        <OptionGroup>
          {contact?.phones.map((phone) => (
            <OptionLink
              key={phone.number}
              icon="call"
              tone="success"
              label={formatNumber(phone.number, region)}
              hint={phoneLabel(phone)}
              onPress={() => placeCall({ number: phone.number })}
            />
          ))}
          {!contact && canReadContacts && (
            <OptionLink icon="person-add" label="Add to contacts" onPress={() => save.run(number)} />
          )}
          <SpeedDialOption party={party} contact={contact} />
        </OptionGroup>
      )}
    </View>
  );
}
