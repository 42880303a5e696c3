
/** Renders the screens as Android does, which the browser cannot show. The logic's tests are Vitest's. */
module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/tests/android"],
  testMatch: ["**/*.test.tsx"],
  testTimeout: 240_000,
  setupFiles: ["<rootDir>/tests/android/setup.ts"],
  moduleNameMapper: { "\\.css$": "<rootDir>/tests/android/empty.ts", "^@/(.*)$": "<rootDir>/$1" },

};
