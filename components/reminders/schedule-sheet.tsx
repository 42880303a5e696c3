import { startOfMinute } from "date-fns/startOfMinute";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { MomentFields } from "@/components/ui/moment-fields";
import { Sheet } from "@/components/ui/sheet";
import { inOneHour } from "@/lib/tasks/quick-times";
import { dueAtRule } from "@/lib/tasks/types";
import { clock } from "@/runtime/phone/clock";

import { QuickTimeChips } from "./quick-time-chips";

interface ScheduleSheetProps {
  /** A time that has passed, or none, starts the fields an hour from now. */
  initial?: Date | null;
  /** Given a time in the future. The caller closes the sheet. */
  onPick: (at: Date) => void;
  onClose: () => void;
  title?: string;
  /** Drawn above the times. */
  children?: ReactNode;
}

const faultIn = (at: Date) => dueAtRule(clock.now).safeParse(at).error?.issues[0]?.message;

export function ScheduleSheet({ initial, onPick, onClose, title = "Pick a time", children }: ScheduleSheetProps) {
  const [at, setAt] = useState(() => (initial && !faultIn(initial) ? initial : inOneHour(clock.now())));
  const [error, setError] = useState<string>();

  function change(next: Date) {
    setAt(startOfMinute(next));
    setError(faultIn(startOfMinute(next)));
  }

  function confirm(picked: Date) {
    const fault = faultIn(picked);
    setError(fault);
    if (!fault) onPick(picked);
  }

  const footer = <Button label="Set reminder" icon="alarm" onPress={() => confirm(at)} />;
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <QuickTimeChips onPick={confirm} />
      <MomentFields value={at} onChange={change} error={error} />
    </Sheet>
  );
}
