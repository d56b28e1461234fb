import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { EventDispatcher } from '../services/EventDispatcher';
import type { RoutePlugin } from './routePlugin';

export const FRAME_MAX_BYTE_COUNT = 1024;

const SOCKET_SERVER_OPTIONS = {
  maxPayload: FRAME_MAX_BYTE_COUNT,
  // A suspended phone never answers a close frame, and must not delay a shutdown.
  closeTimeout: 2000,
};

/** Must precede authentication: the plugin's hooks release the TCP connection of a refused upgrade, on any route. */
export function registerWebSocketSupport(server: FastifyInstance): void {
  server.register(websocket, {
    options: SOCKET_SERVER_OPTIONS,
    errorHandler(error, socket, request) {
      request.log.info({ err: error }, 'socket failed');
      socket.terminate();
    },
  });
}

export const registerSocketRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  const dispatcher = new EventDispatcher(dependencies, server.log);
  server.addHook('onReady', () => dispatcher.startDispatching());
  server.addHook('onClose', () => dispatcher.stopDispatching());

  server.get(
    '/ws',
    {
      websocket: true,
      config: { isAllowedWhenLocked: true },
      preHandler: async () => dispatcher.assertListening(),
    },
    (socket, { session }) => dispatcher.acceptSocket(socket, session),
  );
};
