import { StatusBar } from "expo-status-bar";
import { View } from "react-native";

import { DialPad } from "@/components/dialer/dial-pad";
import { TabScreen, useTabBarStyle } from "@/components/ui/tab-screen";

import { loadRest } from "./launch";

const call = async () => (await loadRest()).callEntry();
const hold = async (key: string) => (await loadRest()).holdKey(key);

/** The Dialer, with each key where the tab will have it, for as long as the rest of the app is loading. */
export function FirstKeypad() {
  return (
    <>
      <StatusBar style="auto" />
      <TabScreen title="Dialer">
        <View className="flex-1" />
        <DialPad onCall={call} onHold={hold} />
      </TabScreen>
      <View className="border-t" style={useTabBarStyle()} />
    </>
  );
}
