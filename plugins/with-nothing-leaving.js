// Closes the two ways that data could leave the phone without the app sending it: Android's backup, and Firebase.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_STARTER = "com.google.firebase.provider.FirebaseInitProvider";
const FIREBASE_SWITCHES = ["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));

    // The rules are a resource of modules/telecom. Android 11 goes by allowBackup, which app.config.ts turns off.
    application.$["android:dataExtractionRules"] = "@xml/call_manager_no_backup";

    // expo-notifications needs Firebase's classes even for local reminders, so it stays in the app but never starts.
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, "false");
    const otherProviders = (application.provider ?? []).filter(({ $ }) => $["android:name"] !== FIREBASE_STARTER);
    const removal = {
      "android:name": FIREBASE_STARTER,
      "android:authorities": "${applicationId}.firebaseinitprovider",
      "tools:node": "remove",
    };
    application.provider = [...otherProviders, { $: removal }];
    return mod;
  });
