import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

import base from "../../vitest.config.mjs";

export default defineConfig({
  ...base,
  root: resolve(import.meta.dirname, "../.."),
  test: {
    include: ["tests/native/*.test.ts"],
    // The compiler and the bundler each use every core.
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
