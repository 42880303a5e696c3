import { Stack } from "expo-router";
import { useEffect } from "react";

import { CallChrome } from "@/components/calls/call-chrome";
import { PostCallWarmUp } from "@/components/post-call/post-call-warm-up";
import { RootProviders } from "@/components/root-providers";
import { screenLayout } from "@/components/ui/screen-boundary";
import { useKeypadIsUp } from "@/hooks/use-keypad-is-up";
import { useRequestedScreen } from "@/hooks/use-requested-screen";
import { useSettingsLoaded } from "@/hooks/use-settings";
import { useNeutrals, useSystemScheme } from "@/hooks/use-theme";
import { startApp } from "@/runtime/start";

/** A page opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

function Screens() {
  const { page } = useNeutrals();
  const keypadIsUp = useKeypadIsUp();
  useEffect(() => void (keypadIsUp && startApp()), [keypadIsUp]);
  useRequestedScreen();
  return (
    <CallChrome>
      <Stack
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
      />
      {keypadIsUp && <PostCallWarmUp />}
    </CallChrome>
  );
}

export default function RootLayout() {
  const scheme = useSystemScheme();
  const ready = useSettingsLoaded();
  return <RootProviders scheme={scheme}>{ready && <Screens />}</RootProviders>;
}
