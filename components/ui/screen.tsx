import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTopOffset } from "@/hooks/use-top-offset";

import { IconButton } from "./button";
import { cn } from "./cn";
import type { ScreenProps } from "./tab-screen";
import { Text } from "./text";

/** A page opened by a link has nothing behind it, so Back leads to the tabs. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface PageProps extends ScreenProps {
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
}

/** A page above the tabs. */
export function Page({ title, actions, children, footer, onBack = goBack }: PageProps) {
  const topOffset = useTopOffset();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={{ flex: 1 }}>
        <View className="min-h-14 flex-row items-center gap-1 border-b border-line pl-1 pr-2">
          <IconButton icon="arrow-back" label="Back" onPress={onBack} />
          <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
        <View className="flex-1">{children}</View>
        {footer && <View className="border-t border-line bg-surface px-4 py-2.5">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of cards. */
export function ScrollBody({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={cn("grow gap-5 p-4", className)}
    >
      {children}
    </ScrollView>
  );
}
