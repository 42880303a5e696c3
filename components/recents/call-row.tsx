import { router } from "expo-router";
import { View } from "react-native";

import { CallFacts, DIRECTIONS, lengthOf } from "@/components/calls/call-facts";
import { LabelTags } from "@/components/labels/label-tags";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { Icon, IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useNumbersOnly, useShownName } from "@/hooks/use-contacts";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useHomeRegion } from "@/hooks/use-region";
import { useFormats } from "@/hooks/use-time";
import { partyTitle } from "@/lib/contacts/party";
import { noteLine } from "@/lib/notes/types";
import type { ListedCall } from "@/lib/recents/queries";

function CallDetail({ call, unknown }: { call: ListedCall; unknown: boolean }) {
  const note = noteLine({ text: call.noteText ?? "", templates: call.templates ?? [], emoji: call.emoji });
  return (
    <>
      <CallFacts call={call} withoutLength />
      {note !== "" && (
        <View className="flex-row items-center gap-1">
          <Icon name="notes" tone="violet" size={15} />
          <Text variant="detail" numberOfLines={1} className="shrink text-ink">
            {note}
          </Text>
        </View>
      )}
      {(unknown || call.hasOpenCallback || call.labelIds.length > 0) && (
        <View className="mt-0.5 flex-row flex-wrap gap-1">
          {unknown && <Tag label="Unknown" />}
          {call.hasOpenCallback && <Tag label="Callback" icon="alarm" tone="warning" />}
          <LabelTags ids={call.labelIds} />
        </View>
      )}
    </>
  );
}

interface CallRowProps {
  call: ListedCall;
  /** The day in words, for a list that has no day headings. */
  day?: string;
  /** On a person's own page, where the day stands in place of their name. */
  anonymous?: boolean;
}

export function CallRow({ call, day, anonymous }: CallRowProps) {
  const formats = useFormats();
  const placeCall = usePlaceCall();
  const numbersOnly = useNumbersOnly();
  const name = useShownName()(call);
  const who = partyTitle({ name, number: call.number }, useHomeRegion());
  const { icon, tone } = DIRECTIONS[call.direction];
  const length = lengthOf(call);
  const callBack = call.number ? (
    <IconButton icon="call" label={`Call ${who}`} onPress={() => placeCall(call)} />
  ) : (
    <View className="w-12" />
  );

  return (
    <ListRow
      title={anonymous && day ? day : who}
      titleClassName={cn(call.direction === "missed" && "text-error-ink")}
      detail={<CallDetail call={call} unknown={!name && !anonymous && !numbersOnly} />}
      leading={
        anonymous ? (
          <IconTile name={icon} tone={tone} size={44} round />
        ) : (
          <Avatar name={name} photoUri={call.photoUri} />
        )
      }
      trailing={
        <View className="items-end gap-1 self-start pt-0.5">
          <Text variant="hint">{day && !anonymous ? day : formats.time(call.startedAt)}</Text>
          {length && <Text variant="hint">{length}</Text>}
        </View>
      }
      onPress={() => router.navigate(`/calls/${call.id}`)}
      after={anonymous ? undefined : callBack}
    />
  );
}
