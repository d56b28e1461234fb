import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { createServer } from '@sameroll/backend/server/createServer';
import type { Dependencies } from '@sameroll/backend/services/dependencies';
import type {
  FastifyContextConfig,
  FastifyInstance,
  FastifySchema,
} from 'fastify';

import type { TestClient } from './testClient';

export interface RegisteredRoute {
  /** For example "GET /posts/:postId". */
  name: string;
  method: keyof TestClient;
  url: string;
  config: FastifyContextConfig;
  schema: FastifySchema;
}

/** The routes of the real server, sorted by name, without the HEAD route that Fastify adds to each GET. */
export async function listRoutes(
  backend: Dependencies,
): Promise<RegisteredRoute[]> {
  const routes: RegisteredRoute[] = [];
  function recordRoutes(message: unknown) {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook(
      'onRoute',
      ({ method: methods, url, config = {}, schema = {} }) => {
        for (const method of [methods].flat().filter(name => name !== 'HEAD')) {
          routes.push({
            name: `${method} ${url}`,
            method: method.toLowerCase() as keyof TestClient,
            url,
            config,
            schema,
          });
        }
      },
    );
  }
  // A hook added after createServer would miss the routes that it declares outside a plugin.
  subscribe('fastify.initialization', recordRoutes);
  const server = createServer(backend);
  unsubscribe('fastify.initialization', recordRoutes);
  await server.ready();
  await server.close();
  return routes.sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** Throws for a parameter without a value, so that a test cannot skip a new kind of resource. */
export function fillRouteParams(
  url: string,
  params: Record<string, string>,
): string {
  return url.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`params needs a value for :${name} in ${url}`);
    }
    return encodeURIComponent(value);
  });
}
