import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormats, useNow } from "@/hooks/use-time";
import { quickTimes, type QuickTime } from "@/lib/tasks/quick-times";
import { clock } from "@/runtime/phone/clock";

import { TimeChoice } from "./time-choice";

interface QuickTimeChipsProps {
  onPick: (at: Date) => void;
  /** Marks the chip that stands for this time. Leave it out where a tap acts at once. */
  selected?: Date | null;
  /** Drawn in the same grid, before and after the chips. */
  before?: ReactNode;
  after?: ReactNode;
}

export function QuickTimeChips({ onPick, selected, before, after }: QuickTimeChipsProps) {
  const now = useNow();
  const formats = useFormats();

  function describe({ label, at }: QuickTime) {
    const wordsGiveTheDay = isSameDay(at, now) || label === "Tomorrow morning";
    return wordsGiveTheDay ? formats.time(at) : formats.moment(at, now);
  }

  // What is drawn can be some seconds old, so "In 1 hour" is counted again from the tap.
  const pick = (shown: QuickTime) =>
    onPick(quickTimes(clock.now()).find(({ label }) => label === shown.label)?.at ?? shown.at);

  return (
    <View className="flex-row flex-wrap gap-2">
      {before}
      {quickTimes(now).map((time) => (
        <TimeChoice
          key={time.label}
          label={time.label}
          time={describe(time)}
          on={selected === undefined ? undefined : selected?.getTime() === time.at.getTime()}
          onPress={() => pick(time)}
          className="grow basis-[45%]"
        />
      ))}
      {after}
    </View>
  );
}
