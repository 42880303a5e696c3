# NativeWind resolves its runtime from the top of node_modules.
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
