import { type NodePath, types as t } from "@babel/core";

import * as syntax from "./syntax";

/** A part gives and needs names: an export's own, a top-level variable's, or one of these two. */
export const ON_LOAD = "(load)";
export const EVERY_EXPORT = "(every export)";
export const variable = (name: string) => `(variable) ${name}`;
export const isExportName = (name: string) => !name.startsWith("(");

export interface Span {
  start: number;
  end: number;
}

/** The name of a helper around a dependency. It has work to do only when a CommonJS module's default is read. */
export interface Interop extends Span {
  dependency: number;
  helper: string;
  readsDefault: boolean;
}

/** A top-level declaration or expression, which is kept or dropped whole. */
export interface Part extends Span {
  gives: string;
  /** What stands in its place when it is dropped. */
  filler: string;
  /** Each is of this module, unless it names a dependency. */
  needs: { name: string; dependency?: number }[];
  /** Each `_dependencyMap[dependency]`. */
  lookups: (Span & { dependency: number })[];
  interops: Interop[];
  /** The dependency of an `export *`. */
  star?: number;
  /** For the getter of a constant: the constant, and the place from which it has its value. */
  constant?: { name: string; setAt: number };
}

type Scope = NodePath["scope"];

export const spanOf = (node: t.Node): Span => ({ start: node.start ?? 0, end: node.end ?? 0 });

function partOf(node: t.Node, gives: string, filler = "0"): Part {
  return { ...spanOf(node), gives, filler, needs: [], lookups: [], interops: [] };
}

/** The one name that an assignment affects, if it does nothing else. */
function assignedName(node: t.Node, scope: Scope): string | undefined {
  if (!t.isAssignmentExpression(node, { operator: "=" }) || !syntax.isPure(node.right)) return undefined;
  const { left } = node;
  if (t.isIdentifier(left)) return scope.getOwnBinding(left.name)?.kind === "var" ? variable(left.name) : undefined;
  if (!t.isMemberExpression(left) || !t.isIdentifier(left.object) || !syntax.isPure(left.property)) return undefined;
  if (left.object.name === "exports") return syntax.propertyName(left);
  const owner = scope.getOwnBinding(left.object.name);
  return owner?.constant && syntax.isFresh(owner.path.node) ? variable(left.object.name) : undefined;
}

function constantBehind(definition: t.CallExpression, scope: Scope): Part["constant"] {
  const binding = scope.getOwnBinding(syntax.returnedVariable(definition) ?? "");
  const declaration = binding?.path.parentPath;
  if (!binding?.constant || !declaration) return undefined;
  const { name } = binding.identifier;
  if (binding.path.isFunctionDeclaration()) return { name, setAt: spanOf(definition).start };
  if (!declaration.isVariableDeclaration()) return undefined;
  const isLast = declaration.node.declarations.at(-1) === binding.path.node;
  const isTopLevel = declaration.parentPath.parent === scope.block;
  return isLast && isTopLevel ? { name, setAt: spanOf(declaration.node).end } : undefined;
}

/** Splits a top-level statement. Whatever is not recognised runs on load, and so is always kept. */
export function partsOf(node: t.Node, scope: Scope): Part[] {
  // With nothing in its place, a comment such as @__NO_SIDE_EFFECTS__ would pass to the next function.
  if (t.isFunctionDeclaration(node) && node.id) return [partOf(node, variable(node.id.name), "0;")];
  if (t.isVariableDeclaration(node)) return node.declarations.flatMap((inner) => partsOf(inner, scope));
  if (t.isExpressionStatement(node)) return partsOf(node.expression, scope);
  if (t.isVariableDeclarator(node) && t.isIdentifier(node.id)) {
    const isPure = syntax.isPure(node.init) || syntax.isTypeScriptHelper(node.id.name);
    return node.init ? [partOf(node.init, isPure ? variable(node.id.name) : ON_LOAD)] : [];
  }
  const getters = syntax.exportedGetters(node);
  if (getters) return getters.map(([name, body]) => partOf(body, name, "{}"));
  const star = syntax.starredIndex(node);
  if (star !== undefined) return [{ ...partOf(node, EVERY_EXPORT), star }];
  const name = syntax.definedExport(node);
  if (name && t.isCallExpression(node)) return [{ ...partOf(node, name), constant: constantBehind(node, scope) }];
  return [partOf(node, assignedName(node, scope) ?? ON_LOAD)];
}
