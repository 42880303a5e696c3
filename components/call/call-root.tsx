import { SafeAreaProvider } from "react-native-safe-area-context";

import { RootProviders } from "@/components/root-providers";

/** The second React root. It has no router, so the lock screen exposes nothing but the call. */
export function CallRoot() {
  return (
    <SafeAreaProvider>
      <RootProviders scheme="dark">{null}</RootProviders>
    </SafeAreaProvider>
  );
}
