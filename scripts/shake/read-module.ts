import { type NodePath, parseSync, traverse, types as t } from "@babel/core";

import { EVERY_EXPORT, ON_LOAD, type Part, partsOf, spanOf, variable } from "./parts";
import * as syntax from "./syntax";

export interface Outline {
  parts: Part[];
  exportNames: Set<string>;
  /** It has `__esModule` from its first line. */
  isEsModule: boolean;
  /** It is CommonJS or hands `exports` on, so it is kept whole and may export anything. */
  isOpen: boolean;
}

type Read = [reader: NodePath, name: string];

const isObjectOfMember = (path: NodePath) => t.isMemberExpression(path.parent) && path.key === "object";

function isMarkedAsEsModule(module: NodePath) {
  const assignment = module.parentPath?.parentPath?.parent;
  return t.isAssignmentExpression(assignment) && t.matchesPattern(assignment.left, "module.exports.__esModule");
}

function outlineOf(factory: NodePath<t.FunctionExpression>): Outline {
  const { scope } = factory;
  const parts = factory.node.body.body.flatMap((statement) => partsOf(statement, scope));
  const partAt = ({ node }: NodePath) => parts.find(({ end }) => spanOf(node).start < end) as Part;
  const usesOf = (name: string) => scope.getOwnBinding(name)?.referencePaths ?? [];

  /** Follows a dependency's exports to each place that reads them. Any use but a plain read needs them all. */
  function readsOf(path: NodePath, dependency: number): Read[] {
    const { parent, parentPath } = path;
    if (!parentPath || t.isExpressionStatement(parent)) return [];
    if (isObjectOfMember(path)) return [[path, syntax.propertyName(parent) ?? EVERY_EXPORT]];
    if (syntax.isInterop(parent)) {
      const reads = readsOf(parentPath, dependency);
      const readsDefault = reads.some(([, name]) => name === "default" || name === EVERY_EXPORT);
      partAt(path).interops.push({ ...spanOf(parent.callee), dependency, helper: parent.callee.name, readsDefault });
      return reads;
    }
    const isNamed = path.isCallExpression() && t.isVariableDeclarator(parent) && t.isIdentifier(parent.id);
    const alias = isNamed && path.scope.getBinding((parent.id as t.Identifier).name);
    const isOnlyValue = alias && alias.constantViolations.every(({ node }) => node === parent);
    return isOnlyValue ? alias.referencePaths.flatMap((use) => readsOf(use, dependency)) : [[path, EVERY_EXPORT]];
  }

  for (const use of usesOf("_dependencyMap")) {
    const dependency = syntax.dependencyIndex(use.parent);
    const call = use.parentPath?.parentPath;
    if (dependency === undefined || !call) continue;
    const part = partAt(use);
    part.lookups.push({ ...spanOf(use.parent), dependency });
    part.needs.push({ dependency, name: ON_LOAD });
    if (part.star !== undefined) continue;
    const isRequired = syntax.requiredIndex(call.node) !== undefined;
    const reads: Read[] = isRequired ? readsOf(call, dependency) : [[use, EVERY_EXPORT]];
    for (const [reader, name] of reads) partAt(reader).needs.push({ dependency, name });
  }

  const exportNames = new Set(parts.map(({ gives }) => gives));
  let handsExportsOn = false;
  for (const use of usesOf("exports").filter((path) => partAt(path).star === undefined)) {
    // Object.defineProperty returns the exports, so it hides nothing only as a statement of its own.
    const defined = t.isExpressionStatement(use.parentPath?.parent) ? syntax.definedExport(use.parent) : undefined;
    const name = isObjectOfMember(use) ? syntax.propertyName(use.parent) : defined;
    const isSet = use.parentPath?.key === "left" && t.isAssignmentExpression(use.parentPath.parent, { operator: "=" });
    if (name === undefined) handsExportsOn = true;
    else exportNames.add(name);
    if (name !== undefined && !isSet) partAt(use).needs.push({ name });
  }

  for (const [name, { referencePaths, constantViolations }] of Object.entries(scope.bindings)) {
    // What is assigned to must stay declared. A declaration with no value belongs to no part.
    for (const use of [...referencePaths, ...constantViolations]) {
      const part = partAt(use) as Part | undefined;
      if (!part?.interops.some(({ start }) => start === use.node.start)) part?.needs.push({ name: variable(name) });
    }
  }

  const moduleUses = usesOf("module");
  const isPlainEsModule = moduleUses.length === 0 && parts.some(({ gives }) => gives === "__esModule");
  const isIndexOfGetters = moduleUses.length === 1 && parts.some(({ filler }) => filler === "{}");
  // Babel's helpers are CommonJS, and mark themselves afterwards.
  const isHelper = moduleUses.some((use) => use.getFunctionParent() === factory && isMarkedAsEsModule(use));
  const isOpen = handsExportsOn || !(isPlainEsModule || isIndexOfGetters);
  return { parts, exportNames, isEsModule: isPlainEsModule || isHelper, isOpen };
}

/** Reads a module as Metro wraps it: `__d(function (global, require, …, module, exports, _dependencyMap) { … })`. */
export function readModule(code: string): Outline {
  let outline: Outline | undefined;
  traverse(parseSync(code, { configFile: false, babelrc: false, sourceType: "script" }) as t.File, {
    FunctionExpression(factory) {
      if (factory.scope.hasOwnBinding("require")) outline = outlineOf(factory);
      factory.stop();
    },
  });
  if (!outline) throw new Error(`This is not a module as Metro writes it, unminified: ${code.slice(0, 80)}`);
  return outline;
}
