import type * as Phone from './share';

const DOWNLOAD_MS = 60_000;

export const shareFile: typeof Phone.shareFile = async (name, type, pieces) => {
  const href = URL.createObjectURL(new Blob(pieces as BlobPart[], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};
