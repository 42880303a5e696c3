/** A commit has reached the disk by the time that it is confirmed. The browser's file system has no WAL. */
export const ON_PHONE_PRAGMAS = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL";
