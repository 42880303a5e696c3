import { useEffect, useRef, useState } from "react";
import { Pressable } from "react-native";

import { cn } from "@/components/ui/cn";
import { Input, WRAPPING_LINE } from "@/components/ui/field";
import { Text } from "@/components/ui/text";

interface ItemTitleProps {
  title: string;
  /** Resolves with whether the new title was taken. */
  onChange: (title: string) => Promise<boolean | undefined>;
}

/** A title that turns into a text box when tapped. */
export function ItemTitle({ title, onChange }: ItemTitleProps) {
  const [typed, setTyped] = useState<string | null>(null);

  async function finish() {
    if (typed === null) return;
    if (typed.trim() === "" || typed === title || (await onChange(typed))) setTyped(null);
  }

  // Android sends no blur when the screen is left with the box still open.
  const latestFinish = useRef(finish);
  useEffect(() => {
    latestFinish.current = finish;
  });
  useEffect(() => () => void latestFinish.current(), []);

  if (typed !== null) {
    return (
      <Input
        label="Title"
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onBlur={finish}
        {...WRAPPING_LINE}
        className={cn(WRAPPING_LINE.className, "mb-3 mt-1")}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Edit title: ${title}`}
      onPress={() => setTyped(title)}
      className="min-h-12 justify-center py-2.5 active:opacity-60"
    >
      <Text className="font-semibold leading-[20px]">{title}</Text>
    </Pressable>
  );
}
