import { routeOfLink } from "@/lib/calls/links";

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return routeOfLink(path) ?? (initial ? "/" : null);
}
