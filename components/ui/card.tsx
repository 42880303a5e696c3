import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { cn } from "./cn";
import { Text } from "./text";

export function Card({ nested, className, ...props }: ViewProps & { nested?: boolean }) {
  const look = nested ? "rounded-[10px] bg-page p-3" : "rounded-2xl bg-surface p-4";
  return <View className={cn("border border-line", look, className)} {...props} />;
}

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <Text role="heading" aria-level={2} variant="section" className={className}>
      {children}
    </Text>
  );
}

interface CardListProps<Item> {
  title: string;
  items: Item[];
  draw: (item: Item) => ReactNode;
}

/** A few list rows in a titled card, or nothing when there are none. */
export function CardList<Item extends { id: string }>({ title, items, draw }: CardListProps<Item>) {
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card role="list" aria-label={title} className="overflow-hidden p-0">
        {items.map((item) => (
          <View key={item.id} role="listitem" className="-mb-px">
            {draw(item)}
          </View>
        ))}
      </Card>
    </View>
  );
}
