import { getLinkingURL } from "expo-linking";

import { routeOfLink } from "@/lib/calls/links";
import { callEntry, holdKey } from "@/runtime/dialer";

import { Routes } from "./routes";

export const opensOnDialer = () => (routeOfLink(getLinkingURL() ?? "") ?? "/") === "/";

/** All that follows the first keypad. Metro's inline requires run none of it before this is called. */
export const loadRest = async () => ({ Routes, callEntry, holdKey });
