import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@sameroll/contracts/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

function describeBinaryResponse(mediaType: string | undefined): object {
  return mediaType
    ? { 200: { content: { [mediaType]: { schema: z.file() } } } }
    : {};
}

/** Adds what all routes share, the error body and the bearer token, to a route's own schemas. */
const describeRoute: SwaggerTransform = input =>
  jsonSchemaTransform({
    ...input,
    schema: {
      ...input.schema,
      security:
        input.route.config?.access === 'public' ? [] : [{ bearerToken: [] }],
      response: {
        ...(input.schema?.response as object),
        ...describeBinaryResponse(input.route.config?.binaryResponseType),
        default: errorResponseSchema,
      },
    },
  });

/** Must precede the routes that it describes. */
export function registerOpenApi(server: FastifyInstance): void {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sameroll API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
  let documentJson: string | undefined;
  server.get(
    '/openapi.json',
    { config: { access: 'public' } },
    (_request, reply) => {
      documentJson ??= JSON.stringify(server.swagger());
      return reply.type('application/json').send(documentJson);
    },
  );
}
