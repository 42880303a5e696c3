import { useState } from "react";
import { useStore } from "zustand";

import { ContactPicker } from "@/components/contacts/contact-picker";
import { ConfirmSheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import type { Party } from "@/lib/contacts/party";
import { contactEngine } from "@/runtime/contacts";
import { keypadEntry } from "@/runtime/keypad-entry";
import { showToast } from "@/runtime/toast";

const close = () => keypadEntry.setState({ emptySlot: null });

function Offer({ slot }: { slot: number }) {
  const [picking, setPicking] = useState(false);
  const assign = useAction(async (party: Party) => {
    await contactEngine.setSpeedDial(slot, party);
    close();
    showToast({ message: `Hold ${slot} to call ${party.name ?? party.number}.` });
  });
  if (picking) return <ContactPicker title={`Speed dial ${slot}`} onPick={assign.run} onClose={close} />;
  return (
    <ConfirmSheet
      title={`Speed dial ${slot} is empty`}
      confirmLabel="Assign"
      onConfirm={() => setPicking(true)}
      onClose={close}
    >
      {`Choose who to call when you hold ${slot}.`}
    </ConfirmSheet>
  );
}

/** Shown when a key is held whose speed-dial slot is empty. */
export function SpeedDialOffer() {
  const slot = useStore(keypadEntry, (entry) => entry.emptySlot);
  return slot !== null && <Offer slot={slot} />;
}
