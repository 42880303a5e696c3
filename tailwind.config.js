const { namedColours } = require("./constants/palette");

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Themes switch by colour variables (components/ui/theme.tsx), so no class needs a `dark:` twin.
  darkMode: "class",
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: Object.fromEntries(namedColours("light").map(([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
      fontFamily: { sans: process.env.NATIVEWIND_OS === "android" ? "Inter" : ["Inter", "system-ui", "sans-serif"] },
    },
  },
};
