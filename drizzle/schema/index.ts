export * from "./calls";
export * from "./contacts";
export * from "./deletions";
export * from "./labels";
export * from "./notes";
export * from "./summaries";
export * from "./tasks";
export * from "./templates";
