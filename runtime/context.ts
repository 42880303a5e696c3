import { randomUUID } from "expo-crypto";

import type { EngineContext } from "@/lib/context";
import { createDatabase } from "@/lib/database/engine";

import { homeRegion } from "./locale";
import { clock } from "./phone/clock";
import { openConnection } from "./phone/sqlite";

export const db = createDatabase(openConnection);

export const context: EngineContext = { db, now: clock.now, newId: () => randomUUID(), region: () => homeRegion() };
