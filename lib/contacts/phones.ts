import type { Contact, SavedPhone } from "@/drizzle/schema";
import { formatNumber } from "@/lib/numbers/engine";

/** "workMobile" reads "Work mobile". */
export function phoneLabel({ label }: Pick<SavedPhone, "label">): string {
  if (!label) return "Phone";
  const words = /^[a-z]+[A-Z][a-z]+$/.test(label) ? label.replace(/[A-Z]/, " $&").toLowerCase() : label;
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Mobile · (202) 555-0143" */
export function describePhone(phone: Pick<SavedPhone, "label" | "number">, region: string | undefined): string {
  return `${phoneLabel(phone)} · ${formatNumber(phone.number, region)}`;
}

export function phoneHolding({ phones }: Pick<Contact, "phones">, fragments: string[]) {
  return phones.find(({ number, numberKey }) => fragments.some((part) => `${number} ${numberKey}`.includes(part)));
}
