import type * as Audio from "expo-audio";
import type { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import type { DictationBar, DictationService } from "./types";

/** Below Android 13 the library would use the ordinary recogniser, which may send the audio to a server. */
const FIRST_PRIVATE_API = 33;
const QUIET_ENDINGS = ["aborted", "no-speech", "speech-timeout"];

interface DeviceNeeds {
  speech: typeof ExpoSpeechRecognitionModule;
  microphone: Pick<typeof Audio, "getRecordingPermissionsAsync" | "requestRecordingPermissionsAsync">;
  apiLevel: number;
  language: () => string;
}

export function createDeviceDictation({ speech, microphone, apiLevel, language }: DeviceNeeds): DictationService {
  /** The phone's own language, or failing that the same one as spoken in another country. */
  async function installedLanguage(): Promise<string | undefined> {
    const { installedLocales } = await speech.getSupportedLocales({});
    const family = (tag: string) => tag.split("-")[0];
    const related = installedLocales.filter((tag) => family(tag) === family(language()));
    return related.find((tag) => tag === language()) ?? related[0];
  }

  async function findBar(): Promise<DictationBar | null> {
    if (apiLevel < FIRST_PRIVATE_API || !speech.supportsOnDeviceRecognition()) return "phone";
    if ((await microphone.getRecordingPermissionsAsync()).status === "denied") return "microphone";
    return (await installedLanguage()) ? null : "language";
  }

  return {
    findBar,

    async start({ onPhrase, onEnd }) {
      const bar = await findBar();
      if (bar) return bar;
      if (!(await microphone.requestRecordingPermissionsAsync()).granted) return "microphone";
      const lang = await installedLanguage();

      let fault: string | undefined;
      const subscriptions = [
        speech.addListener("result", ({ results, isFinal }) => onPhrase(results[0]?.transcript ?? "", isFinal)),
        speech.addListener("error", ({ error }) => {
          if (!QUIET_ENDINGS.includes(error)) fault = "Dictation stopped. What it heard is kept. Tap Dictate to go on.";
        }),
        speech.addListener("end", () => {
          for (const subscription of subscriptions) subscription.remove();
          onEnd(fault);
        }),
      ];
      speech.start({
        lang,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
      });
      return null;
    },

    stop: () => speech.stop(),

    async downloadLanguage() {
      await speech.androidTriggerOfflineModelDownload({ locale: language() });
    },
  };
}
