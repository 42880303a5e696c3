import { useRef } from "react";
import { Pressable, useWindowDimensions, View, type GestureResponderEvent } from "react-native";

import { cn } from "@/components/ui/cn";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { vibrateKey } from "@/runtime/haptics";

const ROWS = ["123", "456", "789", "*0#"];
const LETTERS: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
};
const HOLD_CAPTIONS: Record<string, string> = { 0: "+", "*": "PAUSE", "#": "WAIT" };
const HOLD_HINTS: Record<string, string> = { 0: "plus", 1: "voicemail", "*": "a pause", "#": "a wait" };
/** A thumb that slides off a key and back has pressed it once. The browser would also delay each press by 50 ms. */
const AS_THE_THUMB_LANDS = { pressRetentionOffset: 1000, delayPressIn: 0 };
/** In a browser, a click would take the focus from the number, and redraw two keys to do it. */
const LEAVES_THE_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** The keys' width: 76 on a tall screen, and down to 52 on a short one. */
export function useKeySize(): number {
  const { height } = useWindowDimensions();
  return Math.round(Math.min(76, Math.max(52, (height - 300) / 6.8)));
}

interface KeypadProps {
  /** Called as the thumb lands, as on Android's own keypad. */
  onKey: (key: string) => void;
  /** Follows `onKey`. With it, the keys also show what holding them does. */
  onHold?: (key: string) => void;
  /** The keys' fill. */
  keyClassName: string;
}

function Key({ symbol, size, onKey, onHold, keyClassName }: KeypadProps & { symbol: string; size: number }) {
  const caption = LETTERS[symbol] ?? (onHold && HOLD_CAPTIONS[symbol]);
  const landed = useRef(false);

  function feel(act: (key: string) => void, thumbIsDown: boolean) {
    landed.current = thumbIsDown;
    act(symbol);
    vibrateKey();
  }

  // With another thumb down, the keypad itself types this one.
  function land({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches?.length > 1) landed.current = true;
    else feel(onKey, true);
  }

  // A screen reader's tap has no landing before it.
  function release() {
    if (landed.current) landed.current = false;
    else feel(onKey, false);
  }

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${symbol} ${caption}` : symbol}
      accessibilityHint={onHold && `Hold for ${HOLD_HINTS[symbol] ?? "speed dial"}`}
      {...AS_THE_THUMB_LANDS}
      onPressIn={land}
      onPress={release}
      onLongPress={onHold && (() => feel(onHold, false))}
      className="w-[100px] select-none items-center py-1 active:opacity-50"
    >
      <View
        className={cn("items-center justify-center rounded-full", keyClassName)}
        style={{ width: size, height: size }}
      >
        <Text allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.48 }}>
          {symbol}
        </Text>
        <View className="h-3 items-center justify-center">
          {onHold && symbol === "1" && <Icon name="voicemail" size={14} />}
          {caption && (
            <Text
              allowFontScaling={false}
              className={cn(
                "font-semibold leading-[12px] tracking-[1px] text-muted",
                caption === "+" ? "text-[14px]" : caption.length > 4 || symbol === "#" ? "text-[8px]" : "text-[10px]",
              )}
            >
              {caption}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}

/** The twelve keys, for both the Dialer and the call screen. Each vibrates at the strength set in Settings. */
export function Keypad(props: KeypadProps) {
  const { onKey, onHold } = props;
  const size = useKeySize();
  const pad = useRef<View>(null);
  const overlapped = useRef(false);

  // React Native presses one thing at a time, so a thumb that lands before the other has lifted is placed by measure.
  function landBeside({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent) {
    overlapped.current = touches.length > 1;
    const [thumb] = changedTouches;
    if (!overlapped.current || !thumb) return;
    const { pageX, pageY } = thumb;
    pad.current?.measure((_x, _y, width, height, left, top) => {
      const key = ROWS[Math.floor((4 * (pageY - top)) / height)]?.[Math.floor((3 * (pageX - left)) / width)];
      if (!key) return;
      onKey(key);
      vibrateKey();
    });
  }
  const hold = onHold && ((key: string) => overlapped.current || onHold(key));

  return (
    <View ref={pad} collapsable={false} onTouchStart={landBeside} {...LEAVES_THE_FOCUS} className="self-center">
      {ROWS.map((row) => (
        <View key={row} className="flex-row">
          {[...row].map((symbol) => (
            <Key key={symbol} symbol={symbol} size={size} {...props} onHold={hold} />
          ))}
        </View>
      ))}
    </View>
  );
}
