import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { createDeviceDictation } from "@/lib/dictation/dictation.device";

import { locale } from "../locale";

export const dictation = createDeviceDictation({
  speech: ExpoSpeechRecognitionModule,
  microphone: { getRecordingPermissionsAsync, requestRecordingPermissionsAsync },
  apiLevel: Number(Platform.Version),
  language: () => locale.getState().tag,
});
