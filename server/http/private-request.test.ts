import { expect, it } from "vitest";
import { isPrivateRequest } from "./private-request";

it.each([
  ["127.0.0.1", {}, true],
  ["::1", {}, true],
  ["0.0.0.0", {}, false],
  ["::", {}, false],
  ["192.168.0.127", {}, false],
  ["127.0.0.1", { "x-real-ip": "203.0.113.9" }, false],
  ["127.0.0.1", { forwarded: "for=203.0.113.9" }, false],
])("takes a request to a server on %s with the headers %j for private: %s", (address, headers, isPrivate) =>
  expect(isPrivateRequest(address, headers)).toBe(isPrivate),
);
