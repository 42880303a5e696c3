import { readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";

import { MODULES, read, sourcesOf } from "./support/kotlin";
import { emptyFolder, filesUnder, runOrThrow } from "./support/tools";

const HERMES_MAGIC = "c61fbc03c103191f";

let bytecode: Buffer;
let paths: string[];
let ownSources: Map<string, string>;

beforeAll(() => {
  const folder = emptyFolder("bundle");
  runOrThrow("node", ["scripts/expo.mjs", "export", "--platform", "android", "--source-maps", "--output-dir", folder]);
  const [bundle] = filesUnder(folder, ".hbc");
  bytecode = readFileSync(bundle);
  paths = JSON.parse(read(`${bundle}.map`)).sources.map((path) => path.replace(/^\//, ""));
  const own = paths.filter((path) => !path.includes("node_modules/") && /\.tsx?$/.test(path));
  ownSources = new Map(own.map((path) => [path, read(path)]));
  process.stdout.write(`The Android bundle is ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode.\n`);
});

test("the app compiles to Hermes bytecode", () => {
  expect(bytecode.subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC);
});

test("it talks to the real modules", () => {
  expect([...ownSources.keys()]).toEqual(expect.arrayContaining(MODULES.map((module) => `modules/${module}/index.ts`)));
});

test("it holds nothing of the simulated phone, its sample data or the tests", () => {
  expect([...ownSources.keys()].filter((path) => /(^|\/)(preview|tests)\/|\.web\./.test(path))).toEqual([]);
  const previewSource = filesUnder("preview", ".ts").map(read).join();
  for (const words of ["The phone's own dialer", "The shade holds no", "Vandermolen"]) {
    expect(previewSource).toContain(words);
    expect(bytecode.includes(words)).toBe(false);
  }
});

test("it registers the root that the call activity shows", () => {
  const [, root] = /REACT_ROOT = "(\w+)"/.exec(sourcesOf("telecom").map(read).join());
  expect([...ownSources.values()].join()).toContain(`registerComponent("${root}"`);
});

test("it leaves out the fonts of the router's native tabs, which the app does not use", () => {
  expect(paths.filter((path) => /expo-symbols|material-symbols/.test(path))).toEqual([]);
});
