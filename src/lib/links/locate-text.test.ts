import fc from "fast-check";
import { encode } from "pluscodes";
import { describe, expect, it } from "vitest";
import { distanceM, isOnEarth } from "../geo/coordinates";
import { locateText } from "./locate-text";
import { shareLink } from "./map-links";
import { addressesIn } from "./message-address";

const PLACE = { lat: -25.4284, lon: -49.2733 };
const TOWN = { kind: "town", name: "Curitiba", address: "PR", lat: -25.43, lon: -49.27 };
const HOUSE = { kind: "address", name: "Rua XV de Novembro, 362", address: "Centro", ...PLACE };
const geocoder = {
  async search({ text }) {
    if (/^R(ua|\.) XV de Novembro,? 362/i.test(text)) return [HOUSE];
    if (/Curitiba/.test(text)) return [TOWN];
    return /Novembro/.test(text) ? [{ ...HOUSE, isPartialMatch: true }] : [];
  },
};
const SEEDED = { seed: 1, numRuns: 200 };

async function expectPlace(text, place = PLACE, withinM = 15) {
  const located = await locateText(text, geocoder);
  expect(located.status, text).toBe("found");
  expect(distanceM(located.place, place), text).toBeLessThan(withinM);
  return located.place;
}

describe("links", () => {
  it.each([
    "geo:-25.4284,-49.2733",
    "geo:-25.4284,-49.2733,930;u=35?z=17",
    "geo:0,0?q=Rua+XV+de+Novembro%2C+362",
    "google.navigation:q=-25.4284,-49.2733&mode=d",
    "https://maps.google.com/?q=-25.4284,-49.2733",
    "https://maps.google.com/maps?q=loc:-25.4284,-49.2733&amp;z=17",
    "https://maps.google.com/maps?saddr=-23.5,-46.6&daddr=-24,-47+to:-25.4284,-49.2733",
    "https://www.google.com/maps/search/?api=1&query=-25.4284%2C-49.2733",
    "https://www.google.com/maps/search/-25.4284,+-49.2733?entry=tts",
    "https://www.google.com/maps/dir/?api=1&origin=-23.5,-46.6&destination=Rua+XV+de+Novembro+362",
    "https://www.google.com/maps/dir/-23.5,-46.6/-25.4284,-49.2733/@-24.5,-48,8z",
    "https://www.google.com/maps/dir/Casa/Loja/@-24.5,-48,8z/data=!4m8!1m5!2m2!1d-46.6!2d-23.5!1m5!2m2!1d-49.2733!2d-25.4284",
    "https://www.google.com/maps/place/25%C2%B025'42.2%22S+49%C2%B016'23.9%22W/@-25.4,-49.2,12z",
    "https://www.google.com.br/maps/@-25.4284,-49.2733,17z",
    "google.com/maps/place/Rua+XV+de+Novembro,+362/@-25.4,-49.2,12z",
    "https://maps.apple.com/?daddr=-25.4284,-49.2733&dirflg=d",
    "https://maps.apple.com/?address=Rua%20XV%20de%20Novembro,%20362",
    "https://waze.com/ul?ll=-25.4284%2C-49.2733&navigate=yes",
    "https://ul.waze.com/ul?place=abc&ll=-25.42840000%2C-49.27330000",
    "https://www.waze.com/pt-BR/live-map/directions?to=ll.-25.4284%2C-49.2733&from=ll.-23.5%2C-46.6",
    "https://www.openstreetmap.org/?mlat=-25.4284&mlon=-49.2733#map=12/-25.4/-49.2",
    "https://www.openstreetmap.org/way/123#map=19/-25.42840/-49.27330",
    "https://www.openstreetmap.org/directions?route=-23.5%2C-46.6%3B-25.4284%2C-49.2733#map=8/-24/-48",
    "Olha aqui (https://maps.google.com/?q=-25.4284,-49.2733), até já!",
    "Loja\nR. XV de Novembro, 362 - Centro\nhttps://maps.app.goo.gl/AbCd123",
  ])("%s", (text) => expectPlace(text));

  it.each([
    "geo:0,0?q=-25.4284,-49.2733(Bar+%26+Caf%C3%A9)",
    "geo:-25.4284,-49.2733?q=Bar%20%26%20Caf%C3%A9",
    "https://www.google.com/maps/place/Bar+%26+Caf%C3%A9/@-25.4,-49.2,12z/data=!3m1!8m2!3d-25.4284!4d-49.2733",
    "https://maps.apple.com/?ll=-25.4284,-49.2733&q=Bar%20%26%20Caf%C3%A9",
    "https://maps.apple.com/place?address=Rua%20Outra&coordinate=-25.4284,-49.2733&name=Bar%20%26%20Caf%C3%A9",
  ])("keeps the name in %s", async (text) => expect((await expectPlace(text)).name).toBe("Bar & Café"));

  it("decodes the short links that carry their position", async () => {
    await expectPlace("https://waze.com/ul/hu4pruydqqvj", { lat: 57.64911, lon: 10.40744 });
    await expectPlace("https://osm.org/go/0EEQjE--", { lat: 51.511, lon: 0.055 }, 100);
  });

  it.each([
    "https://maps.app.goo.gl/AbCd123",
    "Padaria Curitiba https://goo.gl/maps/AbCd",
    "https://maps.apple/p/AbCd",
    "https://maps.google.com/?cid=123456",
    "https://www.openstreetmap.org/node/123",
    "https://bit.ly/3abc",
  ])("%s needs the network", async (text) =>
    expect((await locateText(text, geocoder)).status).toBe("needsNetwork"),
  );

  it("never takes the middle of the sender's view for a place that it cannot find", async () => {
    const located = await locateText("https://www.google.com/maps/place/Loja/@-25.4,-49.2,12z", geocoder);
    expect(located).toMatchObject({ status: "notFound", text: "Loja" });
  });
});

describe("coordinates and codes", () => {
  it.each([
    "-25.4284, -49.2733",
    "-25,4284 -49,2733",
    "-25,4284,-49,2733",
    "(−25,4284; −49,2733)",
    "Latitude: -25.4284 Longitude: -49.2733",
    "estou em -25.4284,-49.2733 esperando",
    "25.4284° S, 49.2733° W",
    "25°25'42.2\"S 49°16'23.9\"W",
    "25º 25’ 42,2” S, 49º 16’ 23,9” O",
    "S 25° 25.704' W 49° 16.398'",
    "-25°25'42.2\", -49°16'23.9\"",
  ])("%s", (text) => expectPlace(text));

  it.each([
    "custa 12,50 13,90",
    "-95.0000, -49.2733",
    "25°75'00\"S 49°16'00\"W",
    "2345+67",
    "Rua 20 S 15 L",
    "",
  ])("%j is no position", async (text) => expect((await locateText(text, geocoder)).status).toBe("notFound"));

  it("reads a short plus code by its town, and not by a guess", async () => {
    const code = encode({ latitude: PLACE.lat, longitude: PLACE.lon });
    const short = code.slice(4);
    await expectPlace(`${short} Centro, Curitiba - PR`);
    await expectPlace(`https://plus.codes/${code}`);
    await expectPlace(`https://maps.google.com/?q=${encodeURIComponent(code)}`);
    expect((await locateText(`${short} Manaus`, { ...geocoder, near: TOWN })).status).toBe("notFound");
  });

  it("reads any point in Brazil back from each form", async () => {
    const point = fc.record({
      lat: fc.double({ min: -33, max: 5, noNaN: true }),
      lon: fc.double({ min: -73, max: -33, noNaN: true }),
    });
    const degrees = (angle, sides) => {
      const seconds = Math.round(Math.abs(angle) * 3600);
      return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"${sides[Number(angle < 0)]}`;
    };
    await fc.assert(
      fc.asyncProperty(point, async (place) => {
        const [lat, lon] = [place.lat.toFixed(5), place.lon.toFixed(5)];
        const forms = [
          `${lat} ${lon}`.replaceAll(".", ","),
          `geo:${lat},${lon}`,
          `Casa\n${shareLink(place)}`,
          encode({ latitude: place.lat, longitude: place.lon }),
          `${degrees(place.lat, "NS")} ${degrees(place.lon, "LO")}`,
        ];
        for (const form of forms) await expectPlace(form, place, 25);
      }),
      SEEDED,
    );
  });
});

describe("messages", () => {
  it.each([
    ["Oi! Me encontra na Rua XV de Novembro, 362 às 19h, tá?", "Rua XV de Novembro, 362"],
    ["festa na av. sete de setembro 2775, curitiba. traz bolo", "av. sete de setembro 2775, curitiba"],
    ["Paga via pix. Endereço:R. Dr. Muricy, 50. Obrigado", "R. Dr. Muricy, 50"],
    ["Entrega:\nRua das Flores, 10\nCentro\nCuritiba - PR", "Rua das Flores, 10, Centro, Curitiba - PR"],
    ["Meet me at Avenida Batel 1868 tomorrow", "Avenida Batel 1868"],
  ])("%j holds %s", (message, address) => expect(addressesIn(message)[0]).toBe(address));

  it("offers a partial match only as a suggestion", async () => {
    const located = await locateText("Rua Nove de Novembro, 5", geocoder);
    expect(located).toMatchObject({
      status: "notFound",
      text: "Rua Nove de Novembro, 5",
      suggestions: [HOUSE],
    });
  });

  it("needs the map for an address, but not for a position", async () => {
    expect((await locateText("Rua XV de Novembro, 362", {})).status).toBe("needsMap");
    expect((await locateText("geo:-25.4284,-49.2733", {})).status).toBe("found");
  });

  it("takes any text", async () => {
    const unit = fc.constantFrom(
      "geo:",
      "https://maps.google.com/",
      "maps/place/",
      "?q=",
      "%",
      "@",
      "!3d",
      "!4d",
      "-",
      "9",
      "25.4",
      ",",
      ".",
      "°",
      "S",
      "+",
      "HPCH",
      " ",
      "\n",
      "rua ",
      "\ud83d",
    );
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit, maxLength: 20 }), fc.string({ unit: "binary" })),
        async (text) => {
          const located = await locateText(text, geocoder);
          return located.status !== "found" || isOnEarth(located.place);
        },
      ),
      { ...SEEDED, numRuns: 2000 },
    );
  });
});
