// Android's native side is replaced at the edge of each package, so the app's own Android files are the ones that run.
import { jest } from "@jest/globals";

import { memoryStorage } from "../support/handset";

Object.assign(globalThis, { localStorage: memoryStorage(), navigator: { ...globalThis.navigator, language: "en-US" } });

const mockPhone = () => jest.requireActual("@/preview/phone");

jest.mock("@/modules/telecom", () => mockPhone().simulatedTelecom.connect());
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
