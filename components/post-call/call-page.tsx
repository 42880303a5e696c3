import { DeleteNote } from "@/components/notes/delete-note";
import { NoteEditor } from "@/components/notes/note-editor";
import { NotePage } from "@/components/notes/note-page";
import { Button } from "@/components/ui/button";
import { ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useCallNote } from "@/hooks/use-call-note";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useHomeRegion } from "@/hooks/use-region";
import { useDateWords } from "@/hooks/use-time";
import type { ShownCall } from "@/lib/calls/records";
import { wentUnanswered } from "@/lib/notes/callbacks";
import { formatNumber } from "@/lib/numbers/engine";

import { CallHeading, NoSuchCall } from "./call-heading";
import { ConferenceNotes } from "./conference-notes";

function CallTime({ call: { startedAt, name, number } }: { call: ShownCall }) {
  const region = useHomeRegion();
  const when = useDateWords().moment(startedAt);
  return <Text variant="detail">{name && number ? `${when} · ${formatNumber(number, region)}` : when}</Text>;
}

/** A past call, with its note, summary and tasks. `remind` opens it ready to pick a time. */
export function CallPage({ callId, remind }: { callId: string; remind: boolean }) {
  const opened = useCallNote(callId);
  const placeCall = usePlaceCall();
  const { call, draft } = opened.data ?? {};
  const { number, simSlot } = call ?? {};

  const callBack = number ? (
    <Button
      label="Call back"
      icon="call"
      tone="success"
      onPress={() => placeCall({ number, simSlot })}
      className="flex-1"
    />
  ) : null;
  return (
    <NotePage title="Call details" draft={draft} actions={draft && <DeleteNote draft={draft} />} mainAction={callBack}>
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
              <ConferenceNotes call={found.call} />
            </ScrollBody>
          ) : (
            <NoSuchCall />
          )
        }
      </Loaded>
    </NotePage>
  );
}
