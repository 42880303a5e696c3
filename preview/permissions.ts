import type { Keep } from "./keep";

export const PERMISSION_NAMES = [
  "dialerRole",
  "phone",
  "callLog",
  "contacts",
  "notifications",
  "exactAlarms",
  "fullScreenIntent",
  "microphone",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = "unasked" | "granted" | "denied";

/** The simulated user accepts each prompt, unless the permission was set to denied beforehand. */
export function createPermissions(keep: Keep) {
  const store = keep<Partial<Record<PermissionName, PermissionStatus>>>("permissions", { fullScreenIntent: "granted" });
  const status = (name: PermissionName): PermissionStatus => store.getState()[name] ?? "unasked";
  const has = (name: PermissionName) => status(name) === "granted";
  const set = (name: PermissionName, next: PermissionStatus) => store.setState({ [name]: next });

  return {
    store,
    status,
    has,
    set,
    request(name: PermissionName): boolean {
      if (status(name) === "unasked") set(name, "granted");
      return has(name);
    },
  };
}
