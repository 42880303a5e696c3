import type { ExpoConfig } from "expo/config";

import unusedPermissions from "./plugins/unused-permissions.json";

const INTER_WEIGHTS = { 300: "Light", 400: "Regular", 500: "Medium", 600: "SemiBold", 700: "Bold" };
const interFiles = Object.entries(INTER_WEIGHTS).map(([weight, name]) => ({
  path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  weight: Number(weight),
}));
const ICON_FILE = "./node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";

const config: ExpoConfig = {
  name: "Call Manager",
  slug: "call-manager-dialer",
  version: "1.0.0",
  scheme: "callmanager",
  platforms: ["android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  android: {
    package: "app.callmanager.dialer",
    allowBackup: false,
    // The modules' own manifests declare the rest.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: Object.values(unusedPermissions).flat(),
    adaptiveIcon: {
      foregroundImage: "./assets/icon-mark.png",
      monochromeImage: "./assets/icon-mark.png",
      backgroundColor: "#0057FF",
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "expo-router",
    "expo-sqlite",
    "expo-localization",
    "expo-speech-recognition",
    ["expo-audio", { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    "expo-contacts",
    ["expo-notifications", { icon: "./assets/icon-notification.png", color: "#0057FF" }],
    ["expo-build-properties", { android: { minSdkVersion: 30 } }],
    "./plugins/with-nothing-leaving",
    "./plugins/with-loopback-http",
    "./plugins/with-links-opened-once",
    ["expo-font", { android: { fonts: [{ fontFamily: "Inter", fontDefinitions: interFiles }, ICON_FILE] } }],
    [
      "expo-splash-screen",
      { image: "./assets/icon.png", imageWidth: 120, backgroundColor: "#F8FAFF", dark: { backgroundColor: "#0D0F14" } },
    ],
  ],
  extra: {
    summary: { endpoint: process.env.SUMMARY_ENDPOINT, model: process.env.SUMMARY_MODEL },
    drive: {
      folderUrl: process.env.DRIVE_FOLDER_URL,
      authorizationEndpoint: process.env.DRIVE_AUTHORIZATION_ENDPOINT,
      tokenEndpoint: process.env.DRIVE_TOKEN_ENDPOINT,
      clientId: process.env.DRIVE_CLIENT_ID,
      scope: process.env.DRIVE_SCOPE,
    },
  },
  experiments: { reactCompiler: true },
};

export default config;
