import { Stack } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

import { CallChrome } from "@/components/calls/call-chrome";
import { PostCallWarmUp } from "@/components/post-call/post-call-warm-up";
import { RootProviders } from "@/components/root-providers";
import { useReportDrawn } from "@/components/start/app-root";
import { ErrorGuard } from "@/components/ui/error-guard";
import { screenLayout } from "@/components/ui/screen-boundary";
import { useRequestedScreen } from "@/hooks/use-requested-screen";
import { useNeutrals, useSystemScheme } from "@/hooks/use-theme";
import { startApp } from "@/runtime/start";

/** A page opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

/** A browser takes an opaquely covered screen out of layout, and its list would lose its place and draw every row. */
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

function Screens() {
  const { page } = useNeutrals();
  useEffect(() => void startApp(), []);
  useRequestedScreen();
  useReportDrawn();
  return (
    <CallChrome>
      <Stack
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, presentation, contentStyle: { backgroundColor: page } }}
      />
      <ErrorGuard fallback={null}>
        <PostCallWarmUp />
      </ErrorGuard>
    </CallChrome>
  );
}

export default function RootLayout() {
  return (
    <RootProviders scheme={useSystemScheme()}>
      <Screens />
    </RootProviders>
  );
}
