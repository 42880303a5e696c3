import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { Scheme } from "@/constants/palette";
import { queryClient } from "@/runtime/query-client";

import { OverlayHost } from "./ui/overlay";
import { TapShield } from "./ui/tap-shield";
import { Theme } from "./ui/theme";
import { ToastHost } from "./ui/toast";

interface RootProps {
  scheme: Scheme;
  isCallRoot?: boolean;
  children: ReactNode;
}

/** What both React roots stand on. It needs a SafeAreaRoot above it. */
export function RootProviders({ scheme, isCallRoot, children }: RootProps) {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Theme scheme={scheme}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <TapShield>
            <OverlayHost>{children}</OverlayHost>
            <ToastHost overCall={isCallRoot} />
          </TapShield>
        </Theme>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
