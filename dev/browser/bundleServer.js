import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { API_PATH_PREFIX, isOfflineRequest, removeApiPrefix } from '../preview/apiProxy.mjs';
import { HOST } from '../server/environment';

// Chromium checks these types, and sniffs the rest.
const MIME_TYPES_BY_EXTENSION = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

const sendFile = async (directory, request, response) => {
  const { pathname } = new URL(request.url, `http://${HOST}`);
  const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
  const mimeType = MIME_TYPES_BY_EXTENSION[path.extname(filePath)] ?? 'application/octet-stream';
  const content = await fs.readFile(filePath).catch(() => null);
  response.writeHead(content ? 200 : 404, { 'Content-Type': mimeType }).end(content);
};

const forwardRequest = (apiUrl, request, response) => {
  const { method, headers, url } = request;
  const apiRequest = http.request(apiUrl + removeApiPrefix(url), { method, headers, agent: false });
  apiRequest.on('response', apiResponse => {
    response.writeHead(apiResponse.statusCode, apiResponse.headers);
    pipeline(apiResponse, response, () => {});
  });
  apiRequest.on('error', () => response.destroy());
  request.pipe(apiRequest);
};

const forwardWebSocket = (apiUrl, request, socket) => {
  const apiSocket = net.connect(new URL(apiUrl).port, HOST);
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
  const requestLine = `GET ${removeApiPrefix(request.url)} HTTP/1.1`;
  apiSocket.write([requestLine, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, apiSocket, socket, () => {});
};

/** Serves the preview bundle in `directory` on a free port, and forwards `/api` to `apiUrl`. */
export const startBundleServer = async (directory, apiUrl) => {
  const server = http.createServer((request, response) => {
    if (!request.url.startsWith(`${API_PATH_PREFIX}/`)) {
      sendFile(directory, request, response);
    } else if (isOfflineRequest(request)) {
      response.destroy();
    } else {
      forwardRequest(apiUrl, request, response);
    }
  });
  server.on('upgrade', (request, socket) =>
    isOfflineRequest(request) ? socket.destroy() : forwardWebSocket(apiUrl, request, socket)
  );
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
};
