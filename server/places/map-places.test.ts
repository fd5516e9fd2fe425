import { expect, it, vi } from "vitest";
import { createMapPlaceSearch } from "./map-places";

it("searches once for a district, and orders equal fits by each driver's own position", () => {
  const place = (name, lon, more = {}) => ({ kind: "place", name, address: "", lat: -25.4, lon, ...more });
  const search = vi.fn(() => [
    place("Café", -49.2),
    place("Café Leste", -49.28),
    place("Café Oeste", -49.32),
    place("Padaria", -49.31, { isPartialMatch: true }),
    place("Rua do Café", -49.3, { kind: "street" }),
  ]);
  const searchMap = createMapPlaceSearch({ search });
  const namesFrom = (lon) => searchMap("cafe", { lat: -25.4, lon }).map(({ name }) => name);

  expect(namesFrom(-49.29)).toEqual(["Café", "Café Leste", "Café Oeste", "Padaria"]);
  expect(namesFrom(-49.31)).toEqual(["Café", "Café Oeste", "Café Leste", "Padaria"]);
  expect(search).toHaveBeenCalledOnce();
});
