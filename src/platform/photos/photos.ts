import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import {
  MAX_PHOTO_BYTES,
  photoPoint,
  type PhotoReading,
  readPhotoLocation,
} from "@/lib/links/photo-location";

/** Android's photo picker strips the location, and its document picker shows the gallery anyway. */
export const hasPhotoLibrary = Platform.OS === "ios";

/** "denied" is a photo whose location the system may have hidden. Undefined when the user cancels. */
export type PickedPhoto = PhotoReading | "denied" | undefined;

const FIRST_ANDROID_TO_HIDE_LOCATION = 29;

async function maySeeFileLocations(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < FIRST_ANDROID_TO_HIDE_LOCATION) return true;
  // "Write only" with no media type asks for ACCESS_MEDIA_LOCATION and nothing else.
  return (await requestPermissionsAsync(true, [])).granted;
}

/** From the device or from cloud storage. */
export async function pickPhotoFile(): Promise<PickedPhoto> {
  const maySeeLocation = await maySeeFileLocations();
  const { assets } = await getDocumentAsync({ type: "image/*", copyToCacheDirectory: true });
  if (!assets) return undefined;
  const copy = new File(assets[0].uri);
  try {
    const reading = copy.size > MAX_PHOTO_BYTES ? "tooLarge" : readPhotoLocation(await copy.bytes());
    return reading === "noLocation" && !maySeeLocation ? "denied" : reading;
  } finally {
    copy.delete();
  }
}

/** The system picker runs outside the app, and needs no permission. */
export async function pickLibraryPhoto(): Promise<PickedPhoto> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", exif: true });
  if (!assets) return undefined;
  // The picker leaves a copy of the whole photo in the cache.
  new File(assets[0].uri).delete();
  const exif = assets[0].exif ?? {};
  // iOS gives sizes, with the hemispheres in tags of their own.
  const signed = (size: unknown, isNegative: boolean): unknown =>
    typeof size === "number" && isNegative ? -Math.abs(size) : size;
  return photoPoint(
    signed(exif.GPSLatitude, exif.GPSLatitudeRef === "S"),
    signed(exif.GPSLongitude, exif.GPSLongitudeRef === "W"),
  );
}
