import { expect, it, vi } from "vitest";
import { routeForLink } from "./incoming-link";
import { shareText } from "./sharing";

const phone = vi.hoisted(() => ({ payloads: [], share: vi.fn() }));
vi.mock("react-native", () => ({ Share: { share: phone.share } }));
vi.mock("expo-sharing", () => ({
  getSharedPayloads: () => phone.payloads,
  clearSharedPayloads: () => (phone.payloads = []),
}));

const textOf = (route) => new URL(route, "https://app.invalid").searchParams.get("text");

it.each([
  "geo:0,0?q=Bar+%26+Caf%C3%A9",
  "google.navigation:q=-25.4,-49.2",
  "https://www.google.com/maps/@-25.4,-49.2,17z#x",
])("hands %s to Destination detail unchanged", (url) => {
  expect(routeForLink(url)).toMatch(/^\/destination\?/);
  expect(textOf(routeForLink(url))).toBe(url);
});

it("keeps a geo: link whole when its sender left spaces in it", () => {
  expect(textOf(routeForLink("geo:0,0?q=Rua Um, 5"))).toBe("geo:0,0?q=Rua%20Um,%205");
});

it.each(["turnbyturn://saved", "turnbyturn:///", "exp+turnbyturn://expo-development-client/?url=x"])(
  "leaves %s to the router",
  (url) => {
    expect(routeForLink(url)).toBe(url);
  },
);

it("opens shared text once", () => {
  phone.payloads = [
    { shareType: "text", value: "Padaria" },
    { shareType: "image", value: "file:///preview.png" },
    { shareType: "url", value: "https://maps.apple.com/?ll=-25.4,-49.2" },
  ];
  expect(textOf(routeForLink("turnbyturn://expo-sharing"))).toBe(
    "Padaria\nhttps://maps.apple.com/?ll=-25.4,-49.2",
  );
  expect(routeForLink("turnbyturn://expo-sharing")).toBe("/");
});

it("shares through the system's sheet", async () => {
  await shareText("Casa");
  expect(phone.share).toHaveBeenCalledWith({ message: "Casa" });
});
