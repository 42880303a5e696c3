import { OptionGroup, OptionLink } from "@/components/ui/options";
import { simName } from "@/lib/calls/sims";
import type { Sim } from "@/modules/telecom/types";

export function SimChoices({ sims, onPick }: { sims: Sim[]; onPick: (sim: Sim) => void }) {
  return (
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
  );
}
