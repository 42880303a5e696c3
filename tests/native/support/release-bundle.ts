import { readFileSync } from "node:fs";

import { emptyFolder, runOrThrow } from "./tools";

/** The app's JavaScript, bundled with the command and flags that Gradle's release build uses. */
export function releaseBundle() {
  const folder = emptyFolder("release");
  const file = `${folder}/index.android.bundle`;
  const flags = "--platform android --dev false --minify false --entry-file index.ts".split(" ");
  const outputs = ["--bundle-output", file, "--assets-dest", folder];
  runOrThrow("node", ["scripts/expo.mjs", "export:embed", ...flags, ...outputs], {
    env: { NODE_ENV: "production", BABEL_ENV: "production" },
  });
  return readFileSync(file, "utf8");
}

export const modulesOf = (code) =>
  [...code.matchAll(/^__d\(([^]*?)^\},(\d+),\[/gm)].map(([, body, id]) => ({ body, id: Number(id) }));
