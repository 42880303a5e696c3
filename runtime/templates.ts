import { createTemplateEngine } from "@/lib/templates/engine";

import { context } from "./context";

export const templateEngine = createTemplateEngine(context);
