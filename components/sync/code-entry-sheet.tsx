import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { TextField } from "@/components/ui/field";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { describeFailure } from "@/lib/failure";

interface CodeEntrySheetProps {
  explanation: string;
  onSubmit: (code: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function CodeEntrySheet({ explanation, onSubmit, onClose, children }: CodeEntrySheetProps) {
  const [code, setCode] = useState("");
  const { mutate, error, isPending } = useMutation({ mutationFn: () => onSubmit(code), gcTime: 0 });
  const submit = () => isPending || mutate();
  return (
    <ConfirmSheet title="Enter its code" confirmLabel="Unlock" busy={isPending} onConfirm={submit} onClose={onClose}>
      <Text className="text-muted">{explanation}</Text>
      <TextField
        label="Recovery code"
        hint="Capitals, spaces and dashes make no difference."
        error={error && describeFailure(error)}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {children}
    </ConfirmSheet>
  );
}
