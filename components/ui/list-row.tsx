import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { cn } from "./cn";
import { SectionLabel } from "./card";
import { Text } from "./text";

interface ListRowProps {
  title: string;
  titleClassName?: string;
  titleLines?: number;
  /** A second line: words, or anything else. */
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Controls of their own at either end, outside the row's button. */
  before?: ReactNode;
  after?: ReactNode;
  className?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, titleClassName, titleLines = 1, detail, leading, trailing, onPress, before, after, className } = props;
  const Body = onPress ? Pressable : View;
  return (
    <View
      className={cn(
        "flex-row items-center border-b border-line",
        before ? "pl-2" : "pl-5",
        after ? "pr-2" : "pr-5",
        className,
      )}
    >
      {before}
      <Body
        role={onPress && "button"}
        onPress={onPress && (() => onPress())}
        className={cn(
          "min-h-14 flex-1 flex-row items-center gap-3 py-3",
          onPress && "active:opacity-60",
          after && "pr-1",
        )}
      >
        {leading}
        <View className="flex-1 gap-0.5">
          <Text variant="name" numberOfLines={titleLines} className={titleClassName}>
            {title}
          </Text>
          {typeof detail === "string" ? (
            <Text variant="detail" numberOfLines={1}>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
        {trailing}
      </Body>
      {after}
    </View>
  );
}

/** Heads a run of rows in a flat list. */
export function ListHeading({ children, className }: { children: string; className?: string }) {
  return <SectionLabel className={cn("bg-page px-5 pb-1 pt-4", className)}>{children}</SectionLabel>;
}
