import type { Sharp } from 'sharp';

export const THUMBNAIL_PIXELS = 240;

export const thumbnailOf = (picture: Sharp): Promise<Buffer> =>
  picture
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
