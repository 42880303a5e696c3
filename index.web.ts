import "./global.css";

import { registerRootComponent } from "expo";

import { PreviewRoot } from "@/components/preview/preview-root";
import { startPreview } from "@/runtime/preview.web";

startPreview();
registerRootComponent(PreviewRoot);
