import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type RefObject } from 'react';
import { WebView } from 'react-native-webview';
import { MISSING_TILE, type MapViewProps } from './map-scene';
import type { Command, Report } from './page/messages';
import { readMapPage } from './page/read-page';

/** It gives the page an origin for its images, and can never be reached. */
const BASE_URL = 'https://map.invalid/';

const send = (webView: RefObject<WebView | null>, command: Command): void =>
  webView.current?.injectJavaScript(`window.obey?.(${JSON.stringify(command)}); true`);

/** The bundled Leaflet, for an Android build with no Google Maps key. */
export function WebViewMap({ source, start, markers, ref, ...events }: MapViewProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [html, setHtml] = useState<string>();
  const [life, setLife] = useState(0);
  useEffect(() => void readMapPage().then(setHtml, console.warn), []);
  useEffect(() => send(webView, { type: 'markers', markers }), [markers]);
  useImperativeHandle(ref, () => ({
    centreOn: (point) => send(webView, { type: 'centreOn', point }),
    zoomBy: (steps) => send(webView, { type: 'zoomBy', steps }),
    show: (area) => send(webView, { type: 'show', area }),
  }));

  async function answer(report: Report): Promise<void> {
    switch (report.type) {
      case 'ready':
        send(webView, { type: 'open', start, minZoom: source.minZoom, maxZoom: source.maxZoom });
        return send(webView, { type: 'markers', markers });
      case 'tile': {
        const bytes = await source.load(report.tile).catch(() => undefined);
        return send(webView, { type: 'tile', request: report.request, base64: bytes && toBase64(bytes) });
      }
      case 'press':
        return events.onPress(report.id);
      case 'longPress':
        return events.onLongPress(report.point);
      case 'moved':
        return events.onMoved(report.area);
    }
  }

  if (!html) return null;
  return (
    <WebView
      key={life}
      ref={webView}
      testID="web-view-map"
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={({ nativeEvent }) => void answer(JSON.parse(nativeEvent.data))}
      onRenderProcessGone={() => setLife(life + 1)}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={{ backgroundColor: MISSING_TILE }}
    />
  );
}
