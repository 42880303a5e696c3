# NativeWind resolves its runtime from the top of node_modules.
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
patchedDependencies:
  "@expo/metro-config": patches/@expo__metro-config.patch
  expo-router: patches/expo-router.patch
  expo-speech-recognition@3.1.3: patches/expo-speech-recognition@3.1.3.patch
