import { router } from "expo-router";

import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useShownName } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { partyTitle } from "@/lib/contacts/party";
import type { Writing } from "@/lib/search/engine";
import { snippetOf } from "@/lib/search/snippet";
import type { SearchTerms } from "@/lib/search/terms";

export function WritingRow({ writing, terms, day }: { writing: Writing; terms: SearchTerms; day: string }) {
  const { before, match, after } = snippetOf(writing.words, terms);
  const name = useShownName()(writing);
  const isNote = writing.kind === "note";
  return (
    <ListRow
      title={partyTitle({ name, number: writing.number }, useHomeRegion())}
      detail={
        <Text variant="detail" numberOfLines={2}>
          {before}
          <Text variant="detail" className="bg-warning/25 font-semibold text-ink">
            {match}
          </Text>
          {after}
        </Text>
      }
      leading={
        <IconTile name={isNote ? "notes" : "auto-awesome"} tone={isNote ? "violet" : "primary"} size={44} round />
      }
      trailing={
        <Text variant="hint" className="self-start pt-0.5">
          {day}
        </Text>
      }
      onPress={() => router.navigate(writing.path)}
    />
  );
}
