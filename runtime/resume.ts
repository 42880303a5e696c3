import { onForeground } from "./phone/foreground";

const DRAWN_WITHIN_MS = 300;

/** For the catching up that each return to the app needs. A hang-up is one, and its post-call screen comes first. */
export function afterEachResume(chore: () => unknown): void {
  onForeground(() => void setTimeout(() => chore(), DRAWN_WITHIN_MS));
}
