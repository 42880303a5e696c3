export * as contactsApi from "expo-contacts";
export { openSettings as openAppSettings } from "expo-linking";
