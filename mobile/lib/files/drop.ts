import type { PickedFile } from './pick-files';

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: PickedFile[]): void;
}

/** Hears of files that are dragged onto the window, which a phone does not have. Returns the function that stops it. */
export function watchDrops(_listener: DropListener): () => void {
  return () => undefined;
}
