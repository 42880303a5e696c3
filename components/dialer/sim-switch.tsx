import { Segmented } from "@/components/ui/segmented";
import { useSims } from "@/hooks/use-phone-access";
import { changeSettings, useSetting } from "@/hooks/use-settings";

const CHOICES = [
  { value: 0, label: "SIM 1" },
  { value: 1, label: "SIM 2" },
  { value: "ask", label: "Ask" },
] as const;

/** Sets the default SIM. A phone with one SIM has nothing to choose. */
export function SimSwitch() {
  const sims = useSims();
  const defaultSim = useSetting("defaultSim");
  if (sims.length < 2) return null;
  return (
    <Segmented
      label="SIM"
      choices={CHOICES}
      value={defaultSim}
      onChange={(choice) => changeSettings({ defaultSim: choice })}
    />
  );
}
