import type { ReactNode } from "react";

import { cn } from "@/components/ui/cn";
import { Icon, type IconName } from "@/components/ui/icon";
import { useTone } from "@/hooks/use-theme";

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="flex flex-col gap-2">
      <h3 className="text-[11px] font-bold uppercase tracking-[0.8px] text-muted">{title}</h3>
      {children}
    </section>
  );
}

export function PanelRow({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap items-center gap-2">{children}</div>;
}

interface PanelButtonProps {
  label: string;
  icon?: IconName;
  onClick: () => unknown;
  solid?: boolean;
  pressed?: boolean;
  disabled?: boolean;
}

export function PanelButton({ label, icon, onClick, solid, pressed, disabled }: PanelButtonProps) {
  const { onFill, ink } = useTone("primary");
  return (
    <button
      type="button"
      aria-pressed={pressed}
      disabled={disabled}
      onClick={() => onClick()}
      className={cn(
        "flex min-h-10 items-center gap-1.5 rounded-[10px] border px-3 text-[13px] font-medium enabled:hover:border-primary disabled:opacity-40",
        solid ? "border-primary bg-primary text-on-primary" : "border-line bg-surface text-ink",
        pressed && "border-primary/40 bg-primary/10",
      )}
    >
      {icon && <Icon name={icon} size={16} color={solid ? onFill : ink} />}
      {label}
    </button>
  );
}

export function PanelToggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => unknown;
}) {
  return (
    <PanelButton
      label={label}
      icon={on ? "check-box" : "check-box-outline-blank"}
      pressed={on}
      onClick={() => onChange(!on)}
    />
  );
}

interface PanelSelectProps<Value extends string> {
  label: string;
  value: Value;
  choices: readonly Value[];
  onChange: (value: Value) => unknown;
}

export function PanelSelect<Value extends string>({ label, value, choices, onChange }: PanelSelectProps<Value>) {
  return (
    <label className="flex min-h-10 items-center gap-2 rounded-[10px] border border-line bg-surface px-3 text-[13px] font-medium">
      {label}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
        className="bg-surface py-2 text-primary-ink"
      >
        {choices.map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}
