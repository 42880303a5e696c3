import { vars } from "nativewind";
import { View, type ViewProps } from "react-native";

import { namedColours, type Scheme } from "@/constants/palette";
import { ActiveScheme } from "@/hooks/use-theme";

import { cn } from "./cn";

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variablesOf = (scheme: Scheme) =>
  vars(Object.fromEntries(namedColours(scheme).map(([name, hex]) => [`--${name}`, channels(hex)])));
const VARIABLES = { light: variablesOf("light"), dark: variablesOf("dark") };

/** Gives everything inside it one scheme, through both Tailwind's classes and the colour hooks. */
export function Theme({ scheme, className, ...view }: ViewProps & { scheme: Scheme }) {
  return (
    <ActiveScheme value={scheme}>
      <View style={VARIABLES[scheme]} className={cn("flex-1 bg-page", className)} {...view} />
    </ActiveScheme>
  );
}
