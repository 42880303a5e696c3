import { addMonths } from "date-fns/addMonths";
import { isSameDay } from "date-fns/isSameDay";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { toggleState } from "@/components/ui/toggle-state";
import { useLocale, useNow } from "@/hooks/use-time";
import { countOf } from "@/lib/text/count";
import { weeksOfMonth } from "@/lib/time/month";

interface MonthGridProps {
  /** The month shown is this day's. */
  selected: Date;
  onSelect: (day: Date) => void;
  /** By the time of each day's midnight. */
  counts?: Record<number, number>;
}

export function MonthGrid({ selected, onSelect, counts }: MonthGridProps) {
  const { formats, weekStartsOn } = useLocale();
  const today = useNow();
  const weeks = weeksOfMonth(selected, weekStartsOn);

  function cell(day: Date) {
    if (day.getMonth() !== selected.getMonth()) return <View key={day.getTime()} className="flex-1" />;
    const count = counts?.[day.getTime()] ?? 0;
    const on = isSameDay(day, selected);
    return (
      <Pressable
        key={day.getTime()}
        role="button"
        aria-label={`${formats.fullDate(day)}, ${countOf(count, "task")}`}
        {...toggleState(on)}
        onPress={() => onSelect(day)}
        className="h-12 flex-1 items-center justify-center active:opacity-60"
      >
        <View
          className={cn(
            "h-10 w-10 items-center justify-center rounded-full",
            on ? "bg-primary" : isSameDay(day, today) && "bg-primary/10",
          )}
        >
          <Text className={cn("font-medium", on && "text-on-primary")}>{day.getDate()}</Text>
          {count > 0 && (
            <View className={cn("absolute bottom-1 h-1 w-1 rounded-full", on ? "bg-on-primary" : "bg-primary")} />
          )}
        </View>
      </Pressable>
    );
  }

  return (
    <View className="border-b border-line px-3 pb-1">
      <View className="flex-row items-center pl-2">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {formats.month(selected)}
        </Text>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => onSelect(addMonths(selected, -1))} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => onSelect(addMonths(selected, 1))} />
      </View>
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((day) => (
          <Text key={day.getDay()} variant="hint" numberOfLines={1} className="flex-1 text-center">
            {formats.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} className="flex-row">
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}
