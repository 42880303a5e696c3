import { router } from "expo-router";

import { ContactsPrompt } from "@/components/contacts/contacts-prompt";
import { WriteUpQueue } from "@/components/notes/write-up-queue";
import { RecentsList } from "@/components/recents/recents-list";
import { IconButton } from "@/components/ui/button";
import { TabScreen } from "@/components/ui/tab-screen";
import { useNumbersOnly } from "@/hooks/use-contacts";

export default function RecentsTab() {
  const numbersOnly = useNumbersOnly();
  const analytics = <IconButton icon="bar-chart" label="Analytics" onPress={() => router.navigate("/analytics")} />;
  return (
    <TabScreen title="Recents" actions={analytics}>
      <WriteUpQueue />
      {numbersOnly && <ContactsPrompt className="mx-4 mt-2" />}
      <RecentsList />
    </TabScreen>
  );
}
