import { beforeEach, expect, it, vi } from "vitest";
import { listContactAddresses } from "./contacts";

const phone = vi.hoisted(() => ({ isGranted: false, answer: true, promptCount: 0 }));
vi.mock("expo-contacts", () => ({
  ContactField: { FULL_NAME: "fullName", COMPANY: "company", ADDRESSES: "addresses" },
  getPermissionsAsync: async () => ({ granted: phone.isGranted }),
  requestPermissionsAsync: async () => (phone.promptCount++, { granted: (phone.isGranted = phone.answer) }),
  Contact: {
    async getAllDetails() {
      if (!phone.isGranted) throw new Error("missing READ_CONTACTS");
      const home = {
        street: "Rua XV de Novembro, 362\nCentro",
        city: "Curitiba",
        region: "PR",
        postcode: "80020-310",
      };
      return [
        { id: "1", fullName: "Bia", company: null, addresses: [home, { street: "Av. Batel 1", city: null }] },
        { id: "2", fullName: "Caio", company: null, addresses: [{ country: "Brasil" }] },
        { id: "3", fullName: null, company: "Auto Peças", addresses: [{ postcode: "80010-000" }] },
        { id: "4", fullName: "Duda", company: null, addresses: [] },
      ];
    },
  },
}));

beforeEach(() => void Object.assign(phone, { isGranted: false, answer: true, promptCount: 0 }));

it("lists each address on one line, by name", async () => {
  expect(await listContactAddresses({ mayAsk: true })).toEqual([
    { id: "3/0", name: "Auto Peças", text: "80010-000" },
    { id: "1/0", name: "Bia", text: "Rua XV de Novembro, 362, Centro, Curitiba, PR, 80020-310" },
    { id: "1/1", name: "Bia", text: "Av. Batel 1" },
  ]);
});

it("reports a refusal", async () => {
  phone.answer = false;
  expect(await listContactAddresses({ mayAsk: true })).toBe("denied");
});

it("raises no prompt for Search", async () => {
  expect(await listContactAddresses({ mayAsk: false })).toBe("denied");
  expect(phone.promptCount).toBe(0);
});
