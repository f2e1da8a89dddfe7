// The page inside the browser's frame and the phone's WebView. build-viewer.js bundles it; the app does not import it.
import { zoomByGesture } from './gestures';
import { on, report } from './host';
import { showImage } from './show-image';
import { showPdf } from './show-pdf';

const container = document.querySelector<HTMLDivElement>('#scroller')!;

on('open', ({ view, size, background }) => {
  container.style.background = background;
  (view === 'pdf' ? showPdf : showImage)(container, size).then(
    (zoom) => {
      on('zoom', ({ factor }) => zoom(factor));
      zoomByGesture(container, zoom);
    },
    () => report({ type: 'broken' }),
  );
});

// Files that are dropped on the browser's frame are meant for the app around it, and must not replace this page.
for (const type of ['dragover', 'dragleave', 'drop'] as const) {
  window.addEventListener(type, (event) => {
    event.preventDefault();
    if (window.parent !== window)
      window.parent.dispatchEvent(new DragEvent(type, { dataTransfer: event.dataTransfer }));
  });
}

report({ type: 'ready' });
