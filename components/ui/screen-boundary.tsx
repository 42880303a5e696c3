import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";

import { QueriesAwake } from "@/hooks/use-records";
import { useTapShield } from "@/hooks/use-tap-shield";
import { showToast } from "@/runtime/toast";

import { cn } from "./cn";
import { ErrorGuard } from "./error-guard";

/** A toast goes when its screen is covered. One from a screen that closes stays, to say what the screen did. */
function useToastOfScreen(inView: boolean) {
  const wasInView = useRef(inView);
  useEffect(() => {
    if (wasInView.current && !inView) showToast(null);
    wasInView.current = inView;
  }, [inView]);
}

function ScreenBoundary({ children }: { children: ReactNode }) {
  const inView = useIsFocused();
  useToastOfScreen(inView);
  useTapShield(inView);
  // The screen is shown first, and its queries start or rest a frame later.
  const awake = useDeferredValue(inView);
  return (
    <QueriesAwake value={awake}>
      {/* In a browser, the controls of a tab that is only covered could still be reached by keyboard. */}
      <View className={cn("flex-1 bg-page", !inView && "web:[content-visibility:hidden]")}>
        <ErrorGuard>{children}</ErrorGuard>
      </View>
    </QueriesAwake>
  );
}

/** The navigators' `screenLayout`: it contains each screen's errors, and rests its queries while it is hidden. */
export const screenLayout = ({ children }: { children: ReactNode }) => <ScreenBoundary>{children}</ScreenBoundary>;
