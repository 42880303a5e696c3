import { goBack, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useDraft } from "@/hooks/use-draft";
import type { NoteSubject } from "@/lib/notes/types";

import { DeleteNote } from "./delete-note";
import { NoteEditor } from "./note-editor";
import { NotePage } from "./note-page";
import { PartyHeading } from "./party-heading";

/** A note that belongs to no call. */
export function NoteScreen({ subject }: { subject: NoteSubject }) {
  const opened = useDraft(subject);

  return (
    <NotePage
      title="Note"
      draft={opened.data}
      actions={opened.data && <DeleteNote draft={opened.data} onDeleted={goBack} />}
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
    </NotePage>
  );
}
