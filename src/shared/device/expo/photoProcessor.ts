import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { PhotoProcessor } from '../contracts/media';

// Keeps a photographed A4 page legible.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

async function renderDownscaledImage(context: ImageManipulatorContext): Promise<ImageRef> {
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) <= MAX_EDGE_PIXELS) {
    return originalImage;
  }
  originalImage.release();
  // Passing one dimension preserves the aspect ratio.
  return context
    .resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
    .renderAsync();
}

export const photoProcessor: PhotoProcessor = {
  async convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      image = await renderDownscaledImage(context);
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return result.uri;
    } finally {
      // Each holds a decoded bitmap of about 50 MB until it is released.
      image?.release();
      context.release();
    }
  },
};
