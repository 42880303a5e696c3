import { View } from "react-native";
import { useStore } from "zustand";

import { Chip, ChipWrap } from "@/components/ui/chip";
import { cn } from "@/components/ui/cn";
import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/palette";
import { useTemplates } from "@/hooks/use-templates";
import type { OpenDraft } from "@/lib/notes/drafts";
import { applyTemplate, toggleTemplate } from "@/lib/templates/applied";
import { STANDARD_TEMPLATES } from "@/lib/templates/types";
import { clock } from "@/runtime/phone/clock";

type Look = { icon: IconName; tone: Tone };

const LOOKS: Record<string, Look> = {
  "follow-up": { icon: "autorenew", tone: "primary" },
  "quote-sent": { icon: "request-quote", tone: "violet" },
  "meeting-confirmed": { icon: "event-available", tone: "teal" },
  "left-voicemail": { icon: "voicemail", tone: "pink" },
};
const OWN_LOOK: Look = { icon: "bolt", tone: "primary" };
/** More than this flow as they fit, so that the time chips stay in view. */
const MOST_IN_COLUMNS = 6;

/** A template on the note shows as it was when tapped, even if it has since been renamed or removed. */
export function TemplateChips({ draft }: { draft: OpenDraft }) {
  const applied = useStore(draft.store, (state) => state.draft.templates);
  const { data, error } = useTemplates();
  const offered = data ?? (error ? STANDARD_TEMPLATES : []);
  const keys = new Set([...offered.map(({ id }) => id), ...applied.map(({ key }) => key)]);
  const inColumns = keys.size <= MOST_IN_COLUMNS;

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
        const isOn = on !== undefined;
        const { icon, tone } = LOOKS[key] ?? OWN_LOOK;
        return (
          <View key={key} className={cn("max-w-full", inColumns && "grow basis-[45%]")}>
            <Chip
              label={name}
              icon={icon}
              tone={tone}
              on={isOn}
              onPress={() => toggle(key)}
              className={cn(inColumns && "min-h-10 px-2")}
            />
          </View>
        );
      })}
    </ChipWrap>
  );
}
