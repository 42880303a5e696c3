import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { useFormats } from "@/hooks/use-time";
import type { DayTotals } from "@/lib/analytics/engine";
import { countOf } from "@/lib/text/count";
import { hoursAndMinutes } from "@/lib/time/durations";

const TALLEST_BAR = 120;
const EMPTY_BAR = 3;

export function WeekChart({ week }: { week: DayTotals[] }) {
  const formats = useFormats();
  const busiest = Math.max(1, ...week.map(({ calls }) => calls));
  return (
    <Card className="flex-row items-end px-2" style={{ minHeight: TALLEST_BAR + 84 }}>
      {week.map(({ day, calls, talkSec }, index) => {
        const isToday = index === week.length - 1;
        return (
          <View
            key={day.getTime()}
            accessible
            role="img"
            aria-label={`${formats.fullDate(day)}: ${countOf(calls, "call")}, ${hoursAndMinutes(talkSec)} talk time`}
            className="flex-1 items-center gap-1.5"
          >
            <Text variant="hint" className={cn("font-semibold", calls > 0 && "text-ink")}>
              {calls}
            </Text>
            <View
              className={cn("w-7 rounded-md", calls === 0 ? "bg-line" : isToday ? "bg-primary" : "bg-primary/40")}
              style={{ height: EMPTY_BAR + (calls / busiest) * TALLEST_BAR }}
            />
            <Text variant="hint" numberOfLines={1} className={cn(isToday && "font-bold text-primary-ink")}>
              {formats.weekday(day)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
