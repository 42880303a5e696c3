import { useState, type ComponentProps, type ReactNode, type Ref } from "react";
import { TextInput, View } from "react-native";

import { useNeutrals } from "@/hooks/use-theme";

import { IconButton } from "./button";
import { cn } from "./cn";
import { Icon } from "./icon";
import { Text } from "./text";

export const FIELD_BOX = "min-h-12 rounded-xl border border-line bg-surface px-3.5 font-sans text-[16px] text-ink";

export function FieldError({ children }: { children?: string | null }) {
  if (!children) return null;
  return (
    <Text role="alert" variant="detail" className="text-error-ink">
      {children}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A caption above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
  className,
}: FieldProps & { children: ReactNode; className?: string }) {
  return (
    <View className={cn("gap-1.5", className)}>
      <Text variant="detail" className="font-medium">
        {label}
      </Text>
      {children}
      {error ? <FieldError>{error}</FieldError> : hint && <Text variant="hint">{hint}</Text>}
    </View>
  );
}

/** For a title: it grows to show every word, and Enter ends it. A browser knows only the older `blurOnSubmit`. */
export const WRAPPING_LINE = {
  multiline: true,
  blurOnSubmit: true,
  onSubmitEditing: () => {},
  returnKeyType: "done",
  className: "web:[field-sizing:content]",
} as const;

type InputProps = ComponentProps<typeof TextInput> & { label: string; invalid?: boolean; ref?: Ref<TextInput> };

/** A text box whose label is for screen readers only. */
export function Input({ label, invalid, className, onFocus, ...props }: InputProps) {
  const { muted } = useNeutrals();
  // A browser would put the caret before the words that are already there.
  const [entered, setEntered] = useState(false);
  const end = props.value?.length ?? 0;
  return (
    <TextInput
      aria-label={label}
      selection={props.autoFocus && !entered ? { start: end, end } : undefined}
      onFocus={(event) => {
        setEntered(true);
        onFocus?.(event);
      }}
      placeholderTextColor={muted}
      textAlignVertical={props.multiline ? "top" : "center"}
      className={cn(FIELD_BOX, "py-3 focus:border-primary web:outline-none", invalid && "border-error", className)}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, ...input }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}

export function SearchField(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  return (
    <View className="justify-center">
      <Input placeholder={props.label} autoCorrect={false} returnKeyType="search" className="pl-11 pr-12" {...props} />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" />
      </View>
      {props.value !== "" && (
        <IconButton
          icon="close"
          label="Clear"
          tone="slate"
          className="absolute right-0"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
