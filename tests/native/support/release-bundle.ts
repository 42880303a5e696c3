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
  [...code.matchAll(/^__d\(([^]*?)^\},(\d+),(\[.*?\])/gm)].map(([, body, id, dependencies]) => ({
    body,
    id: Number(id),
    dependencies: JSON.parse(dependencies),
  }));

/** Each `[id, name]` that a module reads from another, other than to export it again. */
export function readsIn({ body, dependencies }) {
  let text = body.replace(/\/\*[^]*?\*\/|^ *\/\/.*|"(\\.|[^"\n])*"|'(\\.|[^'\n])*'|`[^`\n]*`/gm, " ");
  text = text.replace(/\brequire\(_dependencyMap\[(\d+)\][ ,]*\)/g, (_, index) => `#${dependencies[index]}`);
  for (const [, alias, id] of text.matchAll(/^ {2}var (\w+) = +\(?(#\d+)\)?;/gm)) {
    const isShadowed = text.split(`var ${alias} `).length > 2;
    if (!isShadowed) text = text.replace(new RegExp(`(?<![\\w.$])${alias}(?=\\.)`, "g"), id);
  }
  text = text.replace(/get: function \(\) \{\s*return #\d+\.[\w$]+;/g, "");
  return [...text.matchAll(/#(\d+)\.([\w$]+)/g)].map(([, id, name]) => [Number(id), name]);
}
