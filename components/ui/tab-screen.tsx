import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useNeutrals } from "@/hooks/use-theme";
import { requestScreen } from "@/runtime/navigation";

import { IconButton } from "./button";
import { Text } from "./text";

export function useTabBarStyle() {
  const { surface, line } = useNeutrals();
  return { height: 56 + useSafeAreaInsets().bottom, backgroundColor: surface, borderColor: line };
}

export interface ScreenProps {
  title: string;
  /** At the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** One of the five tabs. Each leads to Search. */
export function TabScreen({ title, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center border-b border-line pl-5 pr-2">
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
        <IconButton icon="search" label="Search" onPress={() => requestScreen("/search")} />
      </View>
      {children}
    </View>
  );
}
