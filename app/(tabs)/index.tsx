import { View } from "react-native";
import { useStore } from "zustand";

import { Keypad } from "@/components/dialer/keypad";
import { SimSwitch } from "@/components/dialer/sim-switch";
import { IconButton } from "@/components/ui/button";
import { TabScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePlaceCall } from "@/hooks/use-place-call";
import { keypadEntry } from "@/runtime/dialer";

export default function DialerTab() {
  const { digits } = useStore(keypadEntry);
  const placeCall = usePlaceCall();
  function call() {
    placeCall({ number: digits });
    keypadEntry.setState({ digits: "" });
  }
  return (
    <TabScreen title="Dialer" actions={<SimSwitch />}>
      <View className="flex-1 items-center justify-end gap-2 pb-3">
        <Text variant="display">{digits}</Text>
        <Keypad keyClassName="bg-surface" onKey={(key) => keypadEntry.setState({ digits: digits + key })} />
        <IconButton icon="call" label="Call" look="solid" tone="success" size={72} onPress={call} />
      </View>
    </TabScreen>
  );
}
