import { router } from "expo-router";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import type { Contact } from "@/drizzle/schema";
import { useHomeRegion } from "@/hooks/use-region";
import { phoneHolding } from "@/lib/contacts/phones";
import { formatNumber } from "@/lib/numbers/engine";

interface ContactRowProps {
  contact: Pick<Contact, "id" | "name" | "company" | "phones" | "photoUri">;
  /** Part of a number that was searched for, so that the row shows the number that has it. */
  fragments?: string[];
}

export function ContactRow({ contact, fragments = [] }: ContactRowProps) {
  const region = useHomeRegion();
  const phone = phoneHolding(contact, fragments) ?? contact.phones[0];
  const number = phone ? formatNumber(phone.number, region) : "No number";
  return (
    <ListRow
      title={contact.name}
      detail={[contact.company, number !== contact.name && number].filter(Boolean).join(" · ") || "No name"}
      leading={<Avatar name={contact.name} photoUri={contact.photoUri} />}
      onPress={() => router.navigate(`/contacts/${contact.id}`)}
    />
  );
}
