import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";

export function Routes() {
  return <ExpoRoot context={ctx} />;
}
