import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipWrap } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { OptionLink } from "@/components/ui/options";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useSpeedDials } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { SPEED_DIAL_SLOTS, type SpeedDial } from "@/lib/contacts/choices";
import type { ShownContact } from "@/lib/contacts/person";
import { partyOfContact, partyTitle, type Party } from "@/lib/contacts/party";
import { describePhone } from "@/lib/contacts/phones";
import { contactEngine } from "@/runtime/contacts";

interface Subject {
  party: Party;
  contact: ShownContact | null;
}

function SlotSheet({
  party,
  contact,
  held,
  own,
  onClose,
}: Subject & { held: SpeedDial[]; own?: SpeedDial; onClose: () => void }) {
  const region = useHomeRegion();
  const [chosen, setChosen] = useState<Party>(own ?? party);
  const save = useAction(async (slot: number, holder: Party | null) => {
    await contactEngine.setSpeedDial(slot, holder);
    onClose();
  });
  const remove = own && (
    <Button label="Remove from speed dial" look="tinted" tone="error" onPress={() => save.run(own.slot, null)} />
  );

  return (
    <Sheet title="Speed dial" onClose={onClose} footer={remove}>
      {contact && contact.phones.length > 1 && (
        <ChipWrap>
          {contact.phones.map((phone) => (
            <Chip
              key={phone.number}
              label={describePhone(phone, region)}
              on={phone.number === chosen.number}
              onPress={() => {
                setChosen(partyOfContact(contact, phone));
                if (own) void save.run(own.slot, partyOfContact(contact, phone));
              }}
            />
          ))}
        </ChipWrap>
      )}
      <View className="-mx-5">
        {SPEED_DIAL_SLOTS.map((slot) => {
          const holder = held.find((dial) => dial.slot === slot);
          const isOwn = slot === own?.slot;
          return (
            <ListRow
              key={slot}
              title={`Key ${slot}`}
              detail={holder ? `${isOwn ? "" : "Replaces "}${partyTitle(holder, region)}` : "Free"}
              trailing={isOwn && <Icon name="check-circle" tone="primary" />}
              onPress={() => save.run(slot, chosen)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

export function SpeedDialOption({ party, contact }: Subject) {
  const [choosing, setChoosing] = useState(false);
  const { data: held = [] } = useSpeedDials();
  const own = held.find((dial) => (contact ? dial.contactId === contact.id : dial.numberKey === party.numberKey));
  return (
    <>
      <OptionLink
        icon="dialpad"
        tone="teal"
        label="Speed dial"
        hint={own ? `Hold ${own.slot} on the keypad` : undefined}
        value={own ? `Key ${own.slot}` : "Not set"}
        onPress={() => setChoosing(true)}
      />
      {choosing && <SlotSheet {...{ party, contact, held, own }} onClose={() => setChoosing(false)} />}
    </>
  );
}
