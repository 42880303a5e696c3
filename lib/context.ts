import type { Database } from "@/lib/database/types";

/** What most engines need from outside. Each picks its own part. */
export interface EngineContext {
  db: Database;
  now: () => Date;
  newId: () => string;
  /** The two-letter country in which a number with no country code is read. */
  region: () => string | undefined;
}
