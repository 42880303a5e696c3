import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

/** Each folder imports only from those after it. */
const LAYERS = ["app", "components", "hooks", "runtime", "preview", "lib", "modules", "drizzle", "constants"];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
  message: `${layer}/ imports only from the folders below it. See docs/architecture.md.`,
}));

const extractorZone = {
  target: "./lib/!(action-items)/**",
  from: "./lib/action-items",
  except: ["engine", "facts", "claims", "wording", "types"].map((name) => `./${name}.ts`),
  message: "The rest of the extractor is private. See docs/action-items.md.",
};

const NETWORK_ADAPTERS = ["lib/summary/*.device.ts", "lib/drive/*.device.ts"];
const NETWORK_MESSAGE = "Only the summary and drive adapters may use the network.";
const PUSH_CALLS =
  /^(get(Expo|Device)PushTokenAsync|addPushTokenListener|setAutoServerRegistrationEnabledAsync|(un)?subscribe(To|From)TopicAsync|unregisterForNotificationsAsync)$/;

const bans = {
  network: { regex: "^(axios|expo/fetch|expo-auth-session|expo-web-browser)$", message: NETWORK_MESSAGE },
  react: { regex: "^(react|react-dom|zustand|@tanstack/react-query)$", message: "This folder holds no React." },
  platform: {
    regex: "^(@?react-native|@?expo|@/modules/)",
    message: "Engines take what they need from the phone as arguments.",
  },
  preview: {
    regex: "^@/(components/)?preview/",
    message: "Import the simulated phone from .web files only, so that it never enters the Android bundle.",
  },
  wholeLibrary: {
    regex: "^(date-fns|chrono-node|@expo/vector-icons|zod(/mini|/v4.*)?|libphonenumber-js)$",
    message: "Metro keeps all that an entry exports, so import a narrow one, such as date-fns/addDays or zod/v3.",
  },
};

function importBans(files, ignores, names) {
  const patterns = names.map((name) => ({ ...bans[name], allowTypeImports: true }));
  return { files, ignores, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const SOURCE = ["index*.ts", ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const BROWSER_ONLY = ["**/*.web.{ts,tsx}", "components/preview/**"];

export default defineConfig([
  { ignores: ["dist", "android", ".cache", ".expo", "test-results", "drizzle/migrations", "expo-env.d.ts"] },
  expoConfig,
  // Expo's TypeScript settings leave out these two endings.
  { ...expoConfig.find(({ plugins }) => plugins?.["@typescript-eslint"]), files: ["**/*.{mts,cts}"] },
  {
    files: ["**/*.{ts,tsx,mts,cts}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "import/no-named-as-default-member": "off" },
  },
  {
    files: SOURCE,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, extractorZone] }],
      // A logged error can hold note text or a number.
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        { selector: `Identifier[name=${PUSH_CALLS}]`, message: "Every reminder is local. Push would start Firebase." },
        {
          selector: "Identifier[name=/^(downloadFileAsync|downloadAsync|uploadAsync|sendBeacon)$/]",
          message: NETWORK_MESSAGE,
        },
        { selector: "Literal[value=/^#[0-9a-fA-F]{6,8}$/]", message: "Colours live in constants/palette.ts." },
      ],
    },
  },
  { files: ["constants/palette.ts"], rules: { "no-restricted-syntax": "off" } },
  {
    files: SOURCE,
    ignores: NETWORK_ADAPTERS,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["fetch", "XMLHttpRequest", "WebSocket", "EventSource"].map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
    },
  },
  importBans(SOURCE, [], ["network", "wholeLibrary", "preview"]),
  importBans(BROWSER_ONLY, [], ["network", "wholeLibrary"]),
  importBans(["runtime/**"], [], ["network", "wholeLibrary", "preview", "react"]),
  importBans(["runtime/**/*.web.ts"], [], ["network", "wholeLibrary", "react"]),
  importBans(["preview/**"], [], ["network", "wholeLibrary", "react", "platform"]),
  importBans(["lib/**"], ["**/*.device.ts"], ["network", "wholeLibrary", "react", "platform"]),
  importBans(NETWORK_ADAPTERS, [], ["wholeLibrary", "react"]),
]);
