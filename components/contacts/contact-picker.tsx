import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { SearchField } from "@/components/ui/field";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { LongList } from "@/components/ui/long-list";
import { Overlay } from "@/components/ui/overlay";
import { Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useDirectory } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { identifyParty, partyOfContact, type Party } from "@/lib/contacts/party";
import { describePhone } from "@/lib/contacts/phones";
import { formatNumber, toDialString } from "@/lib/numbers/engine";
import { filterContacts, searchTermsOf } from "@/lib/search/terms";
import { db } from "@/runtime/context";

import { ContactsPrompt } from "./contacts-prompt";

interface ContactPickerProps {
  title?: string;
  /** Does not close the picker. */
  onPick: (party: Party) => void;
  onClose: () => void;
}

/** Picks one of a contact's numbers, or a number that is typed. */
export function ContactPicker({ title = "Choose a contact", onPick, onClose }: ContactPickerProps) {
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const region = useHomeRegion();
  const directory = useDirectory();
  const pickNumber = useAction(async (number: string) => onPick(await identifyParty(db, number, region)));

  const terms = searchTermsOf(query, region);
  const bareNumber = /\d{3}/.test(terms?.fragments[0] ?? "") ? toDialString(query) : null;
  const lines = filterContacts(directory.data ?? [], terms).flatMap((contact) =>
    contact.phones.map((phone) => ({ contact, phone })),
  );

  return (
    <Overlay onDismiss={onClose}>
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <Page title={title} onBack={onClose}>
          <View className="px-4 py-3">
            <SearchField label="Name or number" autoFocus value={typed} onChangeText={setTyped} />
          </View>
          <ContactsPrompt className="mx-4 mb-2" />
          {bareNumber && (
            <ListRow
              title={`Use ${formatNumber(bareNumber, region)}`}
              leading={<IconTile name="dialpad" size={44} round />}
              onPress={() => pickNumber.run(bareNumber)}
            />
          )}
          <Loaded query={directory}>
            {() => (
              <LongList
                key={terms?.text}
                data={lines}
                keyExtractor={({ contact, phone }) => `${contact.id} ${phone.number}`}
                renderItem={({ item: { contact, phone } }) => (
                  <ListRow
                    title={contact.name}
                    detail={describePhone(phone, region)}
                    leading={<Avatar name={contact.name} photoUri={contact.photoUri} />}
                    onPress={() => onPick(partyOfContact(contact, phone))}
                  />
                )}
                ListEmptyComponent={
                  bareNumber ? null : (
                    <EmptyState icon="person-search" title="Nobody to choose" message="Type a number to use it." />
                  )
                }
              />
            )}
          </Loaded>
        </Page>
      </View>
    </Overlay>
  );
}
