export { CallRoot } from "@/components/call/call-root";
export { callEntry, holdKey } from "@/runtime/dialer";
export { reminderEngine } from "@/runtime/reminders";

export { Routes } from "./routes";
