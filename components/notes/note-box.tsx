import { useEffect, useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { cn } from "@/components/ui/cn";
import { FieldError, Input } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { describeFailure } from "@/lib/failure";
import type { OpenDraft } from "@/lib/notes/drafts";
import { lengthOf } from "@/lib/notes/text";
import { NOTE_LIMIT } from "@/lib/notes/types";
import { showFailure } from "@/runtime/toast";

const COUNT_FROM = 4500;

interface NoteBoxProps {
  draft: OpenDraft;
  autoFocus?: boolean;
  /** Drawn inside the box, at its right. */
  aside?: ReactNode;
  /** Drawn inside the box, below the text. */
  children?: ReactNode;
}

/** The only part that draws again on a keystroke. */
export function NoteBox({ draft, autoFocus, aside, children }: NoteBoxProps) {
  const text = useStore(draft.store, (state) => state.draft.text);
  const failure = useStore(draft.store, (state) => state.failure);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  // A screen that was drawn ahead is long past its mount when it opens.
  useEffect(() => void (autoFocus && input.current?.focus()), [autoFocus]);
  const length = lengthOf(text);

  function type(next: string) {
    try {
      draft.setText(next);
      setRefusal(null);
    } catch (error) {
      setRefusal(describeFailure(error));
    }
  }

  return (
    <View className="gap-2">
      <View className={cn("rounded-2xl border bg-surface", focused ? "border-primary" : "border-line")}>
        <View className="flex-row items-start">
          <Input
            label="Note"
            multiline
            autoFocus={autoFocus}
            ref={input}
            value={text}
            onChangeText={type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            placeholder="Write a note, or “cb tmrw 3pm”"
            className="max-h-44 min-h-[76px] flex-1 border-0 bg-transparent leading-[22px] web:[field-sizing:content]"
          />
          {aside}
        </View>
        {length >= COUNT_FROM && (
          <Text variant="hint" className={cn("px-3.5 pb-1 text-right", length >= NOTE_LIMIT && "text-error-ink")}>
            {length.toLocaleString("en")} / {NOTE_LIMIT.toLocaleString("en")}
          </Text>
        )}
        {children}
      </View>
      <FieldError>{refusal}</FieldError>
      {failure && (
        <Banner
          tone="error"
          icon="error-outline"
          title="Not stored yet. Your words are still here."
          message={failure}
          action={{ label: "Try again", onPress: () => void draft.flush().catch(showFailure) }}
        />
      )}
    </View>
  );
}
