import AsyncStorage from "@react-native-async-storage/async-storage";

import { forgetCachedClauses } from "@/lib/action-items/cache";
import { createEraseEngine } from "@/lib/erase/engine";

import { context } from "./context";
import { requestedScreen } from "./navigation";
import { eraseDrafts } from "./notes";
import { secrets } from "./phone/secrets";
import { telecom } from "./phone/telecom";
import { queryClient } from "./query-client";
import { eraseReminders } from "./reminders";
import { settings } from "./settings";
import { summaryEngine } from "./summary";
import { syncEngine } from "./sync";
import { showToast } from "./toast";

/** In a browser the simulated phone keeps its own state in the same storage, and that is not the app's to erase. */
const isAppKey = (key: string) => !key.startsWith("phone.");

// Each step is wrapped, so that looking for an unfinished erase at start-up loads none of these features.
export const { eraseAll, finish: finishErase } = createEraseEngine({
  ...context,
  settings,
  secrets,
  storage: AsyncStorage,
  storedKeys: async () => (await AsyncStorage.getAllKeys()).filter(isAppKey),
  writers: {
    // A toast can hold an Undo.
    toast: () => showToast(null),
    sync: () => syncEngine.erase(),
    drafts: () => eraseDrafts(),
    summaries: () => summaryEngine.abort(),
    telecom: () => telecom.erase(),
  },
  copies: {
    reminders: () => eraseReminders(),
    clauses: () => forgetCachedClauses(),
    link: () => requestedScreen.setState({ path: null }),
    queries() {
      queryClient.getMutationCache().clear();
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.resetQueries();
    },
  },
});
