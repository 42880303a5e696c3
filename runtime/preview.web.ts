import materialIcons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";
import interLatinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import interLatin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import interRanges from "@fontsource-variable/inter/unicode.json";

import { handset } from "@/preview/phone";
import { simulator } from "@/preview/simulator";

import { requestScreen } from "./navigation";

const TICK_MS = 500;

function addInter(url: string, unicodeRange: string) {
  document.fonts.add(new FontFace("Inter", `url(${url})`, { weight: "100 900", display: "swap", unicodeRange }));
}

/** Does in the browser what Android does for the app: supplies its fonts, runs its clock and delivers its links. */
export function startPreview(): void {
  addInter(interLatinExtended, interRanges["latin-ext"]);
  addInter(interLatin, interRanges.latin);
  document.fonts.add(new FontFace("MaterialIcons", `url(${materialIcons})`, { display: "block" }));
  handset.onLink(requestScreen);
  setInterval(handset.tick, TICK_MS);
  Object.assign(window, { simulator });
}
