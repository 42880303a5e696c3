import { join } from "node:path";

import { transformSync } from "esbuild";
import type { MetroConfig } from "expo/metro-config";

import { shake } from "./shake";

type Serializer = NonNullable<NonNullable<MetroConfig["serializer"]>["customSerializer"]>;
type Module = Parameters<Serializer>[1][number];

const codeOf = (module: Module) => (module.output[0]?.data as { code: string }).code;
const withCode = (module: Module, code: string): Module => ({
  ...module,
  output: module.output.map((item, index) =>
    index === 0 ? { ...item, data: { ...(item.data as object), code } } : item,
  ),
});

function shaking(serialize: Serializer): Serializer {
  return (entry, preModules, graph, options) => {
    if (options.dev) return serialize(entry, preModules, graph, options);
    const idOf = options.createModuleId;
    const modules = [...graph.dependencies.values()];
    const linkId = (link: object) =>
      "absolutePath" in link && link.absolutePath ? idOf(`${link.absolutePath}`) : null;

    const shaken = shake(
      modules.map((module) => ({
        id: idOf(module.path),
        code: codeOf(module),
        dependencies: [...module.dependencies.values()].map(linkId),
      })),
      [entry, ...options.runBeforeMainModule].map((path) => idOf(path)),
    );

    // Hermes gains next to nothing from minified code, and source maps would no longer fit it.
    const { serializerOptions } = options as { serializerOptions?: { includeSourceMaps?: boolean } };
    const { platform, minify } = graph.transformOptions;
    const minifies = platform === "web" && minify && !serializerOptions?.includeSourceMaps;
    const finish = (module: Module, code: string) =>
      withCode(module, minifies ? transformSync(code, { minify: true }).code.trimEnd() : code);

    const dependencies = new Map<string, Module>();
    for (const module of modules) {
      const code = shaken.get(idOf(module.path));
      if (code === undefined) continue;
      const links = [...module.dependencies].filter(([, link]) => shaken.has(linkId(link) ?? -1));
      dependencies.set(module.path, { ...finish(module, code), dependencies: new Map(links) });
    }
    const polyfills = preModules.map((module) => finish(module, codeOf(module)));
    return serialize(entry, polyfills, { ...graph, dependencies }, options);
  };
}

/** Makes a release bundle hold only what its entry can reach. See docs/bundle.md. */
export function withShaking(config: MetroConfig): MetroConfig {
  return {
    ...config,
    // Shaking reads each module as Metro wrote it, so minifying waits until afterwards.
    transformer: {
      ...config.transformer,
      minifierPath: join(__dirname, "no-minifier.cjs"),
      unstable_disableNormalizePseudoGlobals: true,
    },
    serializer: { ...config.serializer, customSerializer: shaking(config.serializer?.customSerializer as Serializer) },
  };
}
