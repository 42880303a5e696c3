import "expo";
import "./global.css";
import "./runtime/sync-task";

import { AppRegistry } from "react-native";

import { AppRoot } from "@/components/app-root";
import { CallRoot } from "@/components/call/call-root";
import { receiveReminders } from "@/runtime/reminder-entry";

receiveReminders();

// Metro's inline requires load each root when Android first asks for it, so a ringing call never pays for the router.
AppRegistry.registerComponent("call", () => CallRoot);
AppRegistry.registerComponent("main", () => AppRoot);
