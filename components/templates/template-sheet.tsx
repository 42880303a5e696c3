import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { templateRules, type Template } from "@/lib/templates/types";
import { templateEngine } from "@/runtime/templates";
import { showUndo } from "@/runtime/toast";

const FIELDS = [
  { name: "name", label: "Name", placeholder: "Deposit taken" },
  { name: "nextStep", label: "Next step", placeholder: "Book the job in" },
  { name: "delayDays", label: "Days until it is due", inputMode: "numeric" },
] as const;

interface TemplateSheetProps {
  /** Leave it out to add one. */
  template?: Template;
  all: Template[];
  onClose: () => void;
}

export function TemplateSheet({ template, all, onClose }: TemplateSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(templateRules(all.filter(({ id }) => id !== template?.id))),
    defaultValues: {
      name: template?.name ?? "",
      nextStep: template?.nextStep ?? "",
      delayDays: template?.delayDays ?? 1,
    },
  });
  const save = useAction(() => handleSubmit((fields) => templateEngine.save(fields, template?.id).then(onClose))());
  const remove = useAction(async (removed: Template) => {
    await templateEngine.remove(removed.id);
    onClose();
    showUndo("Template removed", () => templateEngine.restore(removed));
  });

  const footer = (
    <View className="flex-row gap-3">
      {template && (
        <Button label="Remove" look="tinted" tone="error" onPress={() => remove.run(template)} className="flex-1" />
      )}
      <Button label="Save" onPress={save.run} className="flex-1" />
    </View>
  );
  return (
    <Sheet title={template ? "Edit template" : "New template"} onClose={onClose} footer={footer}>
      {FIELDS.map((input) => (
        <FormTextField key={input.name} control={control} {...input} />
      ))}
    </Sheet>
  );
}
