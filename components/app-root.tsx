import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";

export function AppRoot() {
  return <ExpoRoot context={ctx} />;
}
