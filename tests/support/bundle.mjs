import { build } from "esbuild";

/** Makes one plain script of a TypeScript entry, for a child process. `node --jitless` cannot run a loader. */
export async function bundleForNode(entry, outfile) {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    loader: { ".sql": "text" },
    external: ["libsql", "@playwright/test", "axios"],
    banner: {
      js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
    },
    tsconfig: "tsconfig.json",
    logLevel: "error",
  });
  return outfile;
}
