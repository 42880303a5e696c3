import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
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

/** With a `reminder`, the name takes one row and the buttons step back, so that the promise leads the page. */
export function PersonHeader({ party, contact, toDial, reminder }: Person & { reminder?: ReactNode }) {
  const region = useHomeRegion();
  const placeCall = usePlaceCall();
  const canReadContacts = useContactsPrompt() === null;
  const save = useAction(contactEngine.offerToSave);
  const { number, contactId } = party;
  const params = { ...(contactId && { contactId }), ...(number && { number }) };
  const align = reminder ? "text-left" : "text-center";
  const subtitle = contact ? contact.company : "Unknown";

  return (
    <View className="gap-4 px-4 pt-4">
      <View className={cn("items-center gap-3", reminder && "flex-row")}>
        <Avatar name={party.name} photoUri={contact?.photoUri} size={reminder ? 52 : 88} />
        <View className={reminder ? "flex-1" : "self-stretch"}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            selectable
            numberOfLines={reminder ? 2 : undefined}
            className={align}
          >
            {partyTitle(party, region)}
          </Text>
          {subtitle && <Text className={cn("text-muted", align)}>{subtitle}</Text>}
        </View>
      </View>
      {reminder}
      <View className="flex-row flex-wrap gap-2">
        {toDial.number && (
          <Button
            label="Call"
            icon="call"
            tone="success"
            look={reminder ? "tinted" : "solid"}
            className={reminder ? "grow px-2" : "min-h-14 w-full"}
            onPress={() => placeCall(toDial)}
          />
        )}
        <Button
          label="Add note"
          icon="edit-note"
          look="tinted"
          tone="violet"
          className="grow px-2"
          onPress={() => router.navigate({ pathname: "/notes/new", params })}
        />
        <Button
          label="Add task"
          icon="add-task"
          look="tinted"
          className="grow px-2"
          onPress={() => router.navigate({ pathname: "/tasks/new", params })}
        />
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
