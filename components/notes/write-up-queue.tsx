import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { CallFacts } from "@/components/calls/call-facts";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useWriteUpQueue } from "@/hooks/use-calls";
import { useShownName } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { useDateWords } from "@/hooks/use-time";
import { partyTitle, type Party } from "@/lib/contacts/party";
import { callEngine } from "@/runtime/calls";

/** A banner for the calls not yet written up. It draws nothing when there are none. */
export function WriteUpQueue({ className }: { className?: string }) {
  const waiting = useWriteUpQueue().data ?? [];
  const [listing, setListing] = useState(false);
  const region = useHomeRegion();
  const shownName = useShownName();
  const { moment } = useDateWords();
  const skip = useAction(async (ids: string[]) => {
    if (ids.length === waiting.length) setListing(false);
    for (const id of ids) await callEngine.finishWriteUp(id);
  });

  const [newest] = waiting;
  if (!newest) return null;
  const who = (party: Party) => partyTitle({ name: shownName(party), number: party.number }, region);

  function open(id: string) {
    setListing(false);
    router.navigate(`/post-call/${id}`);
  }

  const skipAll = (
    <Button label="Skip all" look="tinted" tone="slate" onPress={() => skip.run(waiting.map(({ id }) => id))} />
  );
  return (
    <>
      <Banner
        tone="primary"
        icon="edit-note"
        message={waiting.length === 1 ? "1 call to write up" : `${waiting.length} calls to write up`}
        action={{ label: "Write up", onPress: () => (waiting.length === 1 ? open(newest.id) : setListing(true)) }}
        className={cn("mx-4 mt-2", className)}
      />
      {listing && (
        <Sheet title="Still to write up" onClose={() => setListing(false)} footer={skipAll}>
          <View className="-mx-5">
            {waiting.map((call) => (
              <ListRow
                key={call.id}
                title={who(call)}
                detail={
                  <>
                    <CallFacts call={call} />
                    <Text variant="hint">{moment(call.startedAt)}</Text>
                  </>
                }
                leading={<Avatar name={shownName(call)} photoUri={call.photoUri} />}
                onPress={() => open(call.id)}
                after={
                  <IconButton
                    icon="close"
                    tone="slate"
                    label={`Skip ${who(call)}`}
                    onPress={() => skip.run([call.id])}
                  />
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
