import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";
import { useState } from "react";

export function Routes() {
  // JavaScript outlives an app that is swiped away. Given the same context, the router would reopen its old screens.
  const [context] = useState(() => Object.assign((file: string) => ctx(file), ctx));
  return <ExpoRoot context={context} />;
}
