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
