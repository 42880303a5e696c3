import { useSetting } from "./use-settings";
import { useLocale } from "./use-time";

/** `homeRegion`, for a component that must draw again when it changes. */
export function useHomeRegion(): string | undefined {
  const { region } = useLocale();
  return useSetting("simRegion") ?? region;
}
