export * as contactsApi from "expo-contacts";
