import type { FastifyInstance } from 'fastify';

/**
 * Node closes only the connections that are idle when the shutdown begins. One that is serving a
 * request would otherwise stay open, and delay the exit, for the whole keep-alive timeout.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  server.addHook('onResponse', async () => {
    if (!server.server.listening) {
      server.server.closeIdleConnections();
    }
  });
}
