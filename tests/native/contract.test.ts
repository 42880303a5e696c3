import ts from "typescript";
import { describe, expect, test } from "vitest";

import { MODULES, read, sourcesOf } from "./support/kotlin";

const KOTLIN_TYPES = { String: "string", Boolean: "boolean", Int: "number", Long: "number", Double: "number" };

/** Reads types.ts, putting each parameter as Kotlin would see it: "string?", "number[]" or "object". */
function readContract(module: string) {
  const path = `modules/${module}/types.ts`;
  const program = ts.createProgram([path], { strict: true, lib: ["lib.es2020.d.ts"], types: [] });
  const checker = program.getTypeChecker();
  const statements = program.getSourceFile(path).statements;

  function kindOf(type: ts.Type) {
    const present = checker.getNonNullableType(type);
    if (present !== type) return `${kindOf(present)}?`;
    if (checker.isArrayType(type)) return `${kindOf(type.getNumberIndexType())}[]`;
    const { flags } = type.isUnion() ? type.types[0] : type;
    if (flags & ts.TypeFlags.StringLike) return "string";
    if (flags & ts.TypeFlags.NumberLike) return "number";
    return flags & ts.TypeFlags.BooleanLike ? "boolean" : "object";
  }

  const interfaces = statements.filter(ts.isInterfaceDeclaration).map((node) => ({
    name: node.name.text,
    members: checker.getTypeAtLocation(node).getProperties(),
  }));
  const named = (ending: string) => interfaces.find(({ name }) => name.endsWith(ending))?.members ?? [];

  const unions: string[][] = [];
  (function collect(node: ts.Node) {
    if (ts.isUnionTypeNode(node)) unions.push(node.types.map((type) => type.getText().replaceAll('"', "")).sort());
    node.forEachChild(collect);
  })(program.getSourceFile(path));

  const functions = named("Module")
    .filter(({ name }) => name !== "addListener")
    .map((member) => {
      const [signature] = checker.getTypeOfSymbol(member).getCallSignatures();
      const parameters = signature.parameters.map((parameter) => kindOf(checker.getTypeOfSymbol(parameter)));
      const isAsync = signature.getReturnType().symbol?.name === "Promise";
      return `${isAsync ? "async " : ""}${member.name}(${parameters.join(", ")})`;
    });

  const shapes = interfaces.filter(({ name }) => !/(Module|Events)$/.test(name));
  return { functions, events: named("Events").map(({ name }) => name), shapes, unions };
}

function kindOfKotlin(type: string) {
  if (type.endsWith("?")) return `${kindOfKotlin(type.slice(0, -1))}?`;
  if (type.endsWith("Array") && KOTLIN_TYPES[type.slice(0, -5)]) return `${kindOfKotlin(type.slice(0, -5))}[]`;
  const element = /^(?:List|Array)<(.+)>$/.exec(type)?.[1];
  return element ? `${kindOfKotlin(element)}[]` : (KOTLIN_TYPES[type] ?? "object");
}

describe.each(MODULES)("modules/%s: Kotlin and types.ts agree", (module) => {
  const contract = readContract(module);
  const kotlin = sourcesOf(module).map(read).join("\n");
  const all = (pattern: RegExp, text = kotlin) => [...text.matchAll(pattern)].map((match) => match[1]);
  const declarations = kotlin.split(/^(?=(?:data |enum )?class )/m);

  test("on the module's name and class", () => {
    const [name] = all(/\bName\("(\w+)"\)/g);
    expect(read(`modules/${module}/index.ts`)).toMatch(new RegExp(`requireNativeModule<\\w+>\\("${name}"\\)`));
    const source = sourcesOf(module)
      .map(read)
      .find((text) => text.includes(": Module()"));
    const className = `${/^package (.+)$/m.exec(source)[1]}.${/class (\w+) : Module\(\)/.exec(source)[1]}`;
    expect(JSON.parse(read(`modules/${module}/expo-module.config.json`)).android.modules).toEqual([className]);
  });

  test("on every function, its parameters and whether it is asynchronous", () => {
    const definitions = kotlin.matchAll(
      /\b(Async)?Function(?:<.*?>)?\("(\w+)"\)(?: Coroutine)? \{(?:([\w\s:?<>,]*?)->)?/g,
    );
    const functions = [...definitions].map(([, isAsync, name, parameters = ""]) => {
      const types = all(/\w+: (\w+(?:<.*?>)?\??)/g, parameters).filter((type) => type !== "Promise");
      return `${isAsync ? "async " : ""}${name}(${types.map(kindOfKotlin).join(", ")})`;
    });
    expect(functions.sort()).toEqual(contract.functions.sort());
  });

  test("on every event, declared and sent", () => {
    const declared = all(/\bEvents\((.*)\)/g).flatMap((list) => all(/"(\w+)"/g, list));
    expect(declared.sort()).toEqual(contract.events.sort());
    expect([...new Set(all(/sendEvent\("(\w+)"/g))].sort()).toEqual(declared);
  });

  test("on every field, as the keys of a toMap() or the fields of a Record named after its type", () => {
    for (const { name, members } of contract.shapes) {
      const classes = declarations.filter((text) => new RegExp(`^(data )?class ${name}(Record)?\\b`).test(text));
      const fields = classes.flatMap((text) => all(/(?:@Field\s+va[lr] |"(?=\w+" to ))(\w+)/g, text.split(/^}/m)[0]));
      expect(fields.sort(), name).toEqual(members.map((member) => member.name).sort());
    }
  });

  test("on the words of every enum that crosses", () => {
    const enums = declarations.filter((text) => /^enum class \w+\(val word/.test(text));
    const lists = enums.map((text) => all(/[A-Z_]+\("(.+)"\)/g, text.split(/^}/m)[0]).sort());
    expect(contract.unions).toEqual(expect.arrayContaining(lists));
  });
});
