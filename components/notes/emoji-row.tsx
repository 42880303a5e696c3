import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { toggleState } from "@/components/ui/toggle-state";
import type { OpenDraft } from "@/lib/notes/drafts";

const REACTIONS = {
  "👍": "Thumbs up",
  "😀": "Happy",
  "🔥": "Hot lead",
  "🤔": "Unsure",
  "😕": "Unhappy",
  "👎": "Thumbs down",
};

export function EmojiRow({ draft }: { draft: OpenDraft }) {
  const chosen = useStore(draft.store, (state) => state.draft.emoji);
  return (
    <View role="group" aria-label="Reaction" className="flex-row border-t border-line px-1">
      {Object.entries(REACTIONS).map(([emoji, name]) => (
        <Pressable
          key={emoji}
          role="button"
          aria-label={`${emoji} ${name}`}
          {...toggleState(emoji === chosen)}
          onPress={() => draft.change({ emoji: emoji === chosen ? null : emoji })}
          className="h-12 flex-1 items-center justify-center active:opacity-60"
        >
          <View
            className={cn(
              "h-9 w-9 items-center justify-center rounded-full border-2",
              emoji === chosen ? "border-primary bg-primary/10" : "border-transparent",
            )}
          >
            <Text allowFontScaling={false} className="text-[19px] leading-[24px]">
              {emoji}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
