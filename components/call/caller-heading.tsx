import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { cn } from "@/components/ui/cn";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHomeRegion } from "@/hooks/use-region";
import { callerHeading } from "@/lib/calls/lines";
import type { LiveCall } from "@/modules/telecom/types";

/** Past this many characters, smaller type shows more of a name. */
const LONG_NAME = 28;

interface CallerHeadingProps {
  caller: Pick<LiveCall, "name" | "number"> & Partial<Pick<LiveCall, "photoUri" | "participants" | "isEmergency">>;
  /** Without it there is no picture, and the name is smaller. */
  avatarSize?: number;
}

/** Who is on the line, from the snapshot alone. */
export function CallerHeading({ caller, avatarSize }: CallerHeadingProps) {
  const { title, detail } = callerHeading(caller, useHomeRegion());
  const large = avatarSize !== undefined && avatarSize > 80;
  return (
    <View className="items-center gap-1 self-stretch">
      {avatarSize !== undefined && (
        <View className="mb-2">
          {caller.participants?.length ? (
            <IconTile name="groups" size={avatarSize} round />
          ) : (
            <Avatar name={caller.name} photoUri={caller.photoUri} size={avatarSize} />
          )}
        </View>
      )}
      <Text
        role="heading"
        variant={large && title.length <= LONG_NAME ? "display" : "title"}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {title}
      </Text>
      {detail && <Text className={cn("text-center text-muted", large && "text-[17px] leading-[23px]")}>{detail}</Text>}
    </View>
  );
}
