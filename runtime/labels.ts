import { createLabelEngine } from "@/lib/labels/engine";

import { context } from "./context";

export const labelEngine = createLabelEngine(context);
