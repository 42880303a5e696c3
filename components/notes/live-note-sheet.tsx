import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Loaded } from "@/components/ui/states";
import { useReportCutOff } from "@/hooks/use-cut-off-typing";
import { useDraft } from "@/hooks/use-draft";

import { NoteBox } from "./note-box";
import { TemplateChips } from "./template-chips";

interface LiveNoteSheetProps {
  callId: string;
  number: string | null;
  onClose: () => void;
}

/** The note of a call that is still going on. The post-call screen carries on with the same draft. */
export function LiveNoteSheet({ callId, number, onClose }: LiveNoteSheetProps) {
  const opened = useDraft({ id: callId, callId, number });
  useReportCutOff(callId);
  return (
    <Sheet title="During the call" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Loaded query={opened}>
        {(draft) => (
          <View className="-mx-1 gap-4">
            <NoteBox draft={draft} autoFocus />
            <TemplateChips draft={draft} />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
