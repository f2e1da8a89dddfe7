const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
const SOURCE = join(__dirname, 'lib/viewer/page');

function bundle(entry, options) {
  const settings = { bundle: true, minify: true, write: false, logLevel: 'error', target: ['chrome110', 'safari16.4'] };
  return buildSync({ entryPoints: [entry], ...settings, ...options }).outputFiles[0].text;
}

/** The standard fonts, and the decoders without which black-and-white and JPEG 2000 scans are blank. */
function pdfData() {
  const fonts = readdirSync(join(PDFJS, 'standard_fonts')).filter((name) => /\.(pfb|ttf)$/.test(name));
  const paths = ['wasm/jbig2.wasm', 'wasm/openjpeg.wasm', ...fonts.map((name) => `standard_fonts/${name}`)];
  return Object.fromEntries(paths.map((path) => [path.split('/')[1], readFileSync(join(PDFJS, path), 'base64')]));
}

function write(path, text) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

const inlineScript = (script) => `<script>${script.replaceAll('<!--', '\\x3C!--')}</script>`;

/** The page that draws the map on an Android phone with no Google Maps key. */
function buildMapPage() {
  const source = join(__dirname, 'lib/map/page');
  const style = bundle(require.resolve('leaflet/dist/leaflet.css'), { loader: { '.png': 'empty' } });
  const page = `<!doctype html><html dir="ltr"><meta charset="utf-8"><title>Map</title>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${style}html,body,#map{height:100%;margin:0}</style><div id="map"></div>
${inlineScript(bundle(join(source, 'page.ts')))}</html>`;
  write(join(source, 'dist/map.html'), page);
}

/**
 * Bundles the page that shows PDFs and pictures. Phones get it as one HTML asset for a WebView. The browser gets the
 * script as a file of its own, since the server's policy allows no inline script.
 */
exports.buildViewer = function buildViewer() {
  const worker = bundle(join(PDFJS, 'legacy/build/pdf.worker.mjs'));
  const define = { PDF_WORKER: JSON.stringify(worker), PDF_DATA: JSON.stringify(pdfData()) };
  const script = bundle(join(SOURCE, 'page.ts'), { define });
  const style = bundle(join(SOURCE, 'page.css'), { loader: { '.svg': 'empty', '.gif': 'empty' } });
  const page = (scriptTag) => `<!doctype html><html dir="ltr"><meta charset="utf-8"><title>Viewer</title>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${style}</style><div id="scroller" tabindex="0"><div class="pdfViewer"></div></div>${scriptTag}</html>`;

  write(join(__dirname, 'public/dist/viewer.js'), script);
  write(join(__dirname, 'public/dist/viewer.html'), page('<script src="viewer.js"></script>'));
  write(join(SOURCE, 'dist/viewer.html'), page(inlineScript(script)));
  buildMapPage();
};
