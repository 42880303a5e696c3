# NativeWind resolves its runtime from the top of node_modules.
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
patchedDependencies:
  expo-router: patches/expo-router.patch
  expo-speech-recognition@3.1.3: patches/expo-speech-recognition@3.1.3.patch
