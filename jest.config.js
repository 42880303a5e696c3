/** Renders the screens as Android does, which the browser cannot show. The logic's tests are Vitest's. */
module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/tests/android"],
  testMatch: ["**/*.test.tsx"],
  // Babel compiles each screen on first use, which on a cold cache takes far longer than the test itself.
  testTimeout: 240_000,
  maxWorkers: 1,
  verbose: false,
  // React's scheduler runs on setImmediate, and would drop any update made between two steps of a fake one.
  fakeTimers: {
    enableGlobally: true,
    advanceTimers: true,
    doNotFake: ["setImmediate"],
    now: Date.parse("2027-03-03T12:00:00"),
  },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/android/setup.ts"],
  moduleNameMapper: {
    // Jest's resolver misreads the wildcards in chrono-node's exports.
    "^chrono-node/en$": require.resolve("chrono-node/en"),
    "\\.css$": "<rootDir>/tests/android/empty.ts",
    "^@/(.*)$": "<rootDir>/$1",
  },
};
