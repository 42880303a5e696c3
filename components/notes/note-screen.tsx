import { Button } from "@/components/ui/button";
import { goBack, Page, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useDraft } from "@/hooks/use-draft";
import { useLeaving } from "@/hooks/use-leaving";
import type { NoteSubject } from "@/lib/notes/types";
import { leaveNote } from "@/runtime/note-engine";

import { DeleteNote } from "./delete-note";
import { NoteEditor } from "./note-editor";
import { PartyHeading } from "./party-heading";

/** A note that belongs to no call. */
export function NoteScreen({ subject }: { subject: NoteSubject }) {
  const opened = useDraft(subject);
  const leave = async () => opened.data && leaveNote(opened.data);
  const save = useAction(() => leave().then(goBack));
  useLeaving(leave);

  return (
    <Page
      title="Note"
      actions={opened.data && <DeleteNote draft={opened.data} onDeleted={goBack} />}
      footer={<Button label="Save" onPress={save.run} />}
    >
      <Loaded query={opened}>
        {(draft) => {
          const { party } = draft.get();
          return (
            <ScrollBody className="gap-3">
              {(party.name ?? party.number) !== null && <PartyHeading party={party} />}
              <NoteEditor draft={draft} />
            </ScrollBody>
          );
        }}
      </Loaded>
    </Page>
  );
}
