import { writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { describe, expect, test } from "vitest";

import { unexplainedErrors } from "./support/compiler-errors";
import { compile, MODULES, plainSourcesOf, PLATFORM_IMPORT, read, sourcesOf, testsOf } from "./support/kotlin";
import { emptyFolder, filesUnder, run } from "./support/tools";

const LIBRARY_ROOTS = {
  "expo.modules.notifications": "node_modules/expo-notifications/android/src/main/java",
  expo: "node_modules/expo-modules-core/android/src/main/java",
  com: "node_modules/react-native/ReactAndroid/src/main/java",
};

test("ktlint passes", () => {
  const files = [...MODULES.flatMap(sourcesOf), ...MODULES.flatMap(testsOf), ...filesUnder("tests/native", ".kt")];
  const { status, stdout, stderr } = run("ktlint", ["--relative", ...files]);
  expect(status, stdout + stderr).toBe(0);
});

describe.each(MODULES)("modules/%s", (module) => {
  test("the plain Kotlin compiles and passes every one of its tests", () => {
    const files = [...plainSourcesOf(module), ...testsOf(module), "tests/native/support/TestRunner.kt"];
    const passed = compile(`${module}-tests`, files)("kotlin.test.TestRunnerKt").match(/^passed /gm) ?? [];
    const written = testsOf(module).flatMap((file) => read(file).match(/@Test\b/g) ?? []);
    expect(written.length).toBeGreaterThan(0);
    expect(passed).toHaveLength(written.length);
  });

  test("the missing platform explains every compiler error in the rest", () => {
    expect(unexplainedErrors(sourcesOf(module))).toEqual([]);
  });

  test("what it imports from Expo and React Native is in their sources", () => {
    const imports = sourcesOf(module).flatMap((file) =>
      [...read(file).matchAll(PLATFORM_IMPORT)].map(([, name]) => name),
    );
    const missing = imports.filter((name) => {
      const path = name.split(".");
      const root = Object.entries(LIBRARY_ROOTS).find(([prefix]) => name.startsWith(`${prefix}.`))?.[1];
      if (!root) return false;
      const declaration = new RegExp(`(class|enum|interface|object|fun|val) (<[^(]*> )?([\\w<>]+\\.)?${path.pop()}\\b`);
      return ![".kt", ".java"].some((ending) =>
        filesUnder(join(root, ...path), ending).some((file) => declaration.test(read(file))),
      );
    });
    expect(missing).toEqual([]);
  });
});

test("mistakes planted in the Android part are not put down to the missing platform", () => {
  const mistakes = [
    ["CallService.kt", "switchboard.onLineRemoved(", "switchboard.onLineGone("],
    ["CallService.kt", "      Operation.Hold -> call.hold()\n", ""],
    ["CallService.kt", "++tonesStarted", "++tonesStartd"],
    ["CallActivity.kt", "onCallScreen(true)", 'onCallScreen("yes")'],
    ["CallActivity.kt", "import android.media.AudioManager\n", ""],
    ["DialActivity.kt", "import app.callmanager.telecom.core.dialStringOfLink\n", ""],
    ["Dialler.kt", "DialResult.PLACED", "DialResult.SENT"],
    ["EndedNotifications.kt", " && call.number != null", ""],
    ["LiveNotification.kt", "withButtons(notice, channel).build()", "withButtons(notice).build()"],
    ["Phone.kt", "override fun uptime()", "override fun upTime()"],
    ["Phone.kt", "screen?.describe(", "screen.describe("],
    ["TelecomModule.kt", "phone.screen?.liftStandIn()", "phone.screen?.liftStandin()"],
    ["TelecomModule.kt", "switchboard.swap(callId)", "switchboard.swap(callId, true)"],
    ["TelecomModule.kt", "OnDestroy {", "OnDestroyed {"],
  ];
  const folder = emptyFolder("planted");
  const files = sourcesOf("telecom").map((source) => {
    const copy = join(folder, source.replaceAll("/", "_"));
    const planted = mistakes.filter(([file]) => file === basename(source));
    for (const [, right] of planted) expect(read(source)).toContain(right);
    writeFileSync(
      copy,
      planted.reduce((text, [, right, wrong]) => text.replace(right, wrong), read(source)),
    );
    return copy;
  });

  const found = unexplainedErrors(files).join("\n");
  const signs = [
    ...["'onLineGone'", "NO_ELSE_IN_WHEN", "'tonesStartd'", /CallActivity.*ARGUMENT_TYPE_MISMATCH/, "'AudioManager'"],
    ...["'dialStringOfLink'", "'SENT'", /EndedNotifications.*ARGUMENT_TYPE_MISMATCH/, "parameter 'channel'"],
    ...["'upTime'", "UNSAFE_CALL", "'liftStandin'", "TOO_MANY_ARGUMENTS", "'OnDestroyed'"],
  ];
  expect(signs).toHaveLength(mistakes.length);
  for (const sign of signs) expect.soft(found).toMatch(sign);
});
