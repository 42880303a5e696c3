import { useState } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Text } from "@/components/ui/text";
import { INDEX_LETTERS } from "@/lib/contacts/alphabet";

const BUBBLE_SIZE = 56;
const LETTER_COUNT = INDEX_LETTERS.length;

/** `onJump` gets the letter's place in `INDEX_LETTERS`. */
export function IndexBar({ onJump }: { onJump: (position: number) => void }) {
  const [dragged, setDragged] = useState<number | null>(null);
  const height = useSharedValue(1);
  const fingerY = useSharedValue(0);
  const position = useSharedValue(-1);
  const wasDragged = useSharedValue(false);
  const bubble = useAnimatedStyle(() => ({
    opacity: withTiming(position.get() < 0 ? 0 : 1, { duration: 120 }),
    transform: [{ translateY: clamp(fingerY.get() - BUBBLE_SIZE / 2, 0, height.get() - BUBBLE_SIZE) }],
  }));

  function dragTo(next: number) {
    setDragged(next);
    onJump(next);
  }

  /** A browser ends a drag with a click on the letter where it began. */
  function tap(index: number) {
    if (!wasDragged.get()) onJump(index);
    wasDragged.set(false);
  }

  const drag = Gesture.Pan()
    .activeOffsetY([-6, 6])
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onUpdate(({ y }) => {
      const next = clamp(Math.floor((y / height.get()) * LETTER_COUNT), 0, LETTER_COUNT - 1);
      fingerY.set(y);
      if (next !== position.get()) scheduleOnRN(dragTo, next);
      position.set(next);
    })
    .onFinalize(() => position.set(-1));

  return (
    <View className="max-h-[560px] flex-1">
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          role="toolbar"
          aria-label="Index"
          onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
          className="w-8 flex-1"
        >
          {INDEX_LETTERS.map((letter, index) => (
            <Pressable
              key={letter}
              role="button"
              aria-label={letter}
              onPress={() => tap(index)}
              className="flex-1 items-center justify-center active:opacity-50"
            >
              <Text allowFontScaling={false} className="text-[11px] font-semibold leading-[12px] text-primary-ink">
                {letter}
              </Text>
            </Pressable>
          ))}
        </View>
      </GestureDetector>
      <Animated.View aria-hidden style={[{ position: "absolute", right: 48, pointerEvents: "none" }, bubble]}>
        {dragged !== null && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-primary">
            <Text allowFontScaling={false} variant="title" className="text-on-primary">
              {INDEX_LETTERS[dragged]}
            </Text>
          </View>
        )}
      </Animated.View>
    </View>
  );
}
