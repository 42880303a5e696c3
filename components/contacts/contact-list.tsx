import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useRef, useState } from "react";
import { View } from "react-native";

import { SearchField } from "@/components/ui/field";
import { ListHeading } from "@/components/ui/list-row";
import { LongList } from "@/components/ui/long-list";
import { EmptyState, LoadingState } from "@/components/ui/states";
import { useFavourites } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { alphabetise } from "@/lib/contacts/alphabet";
import type { DirectoryEntry } from "@/lib/contacts/directory";
import { filterContacts, searchTermsOf, type SearchTerms } from "@/lib/search/terms";

import { ContactRow } from "./contact-row";
import { ContactsPrompt } from "./contacts-prompt";
import { FavouritesStrip } from "./favourites-strip";
import { IndexBar } from "./index-bar";

function Alphabetical({ directory }: { directory: DirectoryEntry[] }) {
  const list = useRef<FlashListRef<string | DirectoryEntry>>(null);
  const { rows, starts } = alphabetise(directory);
  // A strip that came later would push the list down, and put a one-tap call under the thumb.
  if (useFavourites().isPending) return <LoadingState />;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <LongList
          ref={list}
          data={rows}
          keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === "string" ? <ListHeading>{item}</ListHeading> : <ContactRow contact={item} />
          }
          ListHeaderComponent={FavouritesStrip}
          showsVerticalScrollIndicator={false}
        />
      </View>
      <View className="justify-center pb-2">
        <IndexBar
          onJump={(position) => list.current?.scrollToIndex({ index: starts[position] ?? 0, animated: false })}
        />
      </View>
    </View>
  );
}

function Matches({ directory, terms }: { directory: DirectoryEntry[]; terms: SearchTerms }) {
  const matches = filterContacts(directory, terms);
  if (matches.length === 0) {
    return <EmptyState icon="person-search" title="Nobody matches" message="Try part of a name, a firm or a number." />;
  }
  return (
    <LongList
      key={terms.text}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ContactRow contact={item} fragments={terms.fragments} />}
    />
  );
}

export function ContactList({ directory }: { directory: DirectoryEntry[] }) {
  const [typed, setTyped] = useState("");
  const terms = searchTermsOf(useDeferredValue(typed), useHomeRegion());
  return (
    <>
      <View className="gap-2 px-4 py-3">
        <SearchField label="Search contacts" value={typed} onChangeText={setTyped} />
        <ContactsPrompt />
      </View>
      {terms ? <Matches directory={directory} terms={terms} /> : <Alphabetical directory={directory} />}
    </>
  );
}
