import { randomUUID } from "node:crypto";
import { createContext, runInContext } from "node:vm";

import { libsqlConnection } from "../../support/database";
import { fakeViews, SAFE_AREA } from "./fake-views";

/** Libraries look for these, and the app does not have them. */
const ABSENT = Object.fromEntries(
  [
    "ExpoGo",
    "ExpoUpdates",
    "EXDevLauncher",
    "NativeUnimoduleProxy",
    "PlatformLocalStorage",
    "RNC_AsyncSQLiteDBStorage",
  ].map((name) => [name, null]),
);

/** Has the given members, and for any other a function that returns more of the same. */
function lenient(members = {}) {
  return new Proxy(function () {}, {
    get(target, key) {
      if (key in members) return members[key];
      if (key === Symbol.toPrimitive) return () => "";
      if (key === "prototype") return target.prototype;
      if (typeof key === "symbol" || key === "then" || key.startsWith("_")) return undefined;
      return (members[key] = /Async$/.test(key) ? async () => lenient() : lenient());
    },
    set: (_target, key, value) => Reflect.set(members, key, value),
    apply: () => lenient(),
  });
}

const withConstants = (constants, members = {}) => lenient({ getConstants: () => constants, ...members });

function expoSqlite(sqlite) {
  const { exec, query } = libsqlConnection(sqlite);
  class NativeDatabase {
    initAsync = async () => {};
    execAsync = exec;
    prepareAsync = async (statement, sql) => void (statement.sql = sql);
  }
  class NativeStatement {
    async runAsync(_database, params) {
      const [firstRowValues = [], ...rest] = await query(this.sql, Object.values(params));
      this.getAllAsync = async () => rest;
      return { firstRowValues };
    }
    getColumnNamesAsync = async () => [];
    finalizeAsync = async () => {};
  }
  return { NativeDatabase, NativeStatement, defaultDatabaseDirectory: "/" };
}

function reactNativeModules(storage, report) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  const timers = { queueMicrotask, requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout };
  return {
    AppState: withConstants({ initialAppState: "active" }),
    Appearance: lenient({ getColorScheme: () => "light" }),
    AccessibilityInfo: lenient({ isReduceMotionEnabled: (done) => done(false) }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    ExceptionsManager: lenient({
      reportException: ({ message, stack }) =>
        report(`${message} ${stack.slice(0, 5).map((frame) => `\n  at ${frame.methodName}:${frame.lineNumber}`)}`),
    }),
    I18nManager: withConstants({ isRTL: false }),
    IntentAndroid: lenient({ getInitialURL: async () => null }),
    NativeDOMCxx: lenient({ measureLayout: (_node, _ancestor, _fail, done) => done(0, 0, 390, 600) }),
    NativeIdleCallbacksCxx: timers,
    NativeMicrotasksCxx: timers,
    NativePerformanceCxx: lenient({ now: () => performance.now() }),
    // With no answer, each flag has its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    PlatformConstants: withConstants({ Version: 35, reactNativeVersion: { major: 0, minor: 83, patch: 0 } }),
    SourceCode: withConstants({ scriptURL: "assets://index.android.bundle" }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    RNCAsyncStorage: lenient({
      multiGet: (keys, done) =>
        done(
          null,
          keys.map((key) => [key, storage.get(key) ?? null]),
        ),
      multiSet: (pairs, done) => done(void pairs.forEach(([key, value]) => storage.set(key, value))),
      multiRemove: (keys, done) => done(void keys.forEach((key) => storage.delete(key))),
      getAllKeys: (done) => done(null, [...storage.keys()]),
    }),
  };
}

/**
 * Runs a bundle as Android would start it, in Node. Every line of its JavaScript is real. Below that, SQLite is real,
 * the given Expo modules are used, and the rest does nothing. Worklets are made, and never run.
 */
export function startBundle(code, { sqlite, storage, modules }) {
  const errors = new Set();
  const report = (error) => errors.add(String(error?.stack ?? error));
  const views = fakeViews();
  const turbo = lenient({ ...ABSENT, ...reactNativeModules(storage, report) });
  const expoModules = {
    ExpoCrypto: { randomUUID },
    ExpoLocalization: { getLocales: () => [{ languageTag: "en-US", regionCode: "US" }], getCalendars: () => [{}] },
    ExpoSQLite: expoSqlite(sqlite),
    ...modules,
  };
  class EventEmitter {
    addListener = () => ({ remove() {} });
  }

  const global = createContext({
    ...{ setTimeout, clearTimeout, setInterval, clearInterval, TextEncoder },
    requestAnimationFrame: (callback) => setTimeout(callback, 16, performance.now()),
    cancelAnimationFrame: clearTimeout,
    nativeLoggingHook: () => {},
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: () => {},
    nativeModuleProxy: turbo,
    nativeFabricUIManager: lenient(views.manager),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: lenient(),
    __reanimatedModuleProxy: lenient({ getSettledUpdates: () => [] }),
    expo: lenient({
      ...{ EventEmitter, NativeModule: EventEmitter, SharedObject: EventEmitter, SharedRef: EventEmitter },
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: lenient({
        ...ABSENT,
        ExponentConstants: { manifest: { scheme: "callmanager" }, executionEnvironment: "bare" },
        ...Object.fromEntries(Object.entries(expoModules).map(([name, members]) => [name, lenient(members)])),
      }),
    }),
  });
  runInContext(code, global, { filename: "index.android.bundle" });
  // Its polyfill loads rightly only through the global.
  runInContext("structuredClone", global);

  return {
    errors,
    views,
    require: (id) => global.__r(id),
    launch: (root, rootTag) => global.RN$AppRegistry.runApplication(root, { rootTag, fabric: true, initialProps: {} }),
  };
}
