import { existsSync, readdirSync, readFileSync } from "node:fs";
import { delimiter } from "node:path";

import { emptyFolder, filesUnder, kotlinJar, runOrThrow } from "./tools";

/** The version that Expo SDK 55 builds with. */
export const LANGUAGE = ["-language-version", "2.1", "-api-version", "2.1"];

export const PLATFORM_IMPORT = /^import ((?:androidx?|expo|com\.facebook)\.[\w.]+)/gm;

export const MODULES = readdirSync("modules").filter((name) => existsSync(`modules/${name}/android`));

export const read = (path: string) => readFileSync(path, "utf8");
export const sourcesOf = (module: string) => filesUnder(`modules/${module}/android/src/main`, ".kt");
export const testsOf = (module: string) => filesUnder(`modules/${module}/android/src/test`, ".kt");
export const plainSourcesOf = (module: string) =>
  sourcesOf(module).filter((file) => !read(file).match(PLATFORM_IMPORT));

/** Compiles plain Kotlin and gives back a way to run it. */
export function compile(name: string, files: string[]) {
  const classes = emptyFolder(name);
  const libraries = ["kotlin-stdlib.jar", "kotlin-test.jar"].map(kotlinJar);
  const flags = [...LANGUAGE, "-Xallow-kotlin-package", "-cp", libraries.join(delimiter), "-d", classes];
  runOrThrow("kotlinc", [...flags, ...files]);
  const classPath = [classes, ...libraries].join(delimiter);
  return (main: string, input?: string) => runOrThrow("java", ["-cp", classPath, main, classes], { input });
}
