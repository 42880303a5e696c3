export { default as telecom } from "@/modules/telecom";
