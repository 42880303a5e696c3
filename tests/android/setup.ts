// Android's native side is replaced at the edge of each package, so the app's own Android files are the ones that run.
import { jest } from "@jest/globals";

import { memoryStorage } from "../support/handset";

Object.assign(globalThis, { localStorage: memoryStorage(), navigator: { ...globalThis.navigator, language: "en-US" } });

// The testing library would otherwise unmount the app after each test, and warn of every read that finishes by itself.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

const mockPhone = () => jest.requireActual("@/preview/phone");

jest.mock("@/modules/telecom", () => mockPhone().simulatedTelecom.connect());
jest.mock("@/modules/alarms", () => mockPhone().simulatedReminders.alarms);
jest.mock("expo-notifications", () => ({
  ...mockPhone().simulatedReminders.notifications,
  registerTaskAsync: jest.fn(async () => null),
}));
jest.mock("expo-linking", () => {
  const { latestLink } = jest.requireActual("./latest-link");
  return {
    ...jest.requireActual("expo-linking"),
    getLinkingURL: () => latestLink.url,
    clearInitialURL: () => (latestLink.url = null),
  };
});
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {}, unregisterTaskAsync: async () => {} }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-file-system", () => ({
  Paths: {},
  File: class {
    exists = false;
  },
}));
jest.mock("expo/fetch", () => ({ fetch: () => Promise.reject(new Error("These tests have no network.")) }));
jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: { isRecognitionAvailable: () => false, supportsOnDeviceRecognition: () => false },
}));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { expoConfig: { scheme: "callmanager" }, executionEnvironment: "bare" },
}));
jest.mock("expo-contacts", () => mockPhone().simulatedAddressBook.api);
jest.mock("expo-secure-store", () => mockPhone().simulatedSecureStore);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", regionCode: "US" }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: null }],
}));
jest.mock("expo-sqlite", () => {
  const { libsqlConnection, testDatabase } = jest.requireActual("../support/database");
  const { exec, query } = libsqlConnection(testDatabase().sqlite);
  const prepareAsync = async (sql) => ({
    executeForRawResultAsync: async (params) => ({ getAllAsync: () => query(sql, params) }),
    finalizeAsync: async () => {},
  });
  return { openDatabaseAsync: async () => ({ execAsync: exec, prepareAsync }) };
});

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
// Only Metro has `require.context`.
jest.mock("expo-router/_ctx", () => ({
  ctx: jest.requireActual("expo-router/build/testing-library/require-context-ponyfill").default(`${process.cwd()}/app`),
}));
