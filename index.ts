import "expo";
import "./global.css";
import "./runtime/sync-task";

import { AppRegistry } from "react-native";

import { CallRoot } from "@/components/call/call-root";
import { AppRoot } from "@/components/start/app-root";
import { liveCalls } from "@/runtime/live-calls";
import { receiveReminders } from "@/runtime/reminder-entry";
import { reminderEngine } from "@/runtime/reminders";
import { startCallbacks } from "@/runtime/start";

receiveReminders(async () => reminderEngine);
liveCalls.subscribe((now, before) => now.calls.length < before.calls.length && startCallbacks());

// Metro's inline requires load each root when Android first asks for it, so a ringing call never pays for the router.
AppRegistry.registerComponent("call", () => CallRoot);
AppRegistry.registerComponent("main", () => AppRoot);
