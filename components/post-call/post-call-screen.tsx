import { NoteBox } from "@/components/notes/note-box";
import { TemplateChips } from "@/components/notes/template-chips";
import { Button } from "@/components/ui/button";
import { goBack, Page, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useDraft } from "@/hooks/use-draft";
import { callEngine } from "@/runtime/calls";

export function PostCallScreen({ callId }: { callId: string }) {
  const opened = useDraft({ id: callId, callId });
  const save = useAction(async () => {
    await opened.data?.flush();
    await callEngine.finishWriteUp(callId);
    goBack();
  });
  return (
    <Page title="After the call" footer={<Button label="Save" onPress={save.run} />}>
      <Loaded query={opened}>
        {(draft) => (
          <ScrollBody>
            <TemplateChips draft={draft} />
            <NoteBox draft={draft} />
          </ScrollBody>
        )}
      </Loaded>
    </Page>
  );
}
