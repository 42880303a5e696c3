import { fetch } from "expo/fetch";

import { createHttpsSummaryServices } from "./summary.device";

export const summaryServiceAt = createHttpsSummaryServices(fetch);
