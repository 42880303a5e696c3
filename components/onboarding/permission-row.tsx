import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { OptionInfo } from "@/components/ui/options";
import { Tag } from "@/components/ui/tag";
import { useAction } from "@/hooks/use-action";

interface PermissionRowProps {
  icon: IconName;
  label: string;
  hint: string;
  granted: boolean;
  /** Left out while another permission must come first. */
  grant?: () => Promise<unknown>;
}

export function PermissionRow({ granted, grant, ...face }: PermissionRowProps) {
  const allow = useAction(async () => grant?.());
  const trailing = granted ? (
    <Tag label="Allowed" tone="success" icon="check" />
  ) : (
    <Button label="Allow" name={`Allow ${face.label}`} look="tinted" disabled={!grant} onPress={allow.run} />
  );
  return <OptionInfo {...face} tone={granted ? "primary" : "warning"} trailing={trailing} />;
}
