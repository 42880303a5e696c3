import { useEffect } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAction } from "@/hooks/use-action";
import { showToast, toasts } from "@/runtime/toast";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Theme } from "./theme";

const SHOWN_MS = 6000;
/** Clears the tab bar and a page's footer. */
const LIFT = 76;
/** Clears a header. */
const DROP = 62;

/**
 * A passing message. Only its button takes taps, so it never blocks what lies beneath.
 * It keeps to the top of the Dialer and of a call, whose controls fill the bottom.
 */
export function ToastHost({ overCall }: { overCall?: boolean }) {
  const atTop = useStore(toasts, (state) => overCall || state.overKeypad);
  const toast = useStore(toasts, (state) => state.shown);
  const insets = useSafeAreaInsets();
  const act = useAction(async () => {
    showToast(null);
    await toast?.action?.run();
  });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ position: "absolute", inset: 0, justifyContent: atTop ? "flex-start" : "flex-end" }}
    >
      <View
        pointerEvents="box-none"
        className="mx-3"
        style={{ marginTop: insets.top + DROP, marginBottom: insets.bottom + LIFT }}
      >
        <Theme
          scheme="dark"
          pointerEvents="box-none"
          className="flex-none flex-row items-center rounded-[14px] bg-line"
        >
          <View
            role={toast.isError ? "alert" : "status"}
            aria-live="polite"
            className="pointer-events-none min-h-12 flex-1 flex-row items-center gap-3 px-4 py-2.5"
          >
            {toast.isError && <Icon name="error-outline" tone="error" />}
            <Text className="flex-1">{toast.message}</Text>
          </View>
          {toast.action && <Button look="plain" label={toast.action.label} onPress={act.run} />}
        </Theme>
      </View>
    </KeyboardAvoidingView>
  );
}
