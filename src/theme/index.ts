export * from "./metrics";
export * from "./palette";
export * from "./use-palette";
