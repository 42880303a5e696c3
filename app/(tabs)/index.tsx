import { View } from "react-native";

import { DialActions } from "@/components/dialer/dial-actions";
import { Keypad } from "@/components/dialer/keypad";
import { NextCallLabels } from "@/components/dialer/next-call-labels";
import { NumberDisplay } from "@/components/dialer/number-display";
import { SimSwitch } from "@/components/dialer/sim-switch";
import { SpeedDialOffer } from "@/components/dialer/speed-dial-offer";
import { Suggestions } from "@/components/dialer/suggestions";
import { ErrorGuard } from "@/components/ui/error-guard";
import { TabScreen } from "@/components/ui/screen";
import { useKeypadIsUp } from "@/hooks/use-keypad-is-up";
import { holdKey, typeKey } from "@/runtime/dialer";
import { showFailure } from "@/runtime/toast";

/** Only the top part changes height, so nothing moves under the thumb. What reads the database is guarded apart. */
export default function DialerTab() {
  const keypadIsUp = useKeypadIsUp();
  return (
    <TabScreen title="Dialer" actions={<SimSwitch />}>
      <View className="flex-1">
        <ErrorGuard fallback={null}>{keypadIsUp && <Suggestions />}</ErrorGuard>
      </View>
      <View className="h-12">
        <ErrorGuard fallback={null}>{keypadIsUp && <NextCallLabels />}</ErrorGuard>
      </View>
      <NumberDisplay />
      <Keypad
        keyClassName="border border-line bg-surface"
        onKey={typeKey}
        onHold={(key) => holdKey(key).catch(showFailure)}
      />
      <DialActions />
      <SpeedDialOffer />
    </TabScreen>
  );
}
