import { cpSync, existsSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { XML } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";

import { MODULES, read, sourcesOf } from "./support/kotlin";
import { emptyFolder, filesUnder, runOrThrow } from "./support/tools";

const readManifest = async (folder: string) =>
  (await XML.readXMLAsync({ path: join(folder, "src/main/AndroidManifest.xml") }))?.manifest ?? {};
const nameOf = (node) => node.$["android:name"];
const namesOf = (nodes = []) => nodes.map(nameOf);
const componentsOf = (manifest) =>
  ["activity", "service", "receiver", "provider"].flatMap((kind) => manifest.application?.[0]?.[kind] ?? []);
const isRemoved = (node) => node.$["tools:node"] === "remove";

/** Gradle merges the modules' manifests into the app's, so each is read here as it stands. */
let project: string;
let app;
let linked: { packageName: string; projects: { sourceDir: string }[] }[];

beforeAll(async () => {
  // A copy, so that a developer's own android/ folder is left alone.
  project = emptyFolder("prebuild");
  for (const entry of ["package.json", "app.config.ts", "assets", "constants", "plugins"].filter(existsSync)) {
    cpSync(entry, join(project, entry), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  runOrThrow("node", ["scripts/expo.mjs", "prebuild", project, "--platform", "android", "--no-install"]);
  app = await readManifest(join(project, "android/app"));
  const autolinking = ["node_modules/expo/bin/autolinking", "resolve", "--platform", "android", "--json"];
  linked = JSON.parse(runOrThrow("node", autolinking)).modules;
});

describe("the app", () => {
  test("links every local module", () => {
    expect(linked.map(({ packageName }) => packageName)).toEqual(expect.arrayContaining(MODULES));
  });

  test("asks only for the permissions that it uses", async () => {
    const folders = linked.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir));
    const manifests = [app, ...(await Promise.all(folders.map(readManifest)))];
    const removed = namesOf(app["uses-permission"].filter(isRemoved));
    const asked = new Set(manifests.flatMap((manifest) => namesOf(manifest["uses-permission"])));
    const kept = [...asked].filter((name) => !removed.includes(name)).map((name) => name.split(".").at(-1));
    expect(kept.sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CALL_PHONE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_CALL_LOG",
      "READ_CONTACTS",
      "READ_PHONE_STATE",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "USE_FULL_SCREEN_INTENT",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("is left out of backups and device transfers", async () => {
    const { $: attributes } = app.application[0];
    expect(attributes["android:allowBackup"]).toBe("false");
    const path = `modules/telecom/android/src/main/res/${attributes["android:dataExtractionRules"].slice(1)}.xml`;
    const rules = (await XML.readXMLAsync({ path }))["data-extraction-rules"];
    for (const route of ["cloud-backup", "device-transfer"]) {
      const domains = rules[route][0].exclude.map(({ $ }) => $.domain);
      expect(domains).toEqual(["root", "file", "database", "sharedpref", "external"]);
      expect(rules[route][0].include).toBeUndefined();
    }
  });

  test("drops the intent that Android repeats, before Expo reads it", () => {
    const activity = read(join(project, "android/app/src/main/java/app/callmanager/dialer/MainActivity.kt"));
    expect(activity).toMatch(/savedInstanceState != null[^]*setIntent\([^]*super\.onCreate\(null\)/);
  });

  test("never starts Firebase", () => {
    const [application] = app.application;
    expect(namesOf(application.provider.filter(isRemoved))).toEqual([
      "com.google.firebase.provider.FirebaseInitProvider",
    ]);
    const switches = application["meta-data"].filter((node) => nameOf(node).startsWith("firebase_"));
    expect(switches.map(({ $ }) => $["android:value"])).toEqual(["false", "false"]);
    expect(existsSync(join(project, "android/app/google-services.json"))).toBe(false);
  });

  test("needs Android 11", () => {
    expect(read(join(project, "android/gradle.properties"))).toMatch(/^android\.minSdkVersion=30$/m);
  });

  test("runs no service, and its main activity never shows over the lock screen", () => {
    const [main, ...others] = componentsOf(app).filter((node) => !isRemoved(node));
    expect([nameOf(main), ...namesOf(others)]).toEqual([".MainActivity"]);
    const sources = filesUnder(join(project, "android/app/src/main"), ".kt").map(read);
    expect(JSON.stringify(main) + sources.join()).not.toMatch(/showWhenLocked|showOnLockScreen|turnScreenOn/i);
  });

  test("answers the links that the notifications open", () => {
    const schemes = app.application[0].activity[0]["intent-filter"].flatMap(({ data = [] }) => data);
    const [, scheme] = /LINK_PREFIX = "(\w+):/.exec(sourcesOf("telecom").map(read).join());
    expect(schemes.map(({ $ }) => $["android:scheme"])).toEqual([scheme]);
  });

  test("does not log dictated words", () => {
    const sources = filesUnder("node_modules/expo-speech-recognition/android/src", "ExpoSpeechService.kt").map(read);
    expect(sources).toHaveLength(1);
    expect(sources[0]).not.toMatch(/log\(.*\$\{?(resultsList|nonEmptyStrings|partialResultsList|strings)/i);
  });
});

test.each(MODULES)("modules/%s declares exactly the components that it has", async (module) => {
  const declared = componentsOf(await readManifest(`modules/${module}/android`));
  const kotlin = sourcesOf(module).map(read).join("\n");
  const classes = [...kotlin.matchAll(/^class (\w+) : \w*(?:Activity|Service|Receiver)\(\)/gm)].map(([, name]) => name);
  expect(declared.map((node) => nameOf(node).split(".").at(-1)).sort()).toEqual(classes.sort());
  for (const { $ } of declared) {
    expect($["android:exported"]).toMatch(/^(true|false)$/);
    // Storage is unreadable before the first unlock.
    expect($["android:directBootAware"]).toBeUndefined();
  }
});

test("modules/alarms outranks expo-notifications' receiver, and overrides only what that leaves open", async () => {
  const library = "node_modules/expo-notifications/android";
  const priorityIn = async (folder: string) =>
    componentsOf(await readManifest(folder))
      .flatMap((node) => node["intent-filter"] ?? [])
      .filter(({ action }) => namesOf(action).includes("expo.modules.notifications.NOTIFICATION_EVENT"))
      .map(({ $ }) => Number($["android:priority"]))[0];
  expect(await priorityIn("modules/alarms/android")).toBeGreaterThan(await priorityIn(library));

  const ours = read(sourcesOf("alarms").find((file) => file.endsWith("/AlertReceiver.kt")));
  const theirs = read(`${library}/src/main/java/expo/modules/notifications/service/NotificationsService.kt`);
  const overrides = [...ours.matchAll(/override (fun \w+\(.*\))/g)].map(([, signature]) => signature);
  expect(overrides).toHaveLength(2);
  for (const signature of overrides) expect(theirs).toContain(`open ${signature}`);
});

describe("modules/telecom", () => {
  let components;
  const component = (name: string) => components.find((node) => nameOf(node).endsWith(`.${name}`));
  beforeAll(async () => {
    components = componentsOf(await readManifest("modules/telecom/android"));
  });

  test("qualifies for the dialer role, and leaves the ringtone to Android", () => {
    const service = component("CallService");
    expect(service.$["android:permission"]).toBe("android.permission.BIND_INCALL_SERVICE");
    expect(namesOf(service["intent-filter"][0].action)).toEqual(["android.telecom.InCallService"]);
    expect(service["meta-data"].map(({ $ }) => $)).toEqual([
      { "android:name": "android.telecom.IN_CALL_SERVICE_UI", "android:value": "true" },
    ]);
    const dialFilters = component("DialActivity")["intent-filter"].filter(
      ({ action, category }) =>
        namesOf(action).includes("android.intent.action.DIAL") &&
        namesOf(category).includes("android.intent.category.DEFAULT"),
    );
    expect(dialFilters.map(({ data }) => data?.[0].$["android:scheme"])).toEqual([undefined, "tel"]);
  });

  test("lets no other app answer, hang up or place a call", () => {
    const exported = components.filter(({ $ }) => $["android:exported"] === "true");
    expect(exported).toEqual(["DialActivity", "CallService", "MissedCallsReceiver"].map(component));
    expect(read(sourcesOf("telecom").find((file) => file.endsWith("/DialActivity.kt")))).not.toContain("Dialler");
  });

  test("keeps the call screen in a task of its own, and only it shows over the lock screen", () => {
    expect(component("CallActivity").$).toMatchObject({
      "android:excludeFromRecents": "true",
      "android:launchMode": "singleTask",
      "android:taskAffinity": "app.callmanager.telecom.call",
      "android:configChanges": app.application[0].activity[0].$["android:configChanges"],
    });
    for (const flag of ["android:showWhenLocked", "android:turnScreenOn"]) {
      expect(components.filter(({ $ }) => $[flag] === "true")).toEqual([component("CallActivity")]);
    }
    expect(MODULES.flatMap(sourcesOf).map(read).join()).not.toContain("setShowWhenLocked");
  });
});
