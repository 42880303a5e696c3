import { router } from "expo-router";
import { useState } from "react";

import { OptionSwitch } from "@/components/ui/options";
import { useAction } from "@/hooks/use-action";
import { usePremium } from "@/hooks/use-premium";
import { changeSettings, useSetting } from "@/hooks/use-settings";
import { useSummaryConsent, useSummaryServer } from "@/hooks/use-summary";
import { summaryEngine } from "@/runtime/summary";

import { ConsentSheet } from "./consent-sheet";

export function ConsentSwitch() {
  const server = useSummaryServer();
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(summaryEngine.withdrawConsent);
  return (
    <>
      <OptionSwitch
        icon="auto-awesome"
        label="AI summaries"
        hint={
          server
            ? `Your consent to send notes to ${new URL(server.endpoint).host}.`
            : "Your consent to summarise notes, on this phone."
        }
        on={useSummaryConsent()}
        onChange={(on) => (on ? setAsking(true) : withdraw.run())}
      />
      {asking && <ConsentSheet onClose={() => setAsking(false)} />}
    </>
  );
}

export function AutomaticSwitch() {
  const allowed = usePremium();
  const wanted = useSetting("autoSummary");
  return (
    <OptionSwitch
      icon="autorenew"
      tone="violet"
      label="Automatic summary"
      hint={allowed ? "When you pause or save, with AI summaries on." : "Comes with Premium. Summarise is free."}
      on={allowed && wanted}
      onChange={(autoSummary) => (allowed ? changeSettings({ autoSummary }) : router.navigate("/paywall"))}
    />
  );
}
