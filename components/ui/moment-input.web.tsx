import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";

import { useScheme } from "@/hooks/use-theme";

import { cn } from "./cn";
import { FIELD_BOX } from "./field";
import type { MomentInputProps } from "./moment-input";

export function MomentInput({ label, part, value, onChange }: MomentInputProps) {
  const parts = { date: lightFormat(value, "yyyy-MM-dd"), time: lightFormat(value, "HH:mm") };
  // A half-typed value is no date yet, and must not be overwritten while the user is still typing.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(typed: string) {
    const next = new Date(part === "date" ? `${typed}T${parts.time}` : `${parts.date}T${typed}`);
    const valid = !Number.isNaN(next.getTime());
    setUnfinished(valid ? null : typed);
    if (valid) onChange(next);
  }

  return (
    <input
      type={part}
      aria-label={label}
      value={unfinished ?? parts[part]}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setUnfinished(null)}
      className={cn(FIELD_BOX, "w-full min-w-0 outline-none focus:border-primary")}
      style={{ colorScheme: useScheme() }}
    />
  );
}
