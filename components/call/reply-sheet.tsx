import { OptionGroup, OptionLink } from "@/components/ui/options";
import { Sheet } from "@/components/ui/sheet";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

/** Set replies only: anyone holding a locked phone can send one. */
const REPLIES = [
  "Can't talk now. I'll call you back.",
  "I'm on another call. I'll ring you shortly.",
  "I'm driving. I'll call when I stop.",
  "Can't talk now. Could you text me?",
];

export function ReplySheet({ callId, onClose }: { callId: string; onClose: () => void }) {
  return (
    <Sheet title="Decline with a message" onClose={onClose}>
      <OptionGroup footnote="It is sent as a text message.">
        {REPLIES.map((reply) => (
          <OptionLink key={reply} label={reply} onPress={() => telecom.decline(callId, reply).catch(showFailure)} />
        ))}
      </OptionGroup>
    </Sheet>
  );
}
