import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService } from '../types';

const MAX_EDGE_PIXELS = 1600;
const QUALITY = 0.8;
const TRANSPARENCY_EXTENSIONS = /\.(png|webp|gif|avif)$/i;

/** Saves `image` and frees its bitmap, which would otherwise wait for garbage collection. */
async function saveImage(image: ImageRef, format = SaveFormat.JPEG): Promise<string> {
  const { uri } = await image.saveAsync({ format, compress: QUALITY });
  image.release();
  return uri;
}

export const photos: PhotoService = {
  // The system photo picker needs no permission.
  async pickPhotos(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return result.assets?.map((asset) => asset.uri) ?? [];
  },

  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return result.assets?.[0]?.uri ?? null;
  },

  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    // JPEG would turn transparent pixels black. The server puts a transparent WebP on white.
    const format = TRANSPARENCY_EXTENSIONS.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
    const compressedUri = await saveImage(await context.renderAsync(), format);
    original.release();
    context.release();
    return compressedUri;
  },

  async rotatePhoto(uri) {
    return saveImage(await ImageManipulator.manipulate(uri).rotate(90).renderAsync());
  },
};
