import { AppState } from "react-native";

import { liveCalls } from "@/runtime/live-calls";
import { onForeground } from "@/runtime/phone/foreground";

jest.mock("@/runtime/live-calls", () => ({
  liveCalls: jest.requireActual("zustand/vanilla").createStore(() => ({ callScreenShowing: false })),
}));

test("the call screen is not the app coming forward, and leaving it for the app is", () => {
  const listeners = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  const arrived = jest.fn();
  function become(state) {
    AppState.currentState = state;
    listeners.mock.calls.at(-1)[1](state);
  }
  AppState.currentState = "background";
  const stop = onForeground(arrived);

  liveCalls.setState({ callScreenShowing: true });
  become("active");
  become("background");
  become("active");
  expect(arrived).toHaveBeenCalledTimes(0);

  // Android can resume the app before it stops the call screen.
  liveCalls.setState({ callScreenShowing: false });
  expect(arrived).toHaveBeenCalledTimes(1);
  become("background");
  become("active");
  expect(arrived).toHaveBeenCalledTimes(2);
  stop();
});
