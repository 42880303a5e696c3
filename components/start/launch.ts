import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import { routeOfLink } from "@/lib/calls/links";
import { callEntry, holdKey } from "@/runtime/dialer";
import { requestScreen } from "@/runtime/navigation";

import { Routes } from "./routes";

export const opensOnDialer = () => (routeOfLink(getLinkingURL() ?? "") ?? "/") === "/";

function follow(link: string | null) {
  clearInitialURL();
  const route = routeOfLink(link ?? "");
  if (route) requestScreen(route);
}

/**
 * The router would lose a link that comes before it has loaded, as each does when Android brings back an activity
 * whose process has died. expo-linking keeps the latest one.
 */
export function followLinks(): () => void {
  const subscription = addEventListener("url", ({ url }) => follow(url));
  follow(getLinkingURL());
  return () => subscription.remove();
}

/** All that follows the first keypad. Metro's inline requires run none of it before this is called. */
export const loadRest = async () => ({ Routes, callEntry, holdKey });
