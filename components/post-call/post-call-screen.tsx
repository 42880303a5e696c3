import { NoteEditor } from "@/components/notes/note-editor";
import { NotePage } from "@/components/notes/note-page";
import { ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useCallNote } from "@/hooks/use-call-note";
import { useGivingWay } from "@/hooks/use-giving-way";
import { useTemplates } from "@/hooks/use-templates";
import { wentUnanswered } from "@/lib/notes/callbacks";
import { callEngine } from "@/runtime/calls";

import { CallHeading, EarlyHeading, NoSuchCall } from "./call-heading";
import { ConferenceNotes } from "./conference-notes";
import { PreviousNote } from "./previous-note";
import { StrayTapShield } from "./stray-tap-shield";

export function PostCallScreen({ callId }: { callId: string }) {
  const opened = useCallNote(callId);
  // Read beside the call, so that the chips are there in the first frame.
  useTemplates();
  useGivingWay(callId);
  const data = opened.earlyDraft ? { call: undefined, draft: opened.earlyDraft } : opened.data;

  return (
    <>
      <NotePage title="After the call" draft={data?.draft} onSave={() => callEngine.finishWriteUp(callId)}>
        <Loaded query={{ ...opened, data }}>
          {(found) =>
            found ? (
              <ScrollBody className="gap-3 pt-3">
                {found.call ? <CallHeading call={found.call} /> : <EarlyHeading party={found.draft.get().party} />}
                <PreviousNote draft={found.draft} />
                <NoteEditor draft={found.draft} justEnded unanswered={found.call && wentUnanswered(found.call)} />
                {found.call && <ConferenceNotes call={found.call} />}
              </ScrollBody>
            ) : (
              <NoSuchCall />
            )
          }
        </Loaded>
      </NotePage>
      <StrayTapShield />
    </>
  );
}
