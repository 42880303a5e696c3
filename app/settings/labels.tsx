import { useState } from "react";

import { LabelList } from "@/components/labels/label-list";
import { LabelSheet } from "@/components/labels/label-sheet";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useLabelsQuery } from "@/hooks/use-labels";

export default function LabelsPage() {
  const query = useLabelsQuery();
  const [adding, setAdding] = useState(false);
  return (
    <Page title="Labels" footer={<Button icon="add" label="New label" onPress={() => setAdding(true)} />}>
      <Loaded query={query}>
        {(labels) =>
          labels.length > 0 ? (
            <LabelList labels={labels} />
          ) : (
            <EmptyState
              icon="label"
              title="No labels yet"
              message="Add one, such as Lead or Supplier, then tag calls with it from the dialer or after a call."
            />
          )
        }
      </Loaded>
      {adding && <LabelSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
