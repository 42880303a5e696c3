import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { ListHeading } from "./list-row";
import { LongList } from "./long-list";

export interface SectionRow {
  key: string;
  /** Rows of one kind are recycled for each other. */
  kind: string;
  draw: () => ReactElement;
}

/** A heading with its rows, or nothing when it has none. */
export function section<Item>(title: string, items: Item[], draw: (item: Item) => ReactElement): SectionRow[] {
  if (items.length === 0) return [];
  return [
    { key: title, kind: "heading", draw: () => <ListHeading>{title}</ListHeading> },
    ...items.map((item, index) => ({ key: `${title} ${index}`, kind: title, draw: () => draw(item) })),
  ];
}

type Props = Pick<
  FlashListProps<SectionRow>,
  "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent" | "onEndReached"
>;

/** One virtualised list of unlike sections. */
export function SectionedList({ rows, ...props }: Props & { rows: SectionRow[] }) {
  return (
    <LongList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => item.draw()}
      {...props}
    />
  );
}
