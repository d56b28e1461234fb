import helmet from '@fastify/helmet';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { ROUTE_PLUGINS } from '../handlers/routes';
import { registerWebSocketSupport } from '../handlers/socket';
import { registerAuthentication } from '../middleware/authentication';
import { registerParentalLimits } from '../middleware/parentalLimits';
import {
  registerLargeRequestLimit,
  registerRequestRateLimit,
} from '../middleware/requestRateLimit';
import '../middleware/routeConfig';
import type { Dependencies } from '../services/dependencies';
import { createLogger } from '../utils/logger';
import { ServiceError } from '../utils/serviceError';
import { registerConnectionDraining } from './connectionDraining';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';
import { compileSerializer } from './serializer';

const JSON_BODY_MAX_BYTE_COUNT = 256 * 1024;
const MAX_CONNECTION_COUNT = 20_000;
// Long enough for the largest upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;
// Releases a response that nobody reads. An upload is inactive too, while it waits for a decoder.
const INACTIVITY_TIMEOUT_MS = 30 * 60 * 1000;

export function createServer(
  dependencies: Dependencies,
  logger: FastifyBaseLogger = createLogger(dependencies.config),
): FastifyInstance {
  const server = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // Trusts one hop, so that a client cannot choose its address with X-Forwarded-For.
    trustProxy:
      dependencies.config.TRUST_PROXY &&
      ((_address, hopIndex) => hopIndex === 0),
    bodyLimit: JSON_BODY_MAX_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.server.maxConnections = MAX_CONNECTION_COUNT;
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(request => {
    throw new ServiceError(
      'not_found',
      `no ${request.method} route matches this path`,
    );
  });
  server.register(helmet);
  registerWebSocketSupport(server);
  registerConnectionDraining(server);

  server.addHook('onRequest', async (_request, reply) => {
    // Without it, the phones' HTTP stacks keep responses on disk after sign-out or revocation.
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onResponse', async (request, reply) => {
    // The route pattern stands in for the URL, which can hold a search term.
    const { method, url: route } = request.routeOptions;
    request.log.info(
      {
        method,
        route,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  });
  registerAuthentication(server, dependencies);
  registerRequestRateLimit(server);
  registerLargeRequestLimit(server);
  registerParentalLimits(server, dependencies);

  registerOpenApi(server);
  for (const routePlugin of ROUTE_PLUGINS) {
    server.register(routePlugin, { dependencies });
  }
  return server;
}
