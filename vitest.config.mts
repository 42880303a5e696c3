import { readFileSync } from "node:fs";
import { defineConfig } from "vitest/config";

/** Migrations import their .sql files as text, as Babel arranges in the app. */
const sqlAsText = {
  name: "sql-as-text",
  load: (id: string) => (id.endsWith(".sql") ? `export default ${JSON.stringify(readFileSync(id, "utf8"))}` : null),
};

export default defineConfig({
  plugins: [sqlAsText],
  resolve: { alias: [{ find: /^@\//, replacement: `${import.meta.dirname}/` }] },
  test: {
    include: ["tests/logic/**/*.test.ts"],
    env: { TZ: "America/New_York" },
    testTimeout: 60_000,
  },
});
