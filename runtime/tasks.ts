import { createTaskEngine } from "@/lib/tasks/engine";

import { context } from "./context";

export const taskEngine = createTaskEngine(context);
