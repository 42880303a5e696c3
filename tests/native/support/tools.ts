import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, realpathSync, rmSync } from "node:fs";
import { delimiter, dirname, join, resolve } from "node:path";

const HOW_TO_INSTALL = `Put kotlinc (2.1 or later), ktlint and java on PATH, or install them from conda-forge:
  micromamba create -y -p .cache/kotlin -c conda-forge kotlin=2.3 ktlint=1.8
An environment anywhere else is found through KOTLIN_ENV.`;

const prefix = resolve(process.env.KOTLIN_ENV ?? ".cache/kotlin");

/** conda-forge's launchers read these, which activating the environment would set. */
const condaVariables = existsSync(prefix)
  ? {
      CONDA_PREFIX: prefix,
      JAVA_HOME: join(prefix, "lib/jvm"),
      PATH: join(prefix, "bin") + delimiter + process.env.PATH,
    }
  : {};
const env = { ...process.env, ...condaVariables };

function locate(tool: string) {
  const path = env.PATH.split(delimiter)
    .map((folder) => join(folder, tool))
    .find(existsSync);
  if (!path) throw new Error(`${tool} was not found. ${HOW_TO_INSTALL}`);
  return path;
}

export function run(tool: string, args: string[], options: { input?: string; env?: object } = {}) {
  const { status, stdout, stderr, error } = spawnSync(tool === "node" ? process.execPath : locate(tool), args, {
    input: options.input,
    env: { ...env, ...options.env },
    encoding: "utf8",
    maxBuffer: 256 * 1024 * 1024,
  });
  if (error) throw error;
  return { status, stdout, stderr };
}

export function runOrThrow(...args: Parameters<typeof run>) {
  const { status, stdout, stderr } = run(...args);
  if (status !== 0) throw new Error(`${args[0]} failed:\n${stdout}${stderr}`);
  return stdout;
}

/** A jar that comes with the compiler, wherever its installer put it. */
export function kotlinJar(name: string) {
  const home = dirname(dirname(realpathSync(locate("kotlinc"))));
  const jar = ["lib", "libexec/lib", "libexec/kotlin/lib"].map((lib) => join(home, lib, name)).find(existsSync);
  if (!jar) throw new Error(`${name} was not found beside kotlinc. ${HOW_TO_INSTALL}`);
  return jar;
}

export function emptyFolder(name: string) {
  const folder = resolve(".cache/native", name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

export const filesUnder = (folder: string, ending: string) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, encoding: "utf8" })
        .filter((file) => file.endsWith(ending))
        .map((file) => join(folder, file))
        .sort()
    : [];
