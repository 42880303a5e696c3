import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { TapShield } from "./tap-shield";

export interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the whole screen for as long as it is mounted. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <GestureHandlerRootView>
        <TapShield>{children}</TapShield>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Android's own window hosts an overlay. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return children;
}
