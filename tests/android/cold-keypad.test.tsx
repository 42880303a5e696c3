import { expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { noteOfCall } from "@/lib/summary/request";
import { simulator } from "@/preview/simulator";
import { db } from "@/runtime/context";
import { telecom } from "@/runtime/phone/telecom";
import { postCallAhead } from "@/runtime/post-call-ahead";
import { settings } from "@/runtime/settings";

import { CALLER, launch, press, sees, setUpPhone } from "./app";

test("the keypad takes a digit before the tabs have loaded, and hands it on", async () => {
  await setUpPhone();
  launch("main");
  await act(() => settings.loaded);
  const five = screen.getByRole("button", { name: /^5\b/ });
  expect(screen.queryByText("Recents")).toBeNull();
  fireEvent(five, "pressIn", { nativeEvent: { touches: [{}] } });
  fireEvent.press(five);

  await sees("Recents");
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("5");
});

test("the post-call screen is prefetched during a call, and opens when it ends", async () => {
  await act(() => simulator.ring({ number: CALLER.number }));
  const [{ id }] = simulator.calls();
  await act(() => telecom.answer(id));
  await waitFor(() => expect(postCallAhead.getState().callId).toBe(id));
  expect(screen.queryByText("After the call")).toBeNull();

  await act(() => simulator.remoteHangUp());
  await press("Quote sent");
  await waitFor(async () => expect(await noteOfCall(db, id)).toMatchObject({ templates: [{ name: "Quote sent" }] }));
});
