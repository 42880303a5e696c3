import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useTone } from "@/hooks/use-theme";
import { describeFailure } from "@/lib/failure";

import { Button } from "./button";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-10 py-8">
      <IconTile name={icon} tone={tone} size={80} round />
      <Text role="heading" aria-level={2} variant="heading" className="mt-3 text-center text-[18px] leading-[24px]">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {action && <Button look="tinted" {...action} className="mt-3" />}
    </View>
  );
}

export function LoadingState() {
  const { fill } = useTone("primary");
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label="Loading" color={fill} />
    </View>
  );
}

export function ErrorState({ error, retry }: { error: unknown; retry: () => void }) {
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title="This could not be shown"
      message={describeFailure(error, "Something went wrong here. Your notes and tasks are safe. Calls still work.")}
      action={{ label: "Try again", onPress: retry }}
    />
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and error states, and its children once there is data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} retry={query.refetch} /> : <LoadingState />;
}
