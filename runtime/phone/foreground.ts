import { AppState } from "react-native";

export function onForeground(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}

export const isInForeground = () => AppState.currentState === "active";
