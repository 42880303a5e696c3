import { EVERY_EXPORT, type Interop, isExportName, ON_LOAD, type Part, type Span, variable } from "./parts";
import { type Outline, readModule } from "./read-module";

export interface Module {
  id: number;
  code: string;
  /** In the order of `_dependencyMap`. An optional package that is not installed has no id. */
  dependencies: (number | null)[];
}

interface Node extends Module, Outline {
  wanted: Set<string>;
  kept: Set<Part>;
}

type Id = number | null | undefined;
type Graph = Map<Id, Node>;

const isIdle = ({ dependency, readsDefault }: Interop, node: Node, graph: Graph) =>
  !readsDefault || graph.get(node.dependencies[dependency])?.isEsModule;

/** Marks every part that the roots can reach. */
function markReachable(graph: Graph, roots: number[]) {
  const queue: [Node | undefined, string][] = roots.map((id) => [graph.get(id), EVERY_EXPORT]);
  const dependencyOf = (node: Node, index: number) => graph.get(node.dependencies[index]);

  function mayExport(node: Node | undefined, name: string, seen = new Set<Node>()): boolean {
    if (!node || node.isOpen || node.exportNames.has(name)) return true;
    if (seen.has(node)) return false;
    seen.add(node);
    return node.parts.some(({ star }) => star !== undefined && mayExport(dependencyOf(node, star), name, seen));
  }

  function keep(node: Node, part: Part) {
    if (node.kept.has(part)) return;
    node.kept.add(part);
    for (const { name, dependency } of part.needs) {
      queue.push([dependency === undefined ? node : dependencyOf(node, dependency), name]);
    }
    for (const interop of part.interops) {
      if (!isIdle(interop, node, graph)) queue.push([node, variable(interop.helper)]);
    }
  }

  for (const [node, name] of queue) {
    if (!node || node.wanted.has(name)) continue;
    node.wanted.add(name);
    queue.push([node, ON_LOAD]);
    if (node.isOpen || (name === "default" && !node.isEsModule)) queue.push([node, EVERY_EXPORT]);
    for (const part of node.parts) {
      if (part.star === undefined) {
        if (part.gives === name || (name === EVERY_EXPORT && isExportName(part.gives))) keep(node, part);
        continue;
      }
      const source = dependencyOf(node, part.star);
      if (name === EVERY_EXPORT || (isExportName(name) && mayExport(source, name))) {
        keep(node, part);
        queue.push([source, name]);
      }
    }
  }
}

/** Keeps every line break, and the width of the last line, so that the source map still holds. */
function replaceSpans(code: string, edits: (Span & { text: string })[]) {
  let result = "";
  let done = 0;
  for (const { start, end, text } of edits.sort((a, b) => a.start - b.start || a.end - b.end)) {
    const lines = code.slice(start, end).split("\n");
    const blank = lines.length === 1 ? text.padEnd(end - start) : text + "\n".repeat(lines.length - 1);
    result += code.slice(done, start) + blank;
    done = end;
  }
  return result + code.slice(done);
}

function rewrite(node: Node, graph: Graph, starred: Set<Id>) {
  // `export *` lists a module's names, and may do so in a cycle, before its constants are set.
  const needsGetters = starred.has(node.id) || node.isOpen || node.parts.some(({ star }) => star !== undefined);
  const edits = node.parts.flatMap((part) => {
    if (!node.kept.has(part)) return [{ ...part, text: part.filler }];
    if (part.constant && !needsGetters) {
      const { name, setAt } = part.constant;
      const text = `exports[${JSON.stringify(part.gives)}] = ${name};`;
      return [
        { ...part, text: part.filler },
        { start: setAt, end: setAt, text },
      ];
    }
    const idle = part.interops.filter((interop) => isIdle(interop, node, graph));
    return [
      ...idle.map((helper) => ({ ...helper, text: "" })),
      ...part.lookups.map((lookup) => ({ ...lookup, text: String(node.dependencies[lookup.dependency]) })),
    ];
  });
  return replaceSpans(node.code, edits);
}

/**
 * Returns the code of each module that the roots can reach, without the declarations and exports that they cannot.
 * What is left names modules by id, and exports constants without getters, which is less bytecode.
 */
export function shake(modules: Module[], roots: number[]): Map<number, string> {
  const nodes = modules.map((module): Node => ({
    ...module,
    ...readModule(module.code),
    wanted: new Set(),
    kept: new Set(),
  }));
  const graph: Graph = new Map(nodes.map((node) => [node.id, node]));
  markReachable(graph, roots);
  const starred = new Set(
    nodes.flatMap((node) =>
      [...node.kept].flatMap(({ star }) => (star === undefined ? [] : [node.dependencies[star]])),
    ),
  );
  return new Map(nodes.filter(({ wanted }) => wanted.size > 0).map((node) => [node.id, rewrite(node, graph, starred)]));
}
