/** The browser's file system has no WAL. */
export const ON_PHONE_PRAGMAS = [
  // A commit has reached the disk by the time that it is confirmed.
  "PRAGMA journal_mode = WAL",
  "PRAGMA synchronous = FULL",
  // Up to 32 MB, taken only as pages are read. With the default 2 MB, a search or a restore rereads the file throughout.
  "PRAGMA cache_size = -32000",
].join(";");
