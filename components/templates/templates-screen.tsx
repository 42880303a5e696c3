import { useState } from "react";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ReorderButtons } from "@/components/ui/reorder-buttons";
import { Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useTemplates } from "@/hooks/use-templates";
import type { Template } from "@/lib/templates/types";
import { templateEngine } from "@/runtime/templates";

import { TemplateSheet } from "./template-sheet";

function TemplateList({ all, onEdit }: { all: Template[]; onEdit: (template: Template) => void }) {
  const move = useAction(templateEngine.move);
  if (all.length === 0) {
    return (
      <EmptyState
        icon="bolt"
        title="No templates"
        message="Add the outcomes that you note most, and each becomes one tap."
      />
    );
  }
  return (
    <ScrollView>
      {all.map((template, index) => {
        const { id, name, nextStep, delayDays } = template;
        const arrows = (
          <ReorderButtons name={name} index={index} count={all.length} onMove={(by) => move.run(id, by)} />
        );
        const detail = (
          <Text variant="detail">{`${nextStep} · ${delayDays === 1 ? "next day" : `in ${delayDays} days`}`}</Text>
        );
        return <ListRow key={id} title={name} detail={detail} onPress={() => onEdit(template)} after={arrows} />;
      })}
      <Text variant="hint" className="p-5">
        Each is one tap after a call, and proposes its next step. Notes that you have already written keep the template
        as it was.
      </Text>
    </ScrollView>
  );
}

export function TemplatesScreen() {
  const templates = useTemplates();
  const [editing, setEditing] = useState<{ template?: Template } | null>(null);
  return (
    <Page title="Templates" footer={<Button label="Add template" icon="add" onPress={() => setEditing({})} />}>
      <Loaded query={templates}>
        {(all) => <TemplateList all={all} onEdit={(template) => setEditing({ template })} />}
      </Loaded>
      {editing && (
        <TemplateSheet template={editing.template} all={templates.data ?? []} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
