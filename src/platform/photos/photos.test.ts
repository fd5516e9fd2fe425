import { beforeEach, expect, it, vi } from "vitest";
import { heicPhoto, jpegPhoto } from "@/lib/links/testing/photo-files";
import { pickLibraryPhoto, pickPhotoFile } from "./photos";

const phone = vi.hoisted(() => ({
  Platform: {},
  file: undefined,
  size: undefined,
  exif: undefined,
  isGranted: true,
  asked: [],
  copies: 0,
}));
vi.mock("react-native", () => phone);
vi.mock("expo-media-library", () => ({
  requestPermissionsAsync: async (...options) => (phone.asked.push(options), { granted: phone.isGranted }),
}));
vi.mock("expo-document-picker", () => ({
  async getDocumentAsync() {
    if (!phone.file) return { canceled: true, assets: null };
    phone.copies++;
    return { canceled: false, assets: [{ uri: "file:///cache/photo" }] };
  },
}));
vi.mock("expo-file-system", () => ({
  File: class {
    size = phone.size ?? phone.file?.length;
    bytes = async () => new Uint8Array(phone.file);
    delete = () => phone.copies--;
  },
}));
vi.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => (
    phone.copies++,
    { assets: [{ uri: "file:///cache/photo", exif: phone.exif }] }
  ),
}));

const CURITIBA = { lat: -25.4284, lon: -49.2733 };
const BOA_VISTA = { lat: 2.8235, lon: -60.6758 };

beforeEach(() => {
  Object.assign(phone, { file: undefined, size: undefined, isGranted: true, asked: [] });
  Object.assign(phone.Platform, { OS: "android", Version: 34 });
});

it.each([
  ["a JPEG in the south and west", jpegPhoto(CURITIBA), CURITIBA],
  ["a HEIC in the south and west", heicPhoto(CURITIBA), CURITIBA],
  ["a JPEG north of the equator", jpegPhoto(BOA_VISTA), BOA_VISTA],
  ["a JPEG with no location", jpegPhoto(), "noLocation"],
  ["a HEIC with no location", heicPhoto(), "noLocation"],
  ["a location of 0,0", jpegPhoto({ lat: 0, lon: 0 }), "noLocation"],
  ["a text file", Buffer.from("not a photo at all"), "notAPhoto"],
  ["an empty file", Buffer.alloc(0), "notAPhoto"],
])("reads %s, and removes its copy", async (_, file, reading) => {
  phone.file = file;
  expect(await pickPhotoFile()).toEqual(reading);
  expect(phone.copies).toBe(0);
});

it("gives no wrong place for a file that is cut off", async () => {
  for (const whole of [jpegPhoto(CURITIBA), heicPhoto(CURITIBA)]) {
    for (let length = 1; length < whole.length; length++) {
      phone.file = whole.subarray(0, length);
      expect([CURITIBA, "noLocation", "notAPhoto"]).toContainEqual(await pickPhotoFile());
    }
  }
});

it("refuses a huge file, and says nothing when the user cancels", async () => {
  expect(await pickPhotoFile()).toBeUndefined();
  Object.assign(phone, { file: jpegPhoto(CURITIBA), size: 2e8 });
  expect(await pickPhotoFile()).toBe("tooLarge");
});

it("asks Android for the media location alone, and blames a refusal and not the photo", async () => {
  Object.assign(phone, { file: jpegPhoto({ lat: 0, lon: 0 }), isGranted: false });
  expect(await pickPhotoFile()).toBe("denied");
  expect(phone.asked).toEqual([[true, []]]);
});

it("signs the unsigned coordinates of the iOS library, with no permission", async () => {
  phone.Platform.OS = "ios";
  phone.exif = { GPSLatitude: 25.4284, GPSLatitudeRef: "S", GPSLongitude: 49.2733, GPSLongitudeRef: "W" };
  expect(await pickLibraryPhoto()).toEqual(CURITIBA);
  phone.exif = { PixelXDimension: 4032 };
  expect(await pickLibraryPhoto()).toBe("noLocation");
  expect(phone).toMatchObject({ asked: [], copies: 0 });
});
