import { createContext, useContext, useEffect, useLayoutEffect, useState } from "react";
import { View } from "react-native";

import { SafeAreaRoot } from "@/components/ui/safe-area";
import { Theme } from "@/components/ui/theme";
import { useLoadedLater } from "@/hooks/use-loaded-later";
import { useSetting, useSettingsLoaded } from "@/hooks/use-settings";
import { useSystemScheme } from "@/hooks/use-theme";
import { useThumbDown } from "@/hooks/use-thumb-down";

import { FirstKeypad } from "./first-keypad";
import { followLinks, loadRest, opensOnDialer } from "./launch";

const OnDrawn = createContext(() => {});

/** For the root layout. The router draws nothing until it has read its link, and the first keypad covers that gap. */
export function useReportDrawn(): void {
  const onDrawn = useContext(OnDrawn);
  useLayoutEffect(() => onDrawn(), [onDrawn]);
}

function KeypadThenRoutes() {
  const scheme = useSystemScheme();
  const onboarded = useSetting("onboarded");
  const [keypadFirst] = useState(() => onboarded && opensOnDialer());
  useEffect(() => followLinks(), []);
  const rest = useLoadedLater(loadRest);
  const [routesDrawn, setRoutesDrawn] = useState(false);
  // Taking the keypad away in the middle of a press would lose the press.
  const { thumbIsDown, handlers } = useThumbDown();
  const covered = keypadFirst && (!routesDrawn || thumbIsDown);
  return (
    <Theme scheme={scheme}>
      {/* Android would drop this view once it is uncovered, and detach every screen to move it up. */}
      <View aria-hidden={covered} collapsable={false} className="flex-1">
        <OnDrawn value={() => setRoutesDrawn(true)}>{rest && <rest.Routes />}</OnDrawn>
      </View>
      {covered && (
        <View className="absolute inset-0" {...handlers}>
          <FirstKeypad />
        </View>
      )}
    </Theme>
  );
}

/** The main React root. A number can be typed before the router and the database have loaded. */
export function AppRoot() {
  const ready = useSettingsLoaded();
  return <SafeAreaRoot>{ready && <KeypadThenRoutes />}</SafeAreaRoot>;
}
