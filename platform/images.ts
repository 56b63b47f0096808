import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import type { ImageService } from "@/libs/services/feedback";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Encodes only the pixels, which drops the GPS tags and the HEIC container of a picked image. */
async function encodeAsJpeg({
  uri,
  width,
  height,
}: ImagePickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpegFile = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri,
  );
  const bytes = await jpegFile.bytes();
  jpegFile.delete();
  return bytes;
}

export const images: ImageService = {
  async pickImages(maxCount) {
    // The picker reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return Promise.all((assets ?? []).slice(0, maxCount).map(encodeAsJpeg));
  },
};
