import { fitWithin, RENDITIONS, type PhotoSize } from '@/domain/media/photos';

export const deleteTemporary = async (uri: string) => URL.revokeObjectURL(uri);

async function encode(image: ImageBitmap, size: PhotoSize) {
  const { width, height } = fitWithin(image, RENDITIONS[size].edge);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: RENDITIONS[size].quality / 100 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function shrink(uri: string) {
  const image = await fetch(uri)
    .then(async (file) => createImageBitmap(await file.blob()))
    .catch(() => null);
  return image && { whole: await encode(image, 'whole'), thumbnail: await encode(image, 'thumbnail') };
}
