const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("wasm", "woff2");
config.resolver.sourceExts.push("sql");

// zustand's ES modules use import.meta, which a classic script cannot hold.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name.startsWith("zustand") ? { ...context, isESMImport: false } : context, name, platform);

// A module runs when it is first used, so that the keypad and a ringing call pay only for their own code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The default of 14 would make Android's spacing smaller than the browser's.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
