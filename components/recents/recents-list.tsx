import { router } from "expo-router";

import { ListHeading } from "@/components/ui/list-row";
import { LongList } from "@/components/ui/long-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRecents } from "@/hooks/use-recents";
import { useDateWords } from "@/hooks/use-time";
import { withDayHeadings } from "@/lib/recents/days";
import type { ListedCall } from "@/lib/recents/queries";

import { CallRow } from "./call-row";

function DayHeading({ day }: { day: Date }) {
  return <ListHeading>{useDateWords().day(day)}</ListHeading>;
}

function CallsByDay({ calls, loadMore }: { calls: ListedCall[]; loadMore: () => void }) {
  return (
    <LongList
      data={withDayHeadings(calls)}
      keyExtractor={(row) => (row instanceof Date ? `day ${row.getTime()}` : row.id)}
      getItemType={(row) => (row instanceof Date ? "day" : "call")}
      renderItem={({ item }) => (item instanceof Date ? <DayHeading day={item} /> : <CallRow call={item} />)}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
    />
  );
}

export function RecentsList() {
  const recents = useRecents();
  return (
    <Loaded query={recents}>
      {(calls) =>
        calls.length > 0 ? (
          <CallsByDay calls={calls} loadMore={recents.loadMore} />
        ) : (
          <EmptyState
            icon="history"
            title="No calls yet"
            message="Calls that you make and take appear here, each with its note."
            action={{ label: "Open the keypad", onPress: () => router.navigate("/") }}
          />
        )
      }
    </Loaded>
  );
}
