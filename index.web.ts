import "./global.css";

import { registerRootComponent } from "expo";

import { PreviewRoot } from "@/components/preview/preview-root";
import { loadRest } from "@/components/start/launch.web";
import { startPreview } from "@/runtime/preview.web";
import { receiveReminders } from "@/runtime/reminder-entry";

receiveReminders(async () => (await loadRest()).reminderEngine);
startPreview();
registerRootComponent(PreviewRoot);
