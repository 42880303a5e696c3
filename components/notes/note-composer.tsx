import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useWasCutOff } from "@/hooks/use-cut-off-typing";
import { useDictation } from "@/hooks/use-dictation";
import type { DictationBar } from "@/lib/dictation/types";
import type { OpenDraft } from "@/lib/notes/drafts";
import { dictation } from "@/runtime/phone/dictation";
import { telecom } from "@/runtime/phone/telecom";

import { EmojiRow } from "./emoji-row";
import { NoteBox } from "./note-box";

const BARS: Record<DictationBar, { message: string; remedy?: { label: string; run: () => Promise<void> } }> = {
  microphone: {
    message: "Dictation is off because the microphone is not allowed.",
    remedy: { label: "Allow", run: () => telecom.openSystemSettings("app") },
  },
  language: {
    message: "Dictation stays on this phone, so it needs your language downloaded.",
    remedy: { label: "Download", run: () => dictation.downloadLanguage() },
  },
  phone: { message: "Dictation needs Android 13 or later, with speech recognition that stays on the phone." },
};

function BarNotice({ bar }: { bar: DictationBar }) {
  const { message, remedy } = BARS[bar];
  const fix = useAction(async () => remedy?.run());
  if (!remedy) return <Text variant="hint">{message}</Text>;
  return <Banner tone="slate" icon="mic-off" message={message} action={{ label: remedy.label, onPress: fix.run }} />;
}

/** The note box, with dictation and the emoji row. */
export function NoteComposer({ draft }: { draft: OpenDraft }) {
  const { bar, listening, fault, toggle } = useDictation(draft);
  const wasCutOff = useWasCutOff(draft.get().id);
  const microphone = (
    <IconButton
      icon={listening ? "stop" : bar ? "mic-off" : "mic"}
      label={listening ? "Stop dictating" : "Dictate"}
      look={listening ? "solid" : "tinted"}
      tone={listening ? "error" : "primary"}
      // A download ends without telling the app, so that button stays live and looks again.
      disabled={bar !== null && bar !== "language"}
      onPress={toggle}
      className="m-1"
    />
  );
  return (
    <View className="gap-2">
      <NoteBox draft={draft} autoFocus={wasCutOff} aside={microphone}>
        {listening && (
          <Text role="status" variant="hint" className="px-3.5 pb-2 font-semibold text-error-ink">
            Listening. Your voice stays on this phone.
          </Text>
        )}
        <EmojiRow draft={draft} />
      </NoteBox>
      <FieldError>{fault}</FieldError>
      {bar && <BarNotice bar={bar} />}
    </View>
  );
}
