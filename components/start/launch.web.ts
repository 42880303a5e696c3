export const opensOnDialer = () => location.pathname === "/";

/** The preview delivers its own links. */
export function followLinks(): void {}

/** Keep this the only `import()`: Expo would load what two of them share before the first keypad. */
export const loadRest = () => import("./rest.web");
