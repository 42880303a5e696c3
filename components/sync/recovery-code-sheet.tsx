import { setStringAsync } from "expo-clipboard";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useRecoveryCode } from "@/hooks/use-sync";
import { showToast } from "@/runtime/toast";

export function RecoveryCodeSheet({ onClose }: { onClose: () => void }) {
  const query = useRecoveryCode();
  const copy = useAction(async (code: string) => {
    await setStringAsync(code);
    showToast({ message: "Code copied." });
    onClose();
  });
  return (
    <Sheet title="Your recovery code" onClose={onClose}>
      <Text className="text-muted">
        Keep it somewhere other than this phone. Nobody can open your backup without it, and nobody can reset it.
      </Text>
      <Loaded query={query}>
        {(code) => (
          <>
            <Card>
              <Text selectable variant="heading" className="text-center leading-[30px] tracking-[1.5px]">
                {code.replace(/^(.{20})/, "$1\n")}
              </Text>
            </Card>
            <Button label="Copy code" icon="content-copy" look="tinted" onPress={() => copy.run(code)} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
