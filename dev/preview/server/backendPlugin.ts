import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import type { Connect, Plugin, PreviewServer, ViteDevServer } from 'vite';

import type { DevBackend } from '../../backend/startDevBackend';
import { NetworkProxy } from '../../fakes/NetworkProxy';

const API_URL_PATTERN = /^\/api\/([\w-]+)(\/.*)$/;

function splitUrl(url = '') {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  return { path: pathname, query: searchParams };
}

/** Serves the backend under `/api/DEVICE_ID`, one NetworkProxy a device, and the panel's `/control`. */
export function createBackendPlugin(backend: DevBackend): Plugin {
  const proxies = new Map<string, NetworkProxy>();

  function getProxy(deviceId: string): NetworkProxy {
    const proxy =
      proxies.get(deviceId) ?? new NetworkProxy(new URL(backend.url));
    proxies.set(deviceId, proxy);
    return proxy;
  }

  const controlRoutes: Record<string, (query: URLSearchParams) => unknown> = {
    'GET /codes': () => backend.signInCodes,
    'POST /sessions': query =>
      backend.createSeedUserSession(query.get('userKey') ?? ''),
    'PUT /connection': query =>
      getProxy(query.get('deviceId') ?? '').setConnected(
        query.get('isConnected') === 'true',
      ),
  };

  const handleControlRequest: Connect.NextHandleFunction = async (
    request,
    response,
    next,
  ) => {
    const { path, query } = splitUrl(request.url);
    const handleRoute = controlRoutes[`${request.method} ${path}`];
    if (!handleRoute) {
      return next();
    }
    try {
      const result = await handleRoute(query);
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(result ?? null));
    } catch (error) {
      next(error);
    }
  };

  const handleApiRequest: Connect.NextHandleFunction = (
    request,
    response,
    next,
  ) => {
    const [, deviceId, url] = request.url?.match(API_URL_PATTERN) ?? [];
    if (!deviceId) {
      return next();
    }
    request.url = url;
    return getProxy(deviceId).handleRequest(request, response);
  };

  function handleUpgrade(request: IncomingMessage, socket: Duplex) {
    const [, deviceId, url] = request.url?.match(API_URL_PATTERN) ?? [];
    if (deviceId) {
      // The query holds the handshake headers, which a page cannot set.
      const { path, query } = splitUrl(url);
      request.url = path;
      Object.assign(request.headers, Object.fromEntries(query));
      getProxy(deviceId).handleUpgrade(request, socket);
    }
  }

  function addHandlers({
    middlewares,
    httpServer,
  }: ViteDevServer | PreviewServer) {
    middlewares.use('/control', handleControlRequest);
    middlewares.use(handleApiRequest);
    httpServer?.on('upgrade', handleUpgrade);
  }

  return {
    name: 'sameroll:backend',
    configureServer: addHandlers,
    configurePreviewServer: addHandlers,
  };
}
