import { View } from "react-native";

import { OptionGroup, OptionLink } from "@/components/ui/options";
import { useSettled } from "@/hooks/use-settled";
import { simName } from "@/lib/calls/sims";
import type { Sim } from "@/modules/telecom/types";

/** They appear where Call was just tapped, so they wait out a double tap. */
export function SimChoices({ sims, onPick }: { sims: Sim[]; onPick: (sim: Sim) => void }) {
  const settled = useSettled("sims");
  return (
    <View pointerEvents={settled ? "auto" : "none"}>
      <OptionGroup>
        {sims.map((sim) => (
          <OptionLink
            key={sim.accountId}
            icon="sim-card"
            tone={sim.slot === 1 ? "violet" : "primary"}
            label={sim.slot === null ? sim.label || "Other account" : simName(sim.slot)}
            hint={(sim.slot !== null && sim.label) || undefined}
            onPress={() => onPick(sim)}
          />
        ))}
      </OptionGroup>
    </View>
  );
}
