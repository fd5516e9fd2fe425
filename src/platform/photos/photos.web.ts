import { getDocumentAsync } from "expo-document-picker";
import { MAX_PHOTO_BYTES, readPhotoLocation } from "@/lib/links/photo-location";
import type { PickedPhoto } from "./photos";

export const hasPhotoLibrary = false;

export async function pickPhotoFile(): Promise<PickedPhoto> {
  // Desktop browsers do not count HEIC as an image.
  const { assets } = await getDocumentAsync({ type: ["image/*", ".heic", ".heif"], base64: false });
  const file = assets?.[0].file;
  if (!file) return undefined;
  return file.size > MAX_PHOTO_BYTES
    ? "tooLarge"
    : readPhotoLocation(new Uint8Array(await file.arrayBuffer()));
}

export const pickLibraryPhoto = pickPhotoFile;
