import { View } from "react-native";

import { DeleteNote } from "@/components/notes/delete-note";
import { NoteEditor } from "@/components/notes/note-editor";
import { Button } from "@/components/ui/button";
import { goBack, Page, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useCallNote } from "@/hooks/use-call-note";
import { useLeaving } from "@/hooks/use-leaving";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useFormats, useLocale, useNow } from "@/hooks/use-time";
import type { ShownCall } from "@/lib/calls/records";
import { wentUnanswered } from "@/lib/notes/callbacks";
import { formatNumber } from "@/lib/numbers/engine";
import { leaveNote } from "@/runtime/note-engine";

import { CallHeading, NoSuchCall } from "./call-heading";

function CallTime({ call: { startedAt, name, number } }: { call: ShownCall }) {
  const { region } = useLocale();
  const when = useFormats().moment(startedAt, useNow());
  return <Text variant="detail">{name && number ? `${when} · ${formatNumber(number, region)}` : when}</Text>;
}

/** A past call, with its note, summary and tasks. `remind` opens it ready to pick a time. */
export function CallPage({ callId, remind }: { callId: string; remind: boolean }) {
  const opened = useCallNote(callId);
  const placeCall = usePlaceCall();
  const { call, draft } = opened.data ?? {};
  const { number, simSlot } = call ?? {};
  const leave = async () => draft && leaveNote(draft);
  const save = useAction(() => leave().then(goBack));
  useLeaving(leave);

  const footer = draft && (
    <View className="flex-row gap-3">
      {number && (
        <Button
          label="Call back"
          icon="call"
          tone="success"
          onPress={() => placeCall({ number, simSlot })}
          className="flex-1"
        />
      )}
      <Button label="Save" look="tinted" onPress={save.run} className="flex-1" />
    </View>
  );
  return (
    <Page title="Call details" actions={draft && <DeleteNote draft={draft} />} footer={footer}>
      <Loaded query={opened}>
        {(found) =>
          found ? (
            <ScrollBody className="gap-3 pt-3">
              <CallHeading call={found.call}>
                <CallTime call={found.call} />
              </CallHeading>
              <NoteEditor
                key={String(remind)}
                draft={found.draft}
                
                startPicking={remind}
                unanswered={wentUnanswered(found.call)}
              />
            </ScrollBody>
          ) : (
            <NoSuchCall />
          )
        }
      </Loaded>
    </Page>
  );
}
