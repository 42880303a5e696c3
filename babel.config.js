module.exports = (api) => {
  api.cache(true);
  return {
    // TypeScript already refuses a class called without `new`, so each constructor need not check.
    assumptions: { noClassCalls: true },
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [["inline-import", { extensions: [".sql"] }]],
  };
};
