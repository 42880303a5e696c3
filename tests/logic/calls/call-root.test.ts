import { build } from "esbuild";
import { expect, test } from "vitest";

test("the call root imports neither the router, the extractor nor sync", async () => {
  const { metafile } = await build({
    entryPoints: ["components/call/call-root.tsx"],
    bundle: true,
    write: false,
    metafile: true,
    packages: "external",
    loader: { ".sql": "text" },
    logLevel: "silent",
  });
  const reached = Object.entries(metafile.inputs).flatMap(([file, { imports }]) =>
    imports.map(({ path }) => `${file} -> ${path}`),
  );
  expect(reached).toContain("components/call/call-root.tsx -> components/call/ringing-call.tsx");
  const banned = /-> (expo-router|@react-navigation|chrono-node|axios|lib\/(action-items|sync|drive|backup)\/)/;
  expect(reached.filter((edge) => banned.test(edge))).toEqual([]);
}, 60_000);
