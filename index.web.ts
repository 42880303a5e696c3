import "./global.css";

import { registerRootComponent } from "expo";

import { PreviewRoot } from "@/components/preview/preview-root";
import { startPreview } from "@/runtime/preview.web";
import { receiveReminders } from "@/runtime/reminder-entry";

receiveReminders();
startPreview();
registerRootComponent(PreviewRoot);
