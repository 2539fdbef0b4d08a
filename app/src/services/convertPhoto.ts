import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** An A4 page at about 240 dpi, at which 6-point print stays legible. */
const MAX_PIXEL_COUNT = 2100 * 2800;
const JPEG_QUALITY = 0.85;

/** Writes the image as a JPEG of at most MAX_PIXEL_COUNT, and returns the URI of the new file. */
export async function convertPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds tens of megabytes of native memory until it is released.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    // A limit on the long edge would make a scrolling screenshot unreadable.
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
