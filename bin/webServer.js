// @ts-check
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { pipeline } = require('node:stream');

const HOST = '127.0.0.1';
const WEB_BUILD = path.join(__dirname, '..', 'dist');

/** @type {Record<string, string>} */
const MEDIA_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};
/** The export puts a hash of the content in the name of every file under these. */
const HASHED = /^\/(?:_expo\/static|assets)\//;

/**
 * The file that a request's path names, if there is one inside the folder.
 * @param {string} folder
 * @param {string} urlPath
 */
function fileAt(folder, urlPath) {
  try {
    const file = path.join(folder, decodeURIComponent(urlPath));
    return file.startsWith(folder + path.sep) && fs.statSync(file).isFile() ? file : null;
  } catch {
    return null;
  }
}

/**
 * @param {string} folder
 * @param {http.IncomingMessage} incoming
 * @param {http.ServerResponse} response
 */
function answer(folder, incoming, response) {
  if (incoming.method !== 'GET' && incoming.method !== 'HEAD') {
    response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    return;
  }
  const urlPath = (incoming.url ?? '/').split('?')[0];
  // Any other path without an extension is one of the app's routes.
  const isRoute = !path.extname(urlPath) && !HASHED.test(urlPath);
  const file = fileAt(folder, urlPath) ?? (isRoute ? fileAt(folder, 'index.html') : null);
  if (!file) {
    response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
    return;
  }
  response.writeHead(200, {
    'Content-Type': MEDIA_TYPES[path.extname(file)] ?? 'application/octet-stream',
    'Cache-Control': HASHED.test(urlPath) ? 'max-age=31536000, immutable' : 'no-cache',
    'X-Content-Type-Options': 'nosniff',
  });
  // The pipeline closes both ends when the browser goes away, and nothing more is to be done about that.
  pipeline(fs.createReadStream(file), response, () => {});
}

/**
 * Serves the web build to this machine alone. Port 0 takes any free port.
 * @param {{ port?: number, folder?: string }} [options]
 * @returns {Promise<{ url: string, close(): Promise<void> }>}
 */
async function serveWebBuild({ port = 0, folder = WEB_BUILD } = {}) {
  const root = path.resolve(folder);
  if (!fileAt(root, 'index.html')) {
    throw new Error(`There is no web build in ${root}. Make one with "npm run build:web".`);
  }
  const server = http.createServer((incoming, response) => answer(root, incoming, response));
  await new Promise((resolve, reject) =>
    server.once('error', reject).listen(port, HOST, () => resolve(null)),
  );
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return {
    url: `http://${HOST}:${address.port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

module.exports = { serveWebBuild };
