import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTapShield } from "@/hooks/use-tap-shield";

import { Button, IconButton } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

const RISE = 120;
const DRAG_TO_CLOSE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  useTapShield();
  const offset = useSharedValue(RISE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DRAG_TO_CLOSE ? onClose() : offset.set(withTiming(0))));

  return (
    <Overlay onDismiss={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/40" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, justifyContent: "flex-end" }}>
        <Animated.View style={[{ maxHeight: "70%", flexShrink: 1 }, slide]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="shrink rounded-t-[20px] border-t border-line bg-page"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="pl-5 pr-2 pt-2">
                <View className="mr-3 h-1 w-9 self-center rounded-full bg-muted/40" />
                <View className="flex-row items-center">
                  <Text role="heading" aria-level={2} variant="heading" className="flex-1 py-2">
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" tone="slate" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-2">
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ confirmLabel, onConfirm, destructive, busy, children, ...sheet }: ConfirmSheetProps) {
  const look = destructive ? ({ look: "tinted", tone: "error" } as const) : {};
  const footer = (
    <View className="flex-row gap-3">
      <Button label="Cancel" look="tinted" tone="slate" onPress={sheet.onClose} className="flex-1" />
      <Button label={confirmLabel} {...look} busy={busy} onPress={onConfirm} className="flex-1" />
    </View>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {typeof children === "string" ? <Text className="text-muted">{children}</Text> : children}
    </Sheet>
  );
}
