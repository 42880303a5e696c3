import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { z } from "zod/v3";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-text-field";
import { useAction } from "@/hooks/use-action";
import { useSetting } from "@/hooks/use-settings";
import { useSummaryServer } from "@/hooks/use-summary";
import { cleanKey, storeKey } from "@/lib/summary/api-key";
import { hasConsent, serverRules } from "@/lib/summary/server";
import { secrets } from "@/runtime/phone/secrets";
import { settings } from "@/runtime/settings";
import { showToast } from "@/runtime/toast";

const keyRule = z
  .string()
  .transform(cleanKey)
  .refine((key) => /^[!-~]*$/.test(key), "A key has only plain letters, digits and signs.");
const formRules = serverRules.extend({ key: keyRule });

const FIELDS = [
  { name: "endpoint", label: "Endpoint", placeholder: "https://ai.example.com/v1", inputMode: "url" },
  { name: "model", label: "Model", placeholder: "llama3.2" },
  {
    name: "key",
    label: "API key",
    placeholder: "Optional",
    secureTextEntry: true,
    hint: "Kept in secure storage, for this server only. Leave it empty to keep a saved key.",
  },
] as const;

export function ServerForm() {
  const server = useSummaryServer();
  const isOwn = useSetting("summaryServer") !== null;
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(formRules),
    defaultValues: { endpoint: server?.endpoint ?? "", model: server?.model ?? "", key: "" },
  });

  const save = useAction(() =>
    handleSubmit(async ({ key, ...summaryServer }) => {
      if (key) await storeKey(secrets, summaryServer, key);
      await settings.update({ summaryServer });
      reset({ ...summaryServer, key: "" });
      showToast({
        message: hasConsent(settings.get(), summaryServer)
          ? "The server was saved."
          : "The server was saved. Turn on AI summaries to use it.",
      });
    })(),
  );

  const forget = useAction(async () => {
    await secrets.remove("summaryApiKey");
    await settings.update({ summaryServer: null });
    reset({ endpoint: "", model: "", key: "" });
  });

  return (
    <Card className="gap-4">
      {FIELDS.map((input) => (
        <FormTextField
          key={input.name}
          control={control}
          {...input}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      ))}
      <Button label="Save" onPress={save.run} />
      {isOwn && <Button look="tinted" tone="error" label="Forget this server and its key" onPress={forget.run} />}
    </Card>
  );
}
