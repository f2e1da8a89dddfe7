import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Command, Report, ViewerProps } from './page/messages';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function PdfView({ ref, uri, view, label, background, onEvent }: ViewerProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const file = useRef<Blob>(null);
  const send = (command: Command): void => frame.current?.contentWindow?.postMessage(command, location.origin);
  useImperativeHandle(ref, () => ({ send }));

  async function answer(report: Report): Promise<void> {
    if (report.type === 'ready') {
      file.current = await (await fetch(uri)).blob();
      send({ type: 'open', view, size: file.current.size, background });
    } else if (report.type === 'read') {
      const piece = await file.current!.slice(report.begin, report.end).arrayBuffer();
      send({ type: 'bytes', id: report.id, bytes: new Uint8Array(piece) });
    } else onEvent(report);
  }
  const onMessage = useEffectEvent(({ source, data }: MessageEvent<Report>) => {
    if (source === frame.current?.contentWindow) answer(data).catch(() => onEvent({ type: 'broken' }));
  });
  useEffect(() => {
    const listener = (event: MessageEvent): void => onMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} src="/dist/viewer.html" title={label} style={FILL} />;
}
