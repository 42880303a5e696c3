import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-time";
import { stopwatch } from "@/lib/time/durations";
import type { LiveCall } from "@/modules/telecom/types";

const WORDS = {
  ringing: "Incoming call",
  "choosing-sim": "Choose a SIM",
  dialling: "Calling…",
  active: null,
  held: "On hold",
  ending: "Call ended",
};

/** Twice a second, so that the timer never skips one. */
const TICK_MS = 500;

/** The call's state and its timer. */
export function CallStatus({ call, className }: { call: LiveCall; className?: string }) {
  const now = useNow(TICK_MS);
  const elapsed = call.connectedAt !== null && stopwatch((now.getTime() - call.connectedAt) / 1000);
  const colour =
    call.state === "active" ? "text-success-ink" : call.state === "held" ? "text-warning-ink" : "text-muted";
  return (
    <Text role="timer" variant="label" className={cn(colour, className)} style={{ fontVariant: ["tabular-nums"] }}>
      {[WORDS[call.state], elapsed].filter(Boolean).join(" · ")}
    </Text>
  );
}
