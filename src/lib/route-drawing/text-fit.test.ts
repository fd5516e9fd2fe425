import { expect, it } from "vitest";
import { fitStreetName, mostTextScale } from "./text-fit";

it("lets small text double, large text grow less, and all of it less on a short screen", () => {
  expect(mostTextScale(14, 844)).toBe(2);
  expect(48 * mostTextScale(48, 844)).toBeCloseTo(62);
  expect(mostTextScale(14, 390)).toBeCloseTo(20 / 14);
});

it("keeps a name that fits, shortens one that doesn't, and shrinks it only to save a third line", () => {
  const fit = (name, most) => fitStreetName(name, 250, { least: 19, most });
  expect(fit("Rua Mariano Torres", 24)).toEqual({ text: "Rua Mariano Torres", fontSize: 24 });
  expect(fit("Avenida Governador Raul Barbosa", 24)).toEqual({ text: "Av. Gov. Raul Barbosa", fontSize: 24 });
  expect(fit("Rua Mariano Torres", 38).fontSize).toBe(38);
  expect(fit("Avenida Presidente Juscelino Kubitschek de Oliveira", 38).fontSize).toBeLessThan(24);
  expect(fit("Viaduto ".repeat(12), 38).fontSize).toBe(19);
});
