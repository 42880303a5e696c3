import { useStore } from "zustand";

import { Chip, ChipWrap } from "@/components/ui/chip";
import { useTemplates } from "@/hooks/use-templates";
import type { OpenDraft } from "@/lib/notes/drafts";
import { applyTemplate, toggleTemplate } from "@/lib/templates/applied";
import { STANDARD_TEMPLATES } from "@/lib/templates/types";
import { clock } from "@/runtime/phone/clock";

/** A template on the note shows as it was when tapped, even if it has since been renamed or removed. */
export function TemplateChips({ draft }: { draft: OpenDraft }) {
  const applied = useStore(draft.store, (state) => state.draft.templates);
  const { data, error } = useTemplates();
  const offered = data ?? (error ? STANDARD_TEMPLATES : []);
  const keys = new Set([...offered.map(({ id }) => id), ...applied.map(({ key }) => key)]);

  function toggle(key: string) {
    const { templates } = draft.get();
    const template = offered.find(({ id }) => id === key);
    const tapped = template ? applyTemplate(template, clock.now()) : templates.find((on) => on.key === key);
    if (tapped) draft.change({ templates: toggleTemplate(templates, tapped) });
  }

  return (
    <ChipWrap>
      {[...keys].map((key) => {
        const on = applied.find((template) => template.key === key);
        const name = on?.name ?? offered.find(({ id }) => id === key)?.name ?? "";
        return <Chip key={key} label={name} on={on !== undefined} onPress={() => toggle(key)} />;
      })}
    </ChipWrap>
  );
}
