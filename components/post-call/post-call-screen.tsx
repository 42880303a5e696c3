import { NoteEditor } from "@/components/notes/note-editor";
import { NotePage } from "@/components/notes/note-page";
import { ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useCallNote } from "@/hooks/use-call-note";
import { useTemplates } from "@/hooks/use-templates";
import { wentUnanswered } from "@/lib/notes/callbacks";
import { callEngine } from "@/runtime/calls";

import { CallHeading, NoSuchCall } from "./call-heading";
import { PreviousNote } from "./previous-note";

export function PostCallScreen({ callId }: { callId: string }) {
  const opened = useCallNote(callId);
  // Read beside the call, so that the chips are there in the first frame.
  useTemplates();

  return (
    <NotePage title="After the call" draft={opened.data?.draft} onSave={() => callEngine.finishWriteUp(callId)}>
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
    </NotePage>
  );
}
