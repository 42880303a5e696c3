const { existsSync } = require("node:fs");
const path = require("node:path");

const onPath = ["chromium", "chromium-browser", "google-chrome"]
  .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
  .find(existsSync);
const executablePath = process.env.CHROMIUM_PATH ?? onPath;
if (!executablePath) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.");

/** Playwright's launch options. */
exports.CHROMIUM = { executablePath, args: ["--disable-quic"] };
