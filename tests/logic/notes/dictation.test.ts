import { expect, test, vi } from "vitest";

import { createDeviceDictation } from "@/lib/dictation/dictation.device";
import { createLocalDictation } from "@/lib/dictation/dictation.local";
import { createTranscriber } from "@/lib/dictation/transcriber";

import { notePhone } from "./setup";

function recogniser({ apiLevel = 34, installedLocales = ["en-US"], status = "undetermined", grants = true } = {}) {
  const listeners = new Map();
  const speech = {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales }),
    addListener: (name, listener) => (listeners.set(name, listener), { remove: () => listeners.delete(name) }),
    start: vi.fn(),
  };
  const microphone = {
    getRecordingPermissionsAsync: async () => ({ status }),
    requestRecordingPermissionsAsync: async () => ({ granted: grants }),
  };
  return {
    speech,
    listeners,
    service: createDeviceDictation({ speech, microphone, apiLevel, language: () => "en-GB" }),
  };
}

test("better guesses replace each other, phrases append, and typed words are never overwritten", async () => {
  const draft = await notePhone().endCall("1");
  draft.setText("Typed.");
  const hear = createTranscriber(draft);
  hear("sand the", false);
  hear("Send the quote.", true);
  hear(" Order a", false);
  draft.setText(`${draft.get().text} 22mm`);
  hear(" Order a valve", false);
  hear(" Order a valve.", true);
  expect(draft.get().text).toBe("Typed. Send the quote. Order a 22mm valve.");
});

test.each([
  [{ apiLevel: 32 }, "phone"],
  [{ installedLocales: ["de-DE"] }, "language"],
  [{ status: "denied" }, "microphone"],
  [{ grants: false }, "microphone"],
])("with %j the recogniser is never started", async (phone, bar) => {
  const { service, speech } = recogniser(phone);
  expect(await service.start({})).toBe(bar);
  expect(speech.start).not.toHaveBeenCalled();
});

test("the recogniser is asked to stay on the phone, and a fault ends it with a message", async () => {
  const { service, speech, listeners } = recogniser();
  const listener = { onPhrase: vi.fn(), onEnd: vi.fn() };
  await service.start(listener);
  expect(speech.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: "en-US", requiresOnDeviceRecognition: true }),
  );

  listeners.get("result")({ results: [{ transcript: "hello" }], isFinal: true });
  listeners.get("error")({ error: "audio-capture" });
  listeners.get("end")();
  expect(listener.onPhrase).toHaveBeenCalledWith("hello", true);
  expect(listener.onEnd).toHaveBeenCalledWith(expect.stringContaining("Dictation stopped"));
  expect(listeners.size).toBe(0);
});

test("the local version speaks a sample when left in silence", async () => {
  vi.useFakeTimers();
  const onPhrase = vi.fn();
  await createLocalDictation({ request: () => true }).service.start({ onPhrase });
  vi.runAllTimers();
  vi.useRealTimers();
  expect(onPhrase).toHaveBeenLastCalledWith(expect.stringContaining("call back tomorrow"), true);
});
