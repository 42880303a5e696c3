import { expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";

import { settings } from "@/runtime/settings";

import { button, launch, press, sees } from "./app";

test("a first start leads through onboarding to the keypad", async () => {
  launch("main");
  for (const title of [/^Keep every promise/, "Make it your phone app", "Never miss a callback", /^Your last note/]) {
    await sees(title);
    await waitFor(async () => expect(await button("Continue")).not.toBeBusy());
    await press("Continue");
  }
  await button(/^5\b/);
  expect(settings.get().onboarded).toBe(true);
});
