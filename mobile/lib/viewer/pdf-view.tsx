import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { readBytes } from '../files/file-bytes';
import type { Command, Report, ViewerProps } from './page/messages';

/** A worker needs its page to have an origin. This one can never be reached, and nothing is asked of it. */
const BASE_URL = 'https://viewer.invalid/';

async function readPage(): Promise<string> {
  // build-viewer.js makes this asset whenever Metro starts.
  const asset = await Asset.fromModule(require('./page/dist/viewer.html')).downloadAsync();
  return new File(asset.localUri!).text();
}

/** Shows a PDF or a picture with the bundled pdf.js, with no connection. */
export function PdfView({ ref, uri, view, label, background, onEvent }: ViewerProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [html, setHtml] = useState<string>();
  const fail = (): void => onEvent({ type: 'broken' });
  const onUnreadablePage = useEffectEvent(fail);
  useEffect(() => void readPage().then(setHtml, () => onUnreadablePage()), []);

  const send = (command: Command): void =>
    webView.current?.injectJavaScript(`window.postMessage(${JSON.stringify(command)}, '*'); true`);
  useImperativeHandle(ref, () => ({ send }));

  async function answer(report: Report): Promise<void> {
    if (report.type === 'ready') send({ type: 'open', view, size: new File(uri).size, background });
    else if (report.type === 'read')
      send({
        type: 'bytes',
        id: report.id,
        bytes: toBase64(readBytes(new File(uri), report.begin, report.end - report.begin)),
      });
    else onEvent(report);
  }

  if (!html) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={({ nativeEvent }) => void answer(JSON.parse(nativeEvent.data)).catch(fail)}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      style={{ backgroundColor: background }}
    />
  );
}
