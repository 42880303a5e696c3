import { useDeferredValue } from "react";
import { View } from "react-native";

import { LabelTags } from "@/components/labels/label-tags";
import { ErrorGuard } from "@/components/ui/error-guard";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useLatestLabels } from "@/hooks/use-calls";
import { useParty } from "@/hooks/use-contacts";
import { usePhoneLocked } from "@/hooks/use-live-calls";
import { useLastNote } from "@/hooks/use-notes";
import { useSetting } from "@/hooks/use-settings";
import { useDateWords } from "@/hooks/use-time";
import type { Party } from "@/lib/contacts/party";
import type { LiveCall } from "@/modules/telecom/types";

function Labels({ call, party }: { call: LiveCall; party: Party }) {
  const latest = useLatestLabels(party.numberKey).data ?? [];
  const ids = call.labelIds.length > 0 ? call.labelIds : latest;
  if (ids.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      <LabelTags ids={ids} />
    </View>
  );
}

function LastNote({ call, party }: { call: LiveCall; party: Party }) {
  const note = useLastNote(party, call.id).data;
  const locked = usePhoneLocked();
  const allowedWhileLocked = useSetting("notesOnLockScreen");
  const { day } = useDateWords();
  if (!note) return null;

  const hidden = locked && !allowedWhileLocked;
  const tags = [note.emoji, note.templates.map(({ name }) => name).join(" · ")].filter(Boolean).join(" ");
  return (
    <View className="gap-1.5 self-stretch rounded-2xl bg-ink/[0.07] px-4 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={hidden ? "lock" : "sticky-note-2"} size={14} />
        <Text variant="section">Last note · {day(note.createdAt)}</Text>
      </View>
      {hidden ? (
        <Text className="text-muted">You have a note about this caller. Unlock the phone to read it.</Text>
      ) : (
        <>
          {tags !== "" && <Text className="font-semibold text-primary-ink">{tags}</Text>}
          {note.text.trim() !== "" && <Text className="text-[15px] leading-[22px]">{note.text.trim()}</Text>}
        </>
      )}
    </View>
  );
}

function History({ call }: { call: LiveCall }) {
  const party = useParty(call.number).data;
  if (!party) return null;
  return (
    <>
      <Labels call={call} party={party} />
      <LastNote call={call} party={party} />
    </>
  );
}

/** The caller's label and last note. They follow the first frame, and the call goes on without them if they fail. */
export function CallerHistory({ call }: { call: LiveCall }) {
  const drawn = useDeferredValue(true, false);
  if (!drawn || call.number === null || call.isEmergency) return null;
  return (
    <ErrorGuard fallback={null}>
      <History call={call} />
    </ErrorGuard>
  );
}
