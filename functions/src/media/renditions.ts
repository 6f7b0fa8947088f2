import { RENDITIONS, type PhotoSize } from '@/domain/media/photos';
import { Refusal } from '@/domain/refusal';

const MOST_PIXELS = 64_000_000;
const LONGEST_SIDE = 20_000;
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

export type Renditions = Record<PhotoSize, Buffer>;

function refuseAsUnreadable(): never {
  throw new Refusal('not-an-image', 'This file is not a JPEG, PNG or WebP photo, or it is damaged.');
}

/** The first bytes are enough, so other files are refused at their first part and never reach a decoder. */
export function requirePhotoFormat(start: Buffer) {
  if (!SIGNATURES.test(start.toString('latin1', 0, 12))) refuseAsUnreadable();
}

/** Upright JPEGs in every size. Only pixels are carried over, so no metadata survives. */
export async function renditionsOf(file: Buffer): Promise<Renditions> {
  requirePhotoFormat(file);
  // Loaded on first use, so that the other functions start without it.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsUnreadable);
  if (width * height > MOST_PIXELS || Math.max(width, height) > LONGEST_SIDE) {
    const limits = `${MOST_PIXELS / 1e6} megapixels and ${LONGEST_SIDE.toLocaleString('en')} pixels a side`;
    throw new Refusal('too-large', `A photo can be at most ${limits}.`);
  }

  const render = ({ edge, quality }: (typeof RENDITIONS)[PhotoSize]) =>
    sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch(refuseAsUnreadable);
  const [thumbnail, preview, whole] = await Promise.all([
    render(RENDITIONS.thumbnail),
    render(RENDITIONS.preview),
    render(RENDITIONS.whole),
  ]);
  return { thumbnail, preview, whole };
}
