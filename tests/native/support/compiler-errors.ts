import { resolve } from "node:path";

import { LANGUAGE, PLATFORM_IMPORT, read } from "./kotlin";
import { emptyFolder, filesUnder, run } from "./tools";

/**
 * Without Android's SDK every platform name is unresolved. This sorts the compiler's errors into those which that
 * explains and the rest. It knows nothing about Android's own signatures.
 */

interface CompilerError {
  file: string;
  line: number;
  code: string;
  message: string;
  /** The source before and from the place of the error. */
  before: string;
  rest: string;
}

const EXPO_SOURCES = "node_modules/expo-modules-core/android/src/main/java/expo/modules/kotlin";
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

const EXPO_DEFINITION_WORDS = ["modules", "objects"]
  .flatMap((folder) => filesUnder(`${EXPO_SOURCES}/${folder}`, ".kt"))
  .flatMap((file) => captures(read(file), /fun (?:<[^(]*> )?([A-Z]\w+)\(/g));

/** These follow from a value of unknown type, and a real mistake is also reported under another code. */
const KNOCK_ON = /^(CANNOT_INFER_\w+|INAPPLICABLE_CANDIDATE|OPERATOR_MODIFIER_REQUIRED)$/;

/** With the platform's name missing, the compiler picks one that is spelt the same in Kotlin's or Java's library. */
const NAMESAKES: [code: RegExp, source: RegExp][] = [
  [/^(FINAL_SUPERTYPE|NONE_APPLICABLE|NO_VALUE_FOR_PARAMETER)$/, /^Module\(\)/],
  [/^NOTHING_TO_OVERRIDE$/, /^override fun definition\(\)/],
  [/^(ILLEGAL_JAVA_LANG_RECORD_SUPERTYPE|ABSTRACT_CLASS_MEMBER_NOT_IMPLEMENTED)$/, /^(class [^{]*: )?Record\b/],
  [/^INTERFACE_AS_FUNCTION$/, /^Function[(<]/],
  [/^NONE_APPLICABLE$/, /^context\b/],
  [/^(INITIALIZER_TYPE_MISMATCH|CONST_VAL_WITH_NON_CONST_INITIALIZER)$/, /^(= )?[A-Z]\w+\.[A-Z_]+ or /],
];

/** One slip of the keyboard apart: a letter added, dropped, changed or swapped. */
function isSlipFor(written: string, meant: string) {
  if (written === meant || meant.length < 5) return false;
  let start = 0;
  while (written[start] === meant[start]) start++;
  const [a, b] = [written.slice(start), meant.slice(start)];
  return a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1) || a[1] + a[0] + a.slice(2) === b;
}

function createJudge(sources: Map<string, string>) {
  const everything = [...sources.values()].join("\n");
  const importsOf = (text: string) => captures(text, PLATFORM_IMPORT).map((name) => name.split(".").at(-1));
  const platformTypes = new Set(importsOf(everything));
  const headers = [
    ...everything.matchAll(/\b(?:class|interface|object) ([A-Z]\w+)(?:[^\n(:]*\([^{]*?\))?(?: : (\w+))?/g),
  ];
  const ownTypes = new Set(headers.filter(([, , parent]) => !platformTypes.has(parent)).map(([, name]) => name));
  const topLevel = new Set(captures(everything, /^(?:inline |const )?(?:fun|val) (?:<\w+> )?(?:\w+\.)?(\w+)/gm));
  const declared = new Set(captures(everything, /\b(?:fun|val|var) (?:\w+\.)?(\w+)/g));

  /** Whether every declaration of this name, in the file or else in the module, has a type that is wholly ours. */
  function holdsOwnType(name: string, text: string) {
    const declaration = new RegExp(`\\b${name}(?:: | = (?=[A-Z]\\w+\\())([A-Z]\\w+)`, "g");
    const untyped = new RegExp(`\\b(?:va[lr] ${name} = (?![A-Z]\\w+\\()|${name} ->|\\(${name} in )`);
    if (untyped.test(text)) return false;
    const local = captures(text, declaration);
    const types = local.length > 0 ? local : captures(everything, declaration);
    return types.length > 0 && types.every((type) => ownTypes.has(type));
  }

  function isPlatformName(name: string, error: CompilerError) {
    const text = sources.get(error.file);
    const imported = importsOf(text);
    if (imported.includes(name) || name === "android" || name === "it") return true;
    if (/\.\s*$/.test(error.before)) {
      const receiver = /(\w+)\s*\??\.\s*$/.exec(error.before)?.[1];
      if (receiver && (ownTypes.has(receiver) || holdsOwnType(receiver, text))) return false;
      const ofOurs = receiver && new RegExp(`\\b${receiver}: (\\w+)`).exec(everything)?.[1];
      return !(headers.some(([, type]) => type === ofOurs) && [...declared].some((meant) => isSlipFor(name, meant)));
    }
    if (/^[A-Z]/.test(name)) {
      return name === "R" || (imported.includes("ModuleDefinition") && EXPO_DEFINITION_WORDS.includes(name));
    }
    // A bare name can be the platform's only inside a subclass, an extension or a scope function.
    const inherits = imported.some((type) => new RegExp(` : ${type}\\b|fun ${type}\\.`).test(text));
    const localNames = captures(text, /\b(?:fun |val |var |(?=\w+: ))(\w+)/g);
    const looksOurs = topLevel.has(name) || localNames.some((meant) => isSlipFor(name, meant));
    return (inherits || /\.(apply|run) \{/.test(text)) && !looksOurs;
  }

  return function isExplained(error: CompilerError) {
    const { code, message, rest } = error;
    if (code === "UNRESOLVED_IMPORT") return /import $/.test(error.before) || /import (com\.)$/.test(error.before);
    if (code === "UNRESOLVED_REFERENCE") return isPlatformName(/'(\w+)'/.exec(message)?.[1] ?? "", error);
    if (code === "UNRESOLVED_REFERENCE_WRONG_RECEIVER") return isPlatformName(/\w*/.exec(rest)[0], error);
    if (KNOCK_ON.test(code) || message.includes("(Unresolved ")) return true;
    if (code === "NO_VALUE_FOR_PARAMETER" && error.before.endsWith(".apply")) return true;
    return NAMESAKES.some(([codes, source]) => codes.test(code) && source.test(rest));
  };
}

export function unexplainedErrors(files: string[]) {
  const sources = new Map(files.map((file) => [resolve(file), read(file)]));
  const flags = [...LANGUAGE, "-Xrender-internal-diagnostic-names", "-d", emptyFolder("android-classes")];
  const { stderr } = run("kotlinc", [...flags, ...files]);
  const errors = [...stderr.matchAll(/^(.+\.kt):(\d+):(\d+): error: (?:\[(\w+)\] )?(.*)$/gm)].map(
    ([, path, line, column, code = "SYNTAX", message]): CompilerError => {
      const file = resolve(path);
      const text = sources.get(file);
      const offset = text.split("\n", Number(line) - 1).join("\n").length + (line === "1" ? -1 : 0) + Number(column);
      return { file, line: Number(line), code, message, before: text.slice(0, offset), rest: text.slice(offset) };
    },
  );
  // The platform's imports always fail, so silence means that the compiler never read the files.
  if (errors.length === 0) throw new Error(`kotlinc reported nothing that could be read:\n${stderr}`);
  const isExplained = createJudge(sources);
  return errors
    .filter((error) => !isExplained(error))
    .map(({ file, line, code, message }) => `${file.split("/").at(-1)}:${line} ${code} ${message}`);
}
