import { act, create } from "react-test-renderer";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { ORIGIN, routeOfLegs } from "@/lib/camera/testing/drive";
import { aheadLayers } from "@/lib/route-drawing/route-layers";
import { planDrawing, wholeRouteShapes } from "@/lib/route-drawing/route-shapes";
import { MapMarker, MapShapes, MapView } from ".";
import { reactNative, setStop } from "./testing/fake-native";

vi.mock("react-native", async () => (await import("./testing/fake-native")).reactNative);
vi.mock("@maplibre/maplibre-react-native", async () =>
  (await import("./testing/fake-native")).realMapLibre(),
);
globalThis.IS_REACT_ACT_ENVIRONMENT = true;

const pose = { center: ORIGIN, zoom: 17, bearingDeg: 0, pitchDeg: 0, focus: { x: 195, y: 600.3 } };
const stop = {
  center: [ORIGIN.lon, ORIGIN.lat],
  zoom: 17,
  bearing: 0,
  pitch: 0,
  padding: { top: 357, right: 0, bottom: 0, left: 0 },
};

function mount(children) {
  const props = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    initialPose: pose,
    size: { width: 390, height: 844 },
    onReady: vi.fn(),
    onGesture: vi.fn(),
    onCameraChange: vi.fn(),
    onLongPress: vi.fn(),
  };
  let tree;
  act(() => void (tree = create(<MapView {...props}>{children}</MapView>, { createNodeMock: () => ({}) })));
  act(() => tree.root.findByType("View").props.onLayout());
  const sent = (name) => tree.root.findAllByType(name).map((view) => view.props);
  const emit = (name, nativeEvent) => act(() => sent("MLRNMapView")[0][name]({ nativeEvent }));
  const show = (next) => act(() => tree.update(<MapView {...props}>{next}</MapView>));
  return { props, sent, emit, show };
}

beforeEach(() => {
  setStop.mockClear();
  reactNative.Platform.OS = "android";
});

describe("the phone's map", () => {
  it("starts on our style and pose, and holds the camera back until the style has loaded", () => {
    const { props, sent, emit } = mount();
    expect(JSON.parse(sent("MLRNMapView")[0].mapStyle)).toEqual(props.mapStyle);
    expect(sent("MLRNCamera")[0]).toMatchObject({ initialViewState: stop, trackUserLocation: undefined });
    expect(props.onReady).not.toHaveBeenCalled();
    emit("onDidFinishLoadingStyle");
    expect(props.onReady).toHaveBeenCalledOnce();
  });

  it("sends every field of the camera in each command, with whole numbers where Android reads integers", () => {
    const { props, emit } = mount();
    emit("onDidFinishLoadingStyle");
    const [moveCamera] = props.onReady.mock.lastCall;
    moveCamera({ pose: { ...pose, pitchDeg: 55, bearingDeg: 350 }, durationMs: 1049.6, easing: "linear" });
    moveCamera({ pose, durationMs: 0, easing: "ease" });
    expect(setStop.mock.calls.map(([, command]) => command)).toEqual([
      { ...stop, pitch: 55, bearing: 350, duration: 1050, easing: "linear" },
      { ...stop, duration: 0 },
    ]);
  });

  it.each([
    ["android", true, false, 1],
    ["android", true, true, 0],
    ["ios", true, true, 1],
    ["ios", false, true, 0],
  ])(
    "on %s, with userInteraction %s and animated %s, counts %i gestures",
    (os, userInteraction, animated, count) => {
      const { props, emit } = mount();
      reactNative.Platform.OS = os;
      emit("onRegionWillChange", { center: [-49, -25], zoom: 15, bearing: 10, userInteraction, animated });
      expect(props.onGesture).toHaveBeenCalledTimes(count);
      expect(props.onCameraChange).toHaveBeenCalledWith({
        center: { lat: -25, lon: -49 },
        zoom: 15,
        bearingDeg: 10,
      });
    },
  );

  it("makes up for the zoom that iOS loses or gains with a change of pitch", () => {
    reactNative.Platform.OS = "ios";
    const { props, emit } = mount();
    emit("onDidFinishLoadingStyle");
    const [moveCamera] = props.onReady.mock.lastCall;
    // At 60° the eye is twice as far from the center as it is high: one zoom level.
    moveCamera({ pose: { ...pose, pitchDeg: 60 }, durationMs: 700, easing: "ease" });
    emit("onRegionDidChange", { ...stop, pitch: 60 });
    moveCamera({ pose: { ...pose, pitchDeg: 60 }, durationMs: 1000, easing: "linear" });
    moveCamera({ pose, durationMs: 0, easing: "ease" });
    moveCamera({ pose, durationMs: 1000, easing: "linear" });
    expect(setStop.mock.calls.map(([, { zoom }]) => +zoom.toFixed(6))).toEqual([18, 17, 16, 17]);
  });

  it("levels a tilted map on iOS before a move to a point behind the eye, and before no other", () => {
    const { props, emit } = mount();
    emit("onDidFinishLoadingStyle");
    const [moveCamera] = props.onReady.mock.lastCall;
    function recenterFrom(os, northDeg) {
      reactNative.Platform.OS = os;
      setStop.mockClear();
      emit("onRegionDidChange", { ...stop, center: [ORIGIN.lon, ORIGIN.lat + northDeg], pitch: 60 });
      moveCamera({ pose: { ...pose, pitchDeg: 60 }, durationMs: 700, easing: "ease" });
      return setStop.mock.calls.map(([, command]) => command);
    }
    expect(recenterFrom("ios", 0.02)).toEqual([
      { ...stop, center: [ORIGIN.lon, ORIGIN.lat + 0.02], zoom: expect.closeTo(16), duration: 0 },
      { ...stop, zoom: expect.closeTo(18), pitch: 60, duration: 700, easing: "ease" },
    ]);
    expect(recenterFrom("ios", 0.002)).toHaveLength(1);
    expect(recenterFrom("ios", -0.02)).toHaveLength(1);
    expect(recenterFrom("android", 0.02)).toHaveLength(1);
  });

  it("counts a double tap as a gesture, and not two slow taps", () => {
    const { props, emit } = mount();
    for (const timestamp of [1000, 2000]) emit("onTouchStart", { timestamp });
    expect(props.onGesture).not.toHaveBeenCalled();
    emit("onTouchStart", { timestamp: 2150 });
    expect(props.onGesture).toHaveBeenCalledOnce();
  });

  it("keeps a press on a marker from reaching the map", () => {
    const [onPress, stopPropagation] = [vi.fn(), vi.fn()];
    const { emit, sent } = mount(
      <MapMarker point={ORIGIN} anchor="top-left" onPress={onPress}>
        <reactNative.View />
      </MapMarker>,
    );
    emit("onDidFinishLoadingStyle");
    sent("MLRNMarkerView")[0].onPress({ stopPropagation });
    expect([onPress, stopPropagation].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  });

  it("reads and writes coordinates as longitude, latitude", () => {
    const { props, emit, sent } = mount(
      <MapMarker point={ORIGIN} anchor="bottom">
        <reactNative.View />
      </MapMarker>,
    );
    emit("onDidFinishLoadingStyle");
    emit("onLongPress", { lngLat: [-49, -25] });
    expect(props.onLongPress).toHaveBeenCalledWith({ lat: -25, lon: -49 });
    expect(sent("MLRNMarkerView")[0]).toMatchObject({ lngLat: stop.center, anchor: { x: 0.5, y: 1 } });
  });

  it("puts each layer in its slot, and moves the fade by a filter without reading the route again", () => {
    const shapes = wholeRouteShapes(planDrawing(routeOfLegs([[0, 5000]])));
    const data = { toJSON: vi.fn(() => shapes) };
    const route = (piece) => <MapShapes id="route" data={data} layers={aheadLayers("route", "day", piece)} />;
    const { emit, sent, show } = mount(route(1));
    emit("onDidFinishLoadingStyle");
    show(route(2));

    expect(data.toJSON).toHaveBeenCalledOnce();
    expect(JSON.parse(sent("MLRNGeoJSONSource")[0].data)).toEqual(shapes);
    expect(sent("MLRNLayer").map(({ id, source, beforeId }) => [id, source, beforeId])).toEqual([
      ["route-casing", "route", "slot-casing"],
      ["route-ahead", "route", "slot-route"],
      ["route-jams", "route", "slot-jams"],
    ]);
    expect(sent("MLRNLayer")[1].filter).toContainEqual([">=", ["get", "piece"], 2]);
    expect(Object.keys(sent("MLRNLayer")[1].reactStyle)).toEqual([
      "lineCap",
      "lineJoin",
      "lineColor",
      "lineWidth",
    ]);
  });
});
