import { useStore } from "zustand";

import { LabelChips } from "@/components/labels/label-chips";
import { callPlacer } from "@/runtime/calls";

export function NextCallLabels() {
  const selected = useStore(callPlacer.store, (state) => state.nextLabelIds);
  return (
    <LabelChips
      selected={selected}
      onChange={(nextLabelIds) => callPlacer.store.setState({ nextLabelIds })}
      className="grow justify-center"
    />
  );
}
