import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenInView } from "@/hooks/use-records";

import { cn } from "./cn";
import { ErrorGuard } from "./error-guard";

function ScreenBoundary({ children }: { children: ReactNode }) {
  const inView = useIsFocused();
  return (
    <ScreenInView value={inView}>
      {/* In a browser, the controls of a tab that is only covered could still be reached by keyboard. */}
      <View className={cn("flex-1 bg-page", !inView && "web:invisible")}>
        <ErrorGuard>{children}</ErrorGuard>
      </View>
    </ScreenInView>
  );
}

/** The navigators' `screenLayout`: it contains each screen's errors, and rests its queries while it is hidden. */
export const screenLayout = ({ children }: { children: ReactNode }) => <ScreenBoundary>{children}</ScreenBoundary>;
