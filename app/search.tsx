import { useState } from "react";
import { View } from "react-native";

import { ResultList } from "@/components/search/result-list";
import { SearchField } from "@/components/ui/field";
import { Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useSearch } from "@/hooks/use-search";

export default function SearchPage() {
  const [typed, setTyped] = useState("");
  const search = useSearch(typed);
  return (
    <Page title="Search">
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label="Search"
          placeholder="A name, a number or a word"
          autoFocus
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Loaded query={search}>
        {(results) =>
          results ? (
            <ResultList results={results} />
          ) : (
            <EmptyState
              icon="search"
              title="Find anything"
              message="People, calls, tasks, reminders, notes and summaries."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
