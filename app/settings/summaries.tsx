import { View } from "react-native";

import { ServerForm } from "@/components/summary/server-form";
import { AutomaticSwitch, ConsentSwitch } from "@/components/summary/summary-switches";
import { SectionLabel } from "@/components/ui/card";
import { OptionGroup } from "@/components/ui/options";
import { Page, ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export default function SummariesPage() {
  return (
    <Page title="Summaries">
      <ScrollBody>
        <OptionGroup footnote="A summary is made from your own note. Action items are always found on this phone, with no consent needed.">
          <ConsentSwitch />
          <AutomaticSwitch />
        </OptionGroup>
        <View className="gap-2">
          <SectionLabel className="px-1">Your own server</SectionLabel>
          <Text variant="hint" className="px-1">
            Any chat-completions server will do, such as llama.cpp, Ollama or vLLM. With none, summaries are written on
            this phone.
          </Text>
          <ServerForm />
        </View>
      </ScrollBody>
    </Page>
  );
}
