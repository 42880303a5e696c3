import { TabScreen } from "@/components/ui/screen";

export default function ContactsTab() {
  return <TabScreen title="Contacts">{null}</TabScreen>;
}
