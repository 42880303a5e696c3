import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDateWords } from "@/hooks/use-time";
import type { Manifest } from "@/lib/backup/body";
import { countOf } from "@/lib/text/count";

const SHOWN_TABLES = [
  ["calls", "call"],
  ["notes", "note"],
  ["summaries", "summary"],
  ["tasks", "task"],
] as const;

interface RestoreSheetProps {
  manifest: Manifest;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSheet({ manifest, ...sheet }: RestoreSheetProps) {
  const { moment } = useDateWords();
  const rowsIn = (table: string) => manifest.tables.find(({ name }) => name === table)?.rows ?? 0;
  return (
    <ConfirmSheet title="Restore this backup?" confirmLabel="Replace my data" destructive {...sheet}>
      <Card className="gap-2">
        <Text variant="name">{moment(new Date(manifest.createdAt))}</Text>
        <View className="flex-row flex-wrap">
          {SHOWN_TABLES.map(([table, noun]) => (
            <Text key={table} className="w-1/2">
              {countOf(rowsIn(table), noun, table)}
            </Text>
          ))}
        </View>
      </Card>
      <Text className="text-muted">
        It replaces the calls, notes, tasks, labels, templates and favourites in this app. Anything that is not in the
        backup will be lost.
      </Text>
    </ConfirmSheet>
  );
}
