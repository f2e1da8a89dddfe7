import type * as Phone from './drop';

export const watchDrops: typeof Phone.watchDrops = ({ onHover, onDrop }) => {
  const watching = new AbortController();
  const listen = (type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void): void => {
    const listener = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event);
    };
    window.addEventListener(type, listener, { signal: watching.signal });
  };
  listen('dragover', () => onHover(true));
  // It also fires between the elements of the page, and then names the next one.
  listen('dragleave', ({ relatedTarget }) => relatedTarget || onHover(false));
  listen('drop', ({ dataTransfer }) => {
    onHover(false);
    onDrop(
      [...dataTransfer!.files].map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
        mimeType: file.type,
      })),
    );
  });
  return () => watching.abort();
};
