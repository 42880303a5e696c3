import { defineConfig } from "vitest/config";

import base from "../../vitest.config.mjs";

export default defineConfig({
  ...base,
  define: { __DEV__: false },
  test: {
    ...base.test,
    include: ["tests/servers/**/*.test.ts"],
    hookTimeout: 60_000,
    // So that the real library runs over the test's browser and crypto.
    server: { deps: { inline: ["expo-auth-session"] } },
  },
});
