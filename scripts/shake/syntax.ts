import { types as t } from "@babel/core";

/** The helpers that Expo, Babel and TypeScript wrap an import in. Each returns an ES module unchanged. */
const INTEROP = /^(_interop(Default|Namespace|RequireDefault|RequireWildcard)|__import(Default|Star))$/;

export const isInterop = (node: t.Node): node is t.CallExpression & { callee: t.Identifier } =>
  t.isCallExpression(node) && t.isIdentifier(node.callee) && INTEROP.test(node.callee.name);

/** TypeScript declares these with a call that only makes a function. */
export const isTypeScriptHelper = (name: string) =>
  /^__(createBinding|setModuleDefault|importStar|importDefault|exportStar)$/.test(name);

export function propertyName(node: t.Node): string | undefined {
  if (!t.isMemberExpression(node)) return undefined;
  if (t.isStringLiteral(node.property)) return node.property.value;
  return !node.computed && t.isIdentifier(node.property) ? node.property.name : undefined;
}

/** The index in `_dependencyMap[index]`. */
export function dependencyIndex(node: t.Node | undefined): number | undefined {
  const isLookup = t.isMemberExpression(node) && t.isIdentifier(node.object, { name: "_dependencyMap" });
  return isLookup && t.isNumericLiteral(node.property) ? node.property.value : undefined;
}

/** The index in `require(_dependencyMap[index])`. */
export function requiredIndex(node: t.Node | undefined): number | undefined {
  const isRequire = t.isCallExpression(node) && t.isIdentifier(node.callee, { name: "require" });
  return isRequire ? dependencyIndex(node.arguments[0]) : undefined;
}

const isCallOf = (node: t.Node, name: string): node is t.CallExpression =>
  t.isCallExpression(node) && t.matchesPattern(node.callee, name);

export const isExports = (node: t.Node | undefined) => t.isIdentifier(node, { name: "exports" });

/** The name in `Object.defineProperty(exports, name, …)`. */
export function definedExport(node: t.Node): string | undefined {
  if (!isCallOf(node, "Object.defineProperty")) return undefined;
  const [target, name] = node.arguments;
  return isExports(target) && t.isStringLiteral(name) ? name.value : undefined;
}

/** The variable that the getter of a `definedExport` returns, if that is all it does. */
export function returnedVariable(definition: t.CallExpression): string | undefined {
  const descriptor = definition.arguments[2];
  const getter = t.isObjectExpression(descriptor) ? descriptor.properties.at(-1) : undefined;
  if (!t.isObjectProperty(getter) || !t.isIdentifier(getter.key, { name: "get" })) return undefined;
  const first = t.isFunctionExpression(getter.value) ? getter.value.body.body[0] : undefined;
  return t.isReturnStatement(first) && t.isIdentifier(first.argument) ? first.argument.name : undefined;
}

/** The getters of `module.exports = { get name() { … }, … }`, which is how React Native's index is written. */
export function exportedGetters(node: t.Node): [string, t.BlockStatement][] | undefined {
  if (!t.isAssignmentExpression(node) || !t.matchesPattern(node.left, "module.exports")) return undefined;
  const properties = t.isObjectExpression(node.right) ? node.right.properties : [];
  const getters = properties.flatMap((property): [string, t.BlockStatement][] =>
    t.isObjectMethod(property, { kind: "get", computed: false }) && t.isIdentifier(property.key)
      ? [[property.key.name, property.body]]
      : [],
  );
  return getters.length > 0 && getters.length === properties.length ? getters : undefined;
}

/** The dependency in `export * from`, as Expo or TypeScript compiles it. */
export function starredIndex(node: t.Node): number | undefined {
  if (!t.isCallExpression(node)) return undefined;
  const { callee } = node;
  if (t.isIdentifier(callee, { name: "__exportStar" })) return requiredIndex(node.arguments[0]);
  if (!t.isMemberExpression(callee) || !isCallOf(callee.object, "Object.keys")) return undefined;
  let copies = false;
  t.traverseFast(node, (inner) => {
    copies ||= isCallOf(inner, "Object.defineProperty") && isExports(inner.arguments[0]);
  });
  return copies ? requiredIndex(callee.object.arguments[0]) : undefined;
}

const isMarkedPure = (node: t.Node) => node.leadingComments?.some(({ value }) => /[#@]__PURE__/.test(value)) ?? false;

const isWorkletFactory = (node: t.Node) =>
  t.isFunctionExpression(node) && /^\w+Factory$/.test(node.id?.name ?? "") && node.body.body.some(setsWorkletHash);

const setsWorkletHash = (statement: t.Statement) =>
  t.isExpressionStatement(statement) &&
  t.isAssignmentExpression(statement.expression) &&
  t.isMemberExpression(statement.expression.left) &&
  propertyName(statement.expression.left) === "__workletHash";

/** Whether the expression only makes a value. An import counts as one, as it does for Metro's inline requires. */
export function isPure(node: t.Node | null | undefined): boolean {
  if (!node || t.isFunction(node) || t.isIdentifier(node)) return !t.isObjectMethod(node) || isPure(node.key);
  if (t.isTemplateLiteral(node) || t.isSequenceExpression(node)) return node.expressions.every(isPure);
  if (t.isLiteral(node)) return true;
  if (t.isArrayExpression(node)) return node.elements.every(isPure);
  if (t.isObjectExpression(node)) return node.properties.every(isPure);
  if (t.isObjectProperty(node)) return isPure(node.key) && isPure(node.value);
  if (t.isMemberExpression(node)) return isPure(node.object) && isPure(node.property);
  if (t.isUnaryExpression(node)) return node.operator !== "delete" && isPure(node.argument);
  if (t.isBinary(node)) return isPure(node.left) && isPure(node.right);
  if (t.isConditionalExpression(node)) return [node.test, node.consequent, node.alternate].every(isPure);
  if (!t.isCallExpression(node) && !t.isNewExpression(node)) return t.isThisExpression(node);
  const isKnown = isMarkedPure(node) || isWorkletFactory(node.callee) || requiredIndex(node) !== undefined;
  return (isKnown || isInterop(node)) && node.arguments.every(isPure);
}

/** Whether the declaration makes a new function, class or object, which nothing else can hold yet. */
export function isFresh(declaration: t.Node): boolean {
  const value = t.isVariableDeclarator(declaration) ? declaration.init : declaration;
  const isClass = t.isCallExpression(value) && isMarkedPure(value) && t.isFunctionExpression(value.callee);
  return isClass || t.isFunction(value) || t.isObjectExpression(value);
}
