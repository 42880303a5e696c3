import { DayFigures } from "@/components/analytics/day-figures";
import { WeekChart } from "@/components/analytics/week-chart";
import { SectionLabel } from "@/components/ui/card";
import { Page, ScrollBody } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useWeekOfCalls } from "@/hooks/use-analytics";

export default function AnalyticsPage() {
  return (
    <Page title="Analytics">
      <Loaded query={useWeekOfCalls()}>
        {(week) => {
          const today = week.at(-1);
          if (!today || week.every(({ calls }) => calls === 0)) {
            return (
              <EmptyState
                icon="bar-chart"
                title="No calls this week"
                message="Your calls and talk time for each of the last seven days appear here."
              />
            );
          }
          return (
            <ScrollBody className="gap-2">
              <SectionLabel className="px-1">Today</SectionLabel>
              <DayFigures totals={today} />
              <SectionLabel className="mt-3 px-1">Last seven days</SectionLabel>
              <WeekChart week={week} />
            </ScrollBody>
          );
        }}
      </Loaded>
    </Page>
  );
}
