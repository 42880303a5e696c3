import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, SectionLabel } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import type { Summary } from "@/drizzle/schema";
import { useSummarise } from "@/hooks/use-summarise";
import { useAutomaticSummary, useOnline, useSummary, useSummaryConsent, useSummaryServer } from "@/hooks/use-summary";
import type { OpenDraft } from "@/lib/notes/drafts";
import { NEEDS_CONSENT } from "@/lib/summary/engine";

import { ConsentSheet } from "./consent-sheet";

const STATUS_TAGS = {
  pending: { label: "Pending", tone: "warning", icon: "schedule" },
  done: { label: "Done", tone: "success", icon: "check" },
  failed: { label: "Failed", tone: "error", icon: "error-outline" },
  skipped: { label: "Skipped", tone: "slate" },
} as const;

function Written({ summary: { summary, takeaways, model } }: { summary: Summary }) {
  return (
    <>
      <Text className="leading-[22px]">{summary}</Text>
      {takeaways.length > 0 && <SectionLabel>Takeaways</SectionLabel>}
      {takeaways.map((takeaway, index) => (
        <Text key={index} className="border-l-2 border-primary pl-3">
          {takeaway}
        </Text>
      ))}
      <View className="flex-row">
        <Tag
          tone="primary"
          icon={model ? "dns" : "smartphone"}
          label={model ? `Written by ${model}` : "Written on this phone"}
        />
      </View>
    </>
  );
}

function Waiting({ cause }: { cause: string | null }) {
  const online = useOnline();
  const server = useSummaryServer();
  const offline = server && !online && "You are offline. It will be written when the phone reconnects.";
  return (
    <Text variant="detail">
      {offline || (cause ? `${cause} It will be tried again by itself.` : "Writing the summary…")}
    </Text>
  );
}

interface SummaryCardProps {
  draft: OpenDraft;
  callId: string;
  justEnded: boolean;
  /** The action items, which need no consent. */
  children: ReactNode;
}

export function SummaryCard({ draft, callId, justEnded, children }: SummaryCardProps) {
  useAutomaticSummary(draft, callId, justEnded);
  const stored = useSummary(callId);
  const consented = useSummaryConsent();
  const { summarise, consentSheet } = useSummarise(draft, callId);
  const summary = stored?.status === "skipped" && stored.outdated ? null : stored;
  const status = summary?.status;
  const outdated = status === "done" && summary?.outdated && "The note has changed since this was written.";
  const whyAskAgain = status === "skipped" ? "The note is empty. Tap a template or write a few words first." : outdated;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="auto-awesome" round />
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          Summary
        </Text>
        <View aria-live="polite">{status && <Tag {...STATUS_TAGS[status]} />}</View>
        {!summary && <Button label="Summarise" look="tinted" onPress={summarise} className="-my-1.5" />}
      </View>
      {status === "pending" && consented && <Waiting cause={summary?.cause ?? null} />}
      {status === "failed" && (
        <Banner
          tone="error"
          icon="error-outline"
          message={summary?.cause ?? "It was not written."}
          action={{ label: "Retry", onPress: summarise }}
        />
      )}
      {whyAskAgain && (
        <View className="flex-row items-center gap-3">
          <Text variant="detail" className="flex-1">
            {whyAskAgain}
          </Text>
          <Button label="Summarise" look="tinted" onPress={summarise} />
        </View>
      )}
      {status === "done" && summary && <Written summary={summary} />}
      {children}
      {!consented && status !== "done" && (
        <Banner
          tone="primary"
          icon="lock-outline"
          message={NEEDS_CONSENT}
          action={{ label: "Open", onPress: () => router.navigate("/settings/summaries") }}
        />
      )}
      {consentSheet && <ConsentSheet {...consentSheet} />}
    </Card>
  );
}
