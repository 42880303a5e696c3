import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSyncProgress } from "@/hooks/use-sync";
import type { Stage } from "@/lib/sync/jobs";
import { syncEngine } from "@/runtime/sync";

const STAGES: Record<Stage, string> = {
  downloading: "Fetching the copy",
  merging: "Comparing records",
  packing: "Encrypting your data",
  uploading: "Storing the copy",
  saving: "Saving changes",
  restoring: "Restoring",
  waiting: "Waiting for you",
};

export function SyncProgress() {
  const progress = useSyncProgress();
  if (!progress) return null;
  const { stage, percent } = progress;
  return (
    <View className="flex-row items-center gap-3">
      <View role="progressbar" aria-label={STAGES[stage]} aria-valuenow={percent} className="flex-1 gap-1.5">
        <Text variant="label">{STAGES[stage]}…</Text>
        <View className="h-1.5 overflow-hidden rounded-full bg-line">
          <View className="h-full rounded-full bg-primary" style={{ width: `${Math.max(percent, 4)}%` }} />
        </View>
      </View>
      <Button label="Stop" look="plain" onPress={syncEngine.stop} />
    </View>
  );
}
