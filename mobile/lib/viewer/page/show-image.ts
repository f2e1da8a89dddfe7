import type { Zoom } from './gestures';
import { readRange, report } from './host';

const MAX_ZOOM = 16;

export async function showImage(container: HTMLDivElement, size: number): Promise<Zoom> {
  const image = new Image();
  image.alt = '';
  await new Promise((resolve, reject) => {
    Object.assign(image, { onload: resolve, onerror: reject });
    void readRange(0, size).then((bytes) => (image.src = URL.createObjectURL(new Blob([bytes]))));
  });
  container.replaceChildren(image);

  let level = 1;
  const layOut = (): void => {
    const fitted = Math.min(innerWidth, (innerHeight * image.naturalWidth) / image.naturalHeight);
    image.style.width = `${Math.floor(fitted * level)}px`;
  };
  window.addEventListener('resize', layOut);
  layOut();
  report({ type: 'shown', page: 1, pages: 1 });

  return (factor, [x, y] = [innerWidth / 2, innerHeight / 2]) => {
    const before = image.getBoundingClientRect();
    level = Math.min(MAX_ZOOM, Math.max(1, level * factor));
    layOut();
    // The spot under the fingers stays under them.
    const after = image.getBoundingClientRect();
    const growth = after.width / before.width;
    container.scrollBy(after.left + (x - before.left) * growth - x, after.top + (y - before.top) * growth - y);
  };
}
