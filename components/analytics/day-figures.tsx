import { View } from "react-native";

import { DIRECTIONS } from "@/components/calls/call-facts";
import { Card } from "@/components/ui/card";
import { IconTile, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { DayTotals } from "@/lib/analytics/engine";
import { countOf } from "@/lib/text/count";
import { hoursAndMinutes } from "@/lib/time/durations";

function Headline({ icon, figure, caption }: { icon: IconName; figure: string; caption: string }) {
  return (
    <Card accessible className="flex-1 gap-1">
      <IconTile name={icon} />
      <Text variant="title" className="mt-2">
        {figure}
      </Text>
      <Text variant="detail">{caption}</Text>
    </Card>
  );
}

export function DayFigures({ totals }: { totals: DayTotals }) {
  const directions = Object.keys(DIRECTIONS) as (keyof typeof DIRECTIONS)[];
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Headline icon="call" figure={countOf(totals.calls, "call")} caption="In and out" />
        <Headline icon="timer" figure={hoursAndMinutes(totals.talkSec)} caption="Talk time (h:mm)" />
      </View>
      <Card className="flex-row px-1">
        {directions.map((direction) => {
          const { word, icon, tone } = DIRECTIONS[direction];
          const count = totals.byDirection[direction];
          return (
            <View
              key={direction}
              accessible
              role="img"
              aria-label={`${word}: ${count}`}
              className="flex-1 items-center gap-1"
            >
              <IconTile name={icon} tone={tone} round />
              <Text variant="heading">{count}</Text>
              <Text variant="hint">{word}</Text>
            </View>
          );
        })}
      </Card>
    </View>
  );
}
