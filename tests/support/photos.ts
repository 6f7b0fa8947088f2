import sharp from 'sharp';

const blank = (width, height, background, noise?) =>
  sharp({ create: { width, height, channels: 3, background, noise } });

/** Red at the top left and blue at the top right, so that any turn or mirroring shows. */
export function markedPhoto(width = 600, height = 400) {
  const corner = (colour, gravity) => ({
    input: { create: { width: width / 2, height: height / 2, channels: 3, background: colour } },
    gravity,
  });
  return blank(width, height, 'lime')
    .composite([corner('red', 'northwest'), corner('blue', 'northeast')])
    .jpeg()
    .toBuffer();
}

/** Grain barely compresses: about 0.7 bytes a pixel. */
export const grainyPhoto = (width = 1200, height = 900) =>
  blank(width, height, 'grey', { type: 'gaussian', mean: 128, sigma: 70 }).jpeg({ quality: 85 }).toBuffer();

/** markedPhoto as a camera held that way stores it: sideways pixels, and a tag that says how to right them. */
export async function takenAt(orientation: 3 | 5 | 6, width?: number, height?: number) {
  const upright = sharp(await markedPhoto(width, height));
  const turned = orientation === 3 ? upright.rotate(180) : upright.flop(orientation === 5).rotate(270);
  return sharp(await turned.toBuffer())
    .withMetadata({ orientation })
    .toBuffer();
}

export async function looksOf(jpeg: Uint8Array) {
  const { width, height } = await sharp(jpeg).metadata();
  const pixels = [...(await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer())];
  const strongest = (rgb) => ['red', 'green', 'blue'][rgb.indexOf(Math.max(...rgb))];
  return { width, height, top: [pixels.slice(0, 3), pixels.slice(3, 6)].map(strongest).join(' then ') };
}
export const UPRIGHT = 'red then blue';
