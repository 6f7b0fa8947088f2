import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { fitWithin, RENDITIONS, type PhotoSize } from '@/domain/media/photos';

// A decoded 12-megapixel photo takes 48 MB that the garbage collector cannot see, so each is released by hand.
const render = (context: ImageManipulatorContext) => context.renderAsync().finally(() => context.release());

export async function deleteTemporary(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function encode(image: ImageRef, size: PhotoSize): Promise<Uint8Array> {
  const { edge, quality } = RENDITIONS[size];
  const fitted = await render(ImageManipulator.manipulate(image).resize(fitWithin(image, edge)));
  const { uri } = await fitted
    .saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 })
    .finally(() => fitted.release());
  return new File(uri).bytes().finally(() => deleteTemporary(uri));
}

/** Upright JPEGs of a picked file, without its metadata. Null if the file is not a picture. */
export async function shrink(uri: string) {
  // Loading turns the picture upright. The picker's own width and height may be swapped, or zero.
  const image = await render(ImageManipulator.manipulate(uri)).catch(() => null);
  try {
    return image && { whole: await encode(image, 'whole'), thumbnail: await encode(image, 'thumbnail') };
  } finally {
    image?.release();
  }
}
