import { vi } from "vitest";

/** What reaches the native camera module. */
export const setStop = vi.fn(async () => {});

/** As much of React Native as MapLibre's JavaScript needs. A native view renders as its name. */
export const reactNative = {
  View: "View",
  Image: {},
  Platform: { OS: "android", select: (choices) => choices.android },
  StyleSheet: { create: (styles) => styles },
  codegenNativeComponent: (name) => name,
  codegenNativeCommands: () => ({}),
  findNodeHandle: (view) => (view ? 1 : null),
  processColor: (color) => color,
  TurboModuleRegistry: {
    getEnforcing: () => ({ setStop, onLog: () => ({ remove() {} }), setLogLevel() {} }),
  },
};

/** The library's own components, from its source, without the parts that need a phone. */
export async function realMapLibre() {
  const folder = `${process.cwd()}/node_modules/@maplibre/maplibre-react-native/src/components`;
  const files = [
    "map/Map",
    "camera/Camera",
    "layer/Layer",
    "sources/geojson-source/GeoJSONSource",
    "annotations/marker/Marker",
  ];
  return Object.assign({}, ...(await Promise.all(files.map((file) => import(`${folder}/${file}.tsx`)))));
}
