import { View } from "react-native";

import { DialPad } from "@/components/dialer/dial-pad";
import { NextCallLabels } from "@/components/dialer/next-call-labels";
import { SimSwitch } from "@/components/dialer/sim-switch";
import { SpeedDialOffer } from "@/components/dialer/speed-dial-offer";
import { Suggestions } from "@/components/dialer/suggestions";
import { ErrorGuard } from "@/components/ui/error-guard";
import { TabScreen } from "@/components/ui/tab-screen";
import { callEntry, holdKey } from "@/runtime/dialer";

/** Only the top part changes height, so nothing moves under the thumb. What reads the database is guarded apart. */
export default function DialerTab() {
  return (
    <TabScreen title="Dialer" actions={<SimSwitch />}>
      <View className="flex-1">
        <ErrorGuard fallback={null}>
          <Suggestions />
        </ErrorGuard>
      </View>
      <View className="h-12">
        <ErrorGuard fallback={null}>
          <NextCallLabels />
        </ErrorGuard>
      </View>
      <DialPad onCall={callEntry} onHold={holdKey} />
      <SpeedDialOffer />
    </TabScreen>
  );
}
