import { NoteEditor } from "@/components/notes/note-editor";
import { Button } from "@/components/ui/button";
import { goBack, Page, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useCallNote } from "@/hooks/use-call-note";
import { useLeaving } from "@/hooks/use-leaving";
import { useTemplates } from "@/hooks/use-templates";
import { wentUnanswered } from "@/lib/notes/callbacks";
import { callEngine } from "@/runtime/calls";
import { leaveNote } from "@/runtime/note-engine";

import { CallHeading, NoSuchCall } from "./call-heading";
import { PreviousNote } from "./previous-note";

export function PostCallScreen({ callId }: { callId: string }) {
  const opened = useCallNote(callId);
  // Read beside the call, so that the chips are there in the first frame.
  useTemplates();
  const leave = async () => opened.data && leaveNote(opened.data.draft);
  const save = useAction(async () => {
    await leave();
    await callEngine.finishWriteUp(callId);
    goBack();
  });
  useLeaving(leave);

  return (
    <Page title="After the call" footer={<Button label="Save" icon="check" onPress={save.run} />}>
      <Loaded query={opened}>
        {(found) =>
          found ? (
            <ScrollBody className="gap-3 pt-3">
              <CallHeading call={found.call} />
              <PreviousNote call={found.call} />
              <NoteEditor draft={found.draft} justEnded unanswered={wentUnanswered(found.call)} />
            </ScrollBody>
          ) : (
            <NoSuchCall />
          )
        }
      </Loaded>
    </Page>
  );
}
