import { ContactList } from "@/components/contacts/contact-list";
import { TabScreen } from "@/components/ui/tab-screen";
import { EmptyState, Loaded, LoadingState } from "@/components/ui/states";
import { useDirectory, useMirrorStatus } from "@/hooks/use-contacts";
import { useContactsPrompt } from "@/hooks/use-contacts-prompt";

function NoContacts({ reading }: { reading: boolean }) {
  const { access, refreshing } = useMirrorStatus();
  const prompt = useContactsPrompt();
  if (prompt) return <EmptyState icon="contacts" {...prompt} />;
  if (reading || refreshing || access === null) return <LoadingState />;
  return <EmptyState icon="people" title="No contacts yet" message="People saved on this phone appear here." />;
}

export default function ContactsTab() {
  const directory = useDirectory();
  return (
    <TabScreen title="Contacts">
      <Loaded query={directory}>
        {(entries) =>
          entries.length > 0 ? <ContactList directory={entries} /> : <NoContacts reading={directory.isFetching} />
        }
      </Loaded>
    </TabScreen>
  );
}
