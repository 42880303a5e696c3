import { randomUUID } from "expo-crypto";

import type { EngineContext } from "@/lib/context";
import { createDatabase } from "@/lib/database/engine";

import { homeRegion } from "./locale";
import { clock } from "./phone/clock";
import { openConnection } from "./phone/sqlite";
import { rereadAfterWrite } from "./query-client";

export const db = createDatabase(openConnection);
db.onChange(rereadAfterWrite);

export const context: EngineContext = { db, now: clock.now, newId: () => randomUUID(), region: () => homeRegion() };
