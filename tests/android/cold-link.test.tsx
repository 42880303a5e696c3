// The router remembers its state for as long as its module lives, so each cold start has a file of its own.
import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { launch, NOTE, sees, setUpPhone } from "./app";

test("a link opens its page from a cold start, with the tabs behind it", async () => {
  await setUpPhone();
  launch("main", "callmanager://post-call/known");
  await sees("After the call");
  await screen.findByDisplayValue(NOTE);
  expect(router.canGoBack()).toBe(true);
});
